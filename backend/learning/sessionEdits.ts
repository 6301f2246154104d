import { Timestamp } from 'firebase-admin/firestore';
import type { EditOf } from '@/core/learning/edits';
import { sessionPath, stateOnSaving, type LiveSession, type SessionState } from '@/core/learning/session';
import { editError, requireExisting, nextRevision } from './editChecks';
import { getDoc, type TransactionContext } from './transactionReads';

type Session = LiveSession<Timestamp>;

function write({ db, transaction }: TransactionContext, session: Session): Session {
  if (session.state === 'live' && !(session.isPublished && session.streamUrl))
    throw editError('notReady', 'A session on air must be published and have a stream address.');
  transaction.set(db.doc(sessionPath(session.id)), session);
  return session;
}

export async function saveSession(
  context: TransactionContext,
  { id, fields, seenRevision }: EditOf<'saveSession'>,
): Promise<Session> {
  const stored = await getDoc<Session>(context, sessionPath(id));
  return write(context, {
    ...fields,
    id,
    startAt: Timestamp.fromMillis(fields.startAt),
    state: stateOnSaving(fields, stored && { ...stored, startAt: stored.startAt.toMillis() }, Date.now()),
    revision: nextRevision(stored, seenRevision),
  });
}

export async function setSessionState(
  context: TransactionContext,
  id: string,
  state: 'live' | 'ended',
  seenState?: SessionState,
): Promise<Session> {
  const stored = requireExisting(await getDoc<Session>(context, sessionPath(id)));
  if (seenState && stored.state !== seenState && stored.state !== state)
    throw editError('stateChanged', 'Another moderator has started, ended or moved this session.');
  return write(context, { ...stored, state });
}

export async function deleteSession(context: TransactionContext, id: string): Promise<Session | undefined> {
  const stored = await getDoc<Session>(context, sessionPath(id));
  context.transaction.delete(context.db.doc(sessionPath(id)));
  return stored;
}
