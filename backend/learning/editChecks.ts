import type { HttpsError } from 'firebase-functions/https';
import type { EditErrorReason } from '@/core/learning/edits';
import { callError } from '../common/calls';

export const editError: (reason: EditErrorReason, message: string) => HttpsError = callError;

export function requireExisting<Doc>(stored: Doc | undefined): Doc {
  if (!stored) throw editError('gone', 'It has been deleted.');
  return stored;
}

/** Rejects the save if another moderator has saved since this one opened the editor. */
export function nextRevision(stored: { revision: number } | undefined, seenRevision: number | null): number {
  const revision = stored?.revision ?? 0;
  if (seenRevision !== null && seenRevision !== revision)
    throw editError('changedMeanwhile', 'It has changed since it was opened.');
  return revision + 1;
}
