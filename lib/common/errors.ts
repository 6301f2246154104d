import { FirebaseError } from 'firebase/app';
import type { TFunction } from 'i18next';
import type { CallErrorDetails } from '@/core/common/documents/call';
import { UnreachableError } from './network';

/** A write that the app itself rejects, with the text that says why. Extend it when a screen must tell reasons apart. */
export class WriteError extends Error {
  constructor(readonly textOf: (t: TFunction) => string) {
    super('The app rejected this write.');
  }
}

/** The device's storage did not take a write. `cause` is the system's own error. */
export class StorageError extends Error {}

/** What went wrong, in the terms that a user is told. */
export type ErrorKind =
  | 'unreachable'
  | 'serviceDown'
  | 'denied'
  | 'wrongLogin'
  | 'badEmail'
  | 'emailTaken'
  | 'weakPassword'
  | 'tooManyTries'
  | 'accountClosed'
  | 'storageFull'
  | 'storageFailed'
  | 'unknown';

const KINDS_BY_FIREBASE_CODE: Partial<Record<string, ErrorKind>> = {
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
  'auth/operation-not-allowed': 'serviceDown',
  'auth/configuration-not-found': 'serviceDown',
  // Without a reason, these are Google's answers for a function that is private or was never deployed.
  'functions/permission-denied': 'serviceDown',
  'functions/unauthenticated': 'serviceDown',
  'functions/not-found': 'serviceDown',
  'functions/unavailable': 'serviceDown',
  'functions/internal': 'unreachable',
  'permission-denied': 'denied',
  unavailable: 'unreachable',
  unknown: 'unreachable',
};

/** How browsers, Android and iOS say that there is no room. AsyncStorage passes on only their messages. */
const OUT_OF_SPACE = /quota|SQLITE_FULL|disk is full|ENOSPC|no space left|NSCocoaErrorDomain Code=640/i;

/** The reason that a Cloud Function gave for rejecting a call, if it gave one. */
export function serverReasonOf(error: unknown): string | undefined {
  return error instanceof FirebaseError ? (error as { details?: CallErrorDetails }).details?.reason : undefined;
}

export function errorKindOf(error: unknown): ErrorKind {
  if (error instanceof UnreachableError) return 'unreachable';
  const reason = serverReasonOf(error);
  if (reason !== undefined) return reason === 'accountClosed' ? reason : 'denied';
  if (error instanceof FirebaseError) return KINDS_BY_FIREBASE_CODE[error.code] ?? 'unknown';
  if (error instanceof StorageError) return OUT_OF_SPACE.test(String(error.cause)) ? 'storageFull' : 'storageFailed';
  return 'unknown';
}

/** Runs a write to the device, and marks whatever it throws as a storage error. */
export async function writeToDevice(write: () => Promise<unknown>): Promise<void> {
  try {
    await write();
  } catch (cause) {
    throw new StorageError('The device did not store this.', { cause });
  }
}
