import type { HttpsError } from 'firebase-functions/https';
import type { EditRefusal } from '@/core/learning/edits';
import { refusal } from '../common/calls';

export const editRefusal: (reason: EditRefusal, message: string) => HttpsError = refusal;

export function existing<Doc>(stored: Doc | undefined): Doc {
  if (!stored) throw editRefusal('gone', 'It has been deleted.');
  return stored;
}

/** Keeps one moderator from saving over another's work unawares. */
export function nextRevision(stored: { revision: number } | undefined, seenRevision: number | null): number {
  const revision = stored?.revision ?? 0;
  if (seenRevision !== null && seenRevision !== revision)
    throw editRefusal('changedMeanwhile', 'It has changed since it was opened.');
  return revision + 1;
}
