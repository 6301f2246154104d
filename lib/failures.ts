import { FirebaseError } from 'firebase/app';
import { Unreachable } from './network';

/** Why a request failed, in the terms that a user is told. */
export type Failure =
  | 'unreachable'
  | 'refused'
  | 'wrongLogin'
  | 'badEmail'
  | 'emailTaken'
  | 'weakPassword'
  | 'tooManyTries'
  | 'accountClosed'
  | 'unknown';

const FAILURES: Partial<Record<string, Failure>> = {
  'auth/network-request-failed': 'unreachable',
  'auth/invalid-credential': 'wrongLogin',
  'auth/wrong-password': 'wrongLogin',
  'auth/user-not-found': 'wrongLogin',
  'auth/invalid-email': 'badEmail',
  'auth/email-already-in-use': 'emailTaken',
  'auth/weak-password': 'weakPassword',
  'auth/password-does-not-meet-requirements': 'weakPassword',
  'auth/too-many-requests': 'tooManyTries',
  'auth/user-disabled': 'accountClosed',
  'functions/permission-denied': 'accountClosed',
  'functions/internal': 'unreachable',
  'permission-denied': 'refused',
  unavailable: 'unreachable',
  unknown: 'unreachable',
};

export function failureOf(error: unknown): Failure {
  if (error instanceof Unreachable) return 'unreachable';
  return (error instanceof FirebaseError && FAILURES[error.code]) || 'unknown';
}
