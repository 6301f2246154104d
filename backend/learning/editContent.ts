import type { Firestore } from 'firebase-admin/firestore';
import type { Edit } from '@/core/learning/edits';
import { sessionPath } from '@/core/learning/session';
import { logAction } from '../community/log';
import { deleteCourse, deleteLesson, moveLesson, saveCourse, saveLesson } from './courseEdits';
import type { TransactionContext } from './reading';
import { deleteSession, putSessionIn, saveSession } from './sessionEdits';

/** Gives what was changed, or nothing if it was already gone. */
function apply(work: TransactionContext, edit: Edit): Promise<{ title: string } | undefined> {
  switch (edit.action) {
    case 'saveSession':
      return saveSession(work, edit);
    case 'startSession':
      return putSessionIn(work, edit.id, 'live');
    case 'endSession':
      return putSessionIn(work, edit.id, 'ended');
    case 'deleteSession':
      return deleteSession(work, edit.id);
    case 'saveCourse':
      return saveCourse(work, edit);
    case 'deleteCourse':
      return deleteCourse(work, edit.id);
    case 'saveLesson':
      return saveLesson(work, edit);
    case 'moveLesson':
      return moveLesson(work, edit);
    case 'deleteLesson':
      return deleteLesson(work, edit);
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
