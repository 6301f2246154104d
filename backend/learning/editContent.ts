import type { Firestore } from 'firebase-admin/firestore';
import type { Edit } from '@/core/learning/edits';
import { sessionPath } from '@/core/learning/session';
import { logAction } from '../community/log';
import { deleteCourse, deleteLesson, moveLesson, saveCourse, saveLesson } from './courseEdits';
import type { TransactionContext } from './transactionReads';
import { deleteSession, setSessionState, saveSession } from './sessionEdits';

/** Returns the changed document, or undefined if it was already deleted. */
function apply(context: TransactionContext, edit: Edit): Promise<{ title: string } | undefined> {
  switch (edit.action) {
    case 'saveSession':
      return saveSession(context, edit);
    case 'startSession':
      return setSessionState(context, edit.id, 'live', edit.seenState);
    case 'endSession':
      return setSessionState(context, edit.id, 'ended', edit.seenState);
    case 'deleteSession':
      return deleteSession(context, edit.id);
    case 'saveCourse':
      return saveCourse(context, edit);
    case 'deleteCourse':
      return deleteCourse(context, edit.id);
    case 'saveLesson':
      return saveLesson(context, edit);
    case 'moveLesson':
      return moveLesson(context, edit);
    case 'deleteLesson':
      return deleteLesson(context, edit);
  }
}

export async function editContent(db: Firestore, edit: Edit, moderatorId: string): Promise<null> {
  await db.runTransaction(async (transaction) => {
    const changed = await apply({ db, transaction }, edit);
    if (changed) logAction(db, transaction, { action: edit.action, moderatorId, detail: changed.title });
  });
  // There may be more comments than a transaction holds.
  if (edit.action === 'deleteSession') await db.recursiveDelete(db.doc(sessionPath(edit.id)));
  return null;
}
