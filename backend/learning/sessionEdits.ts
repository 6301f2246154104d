import { Timestamp } from 'firebase-admin/firestore';
import type { EditOf } from '@/core/learning/edits';
import { sessionPath, stateOnSaving, type LiveSession } from '@/core/learning/session';
import { editRefusal, existing, nextRevision } from './editing';
import { docIn, type TransactionContext } from './reading';

type Session = LiveSession<Timestamp>;

function write({ db, transaction }: TransactionContext, session: Session): Session {
  if (session.state === 'live' && !(session.isPublished && session.streamUrl))
    throw editRefusal('notReady', 'A session on air must be published and have a stream address.');
  transaction.set(db.doc(sessionPath(session.id)), session);
  return session;
}

export async function saveSession(
  work: TransactionContext,
  { id, fields, seenRevision }: EditOf<'saveSession'>,
): Promise<Session> {
  const stored = await docIn<Session>(work, sessionPath(id));
  return write(work, {
    ...fields,
    id,
    startAt: Timestamp.fromMillis(fields.startAt),
    state: stateOnSaving(fields, stored?.state),
    revision: nextRevision(stored, seenRevision),
  });
}

export async function putSessionIn(work: TransactionContext, id: string, state: 'live' | 'ended'): Promise<Session> {
  return write(work, { ...existing(await docIn<Session>(work, sessionPath(id))), state });
}

export async function deleteSession(work: TransactionContext, id: string): Promise<Session | undefined> {
  const stored = await docIn<Session>(work, sessionPath(id));
  work.transaction.delete(work.db.doc(sessionPath(id)));
  return stored;
}
