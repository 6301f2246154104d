import { FirebaseError } from 'firebase/app';
import type { RefusalDetails } from '@/core/common/documents/call';
import { UnreachableError } from './network';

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

/** The reason that a callable gave for refusing, if it gave one. */
export function refusalReasonOf(error: unknown): string | undefined {
  return error instanceof FirebaseError ? (error as { details?: RefusalDetails }).details?.reason : undefined;
}

export function failureOf(error: unknown): Failure {
  if (error instanceof UnreachableError) return 'unreachable';
  if (refusalReasonOf(error) !== undefined) return 'refused';
  return (error instanceof FirebaseError && FAILURES[error.code]) || 'unknown';
}
