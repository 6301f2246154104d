import { Timestamp, type DocumentSnapshot, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { communityPaths, idAt } from '@/core/community/paths';
import { VISIBLE, type Hideable } from '@/core/community/post';
import type { CommandOf } from '@/core/community/moderation';
import { communityQueries } from '@/core/community/queries';
import { authorIdOf, postIdAt, REPORTS_TO_HIDE, type Report, type Review } from '@/core/community/report';
import { bindQuery } from '@/core/common/documents/queryShape';
import { callError } from '../common/calls';
import { deleteEach, queryOf } from '../common/queries';
import { logAction } from './log';
import { notifyOfOutcome } from './notify';

/** A post, a reply, a comment or a user. */
type Reported = Parameters<typeof authorIdOf>[0] & Partial<Hideable> & { deleted?: boolean; pinned?: boolean };

interface ReviewState {
  /** Undefined once it has been deleted. */
  target: Reported | undefined;
  review: DocumentSnapshot;
  open: Report<Timestamp>[];
}

const MAX_REPORTS_SHOWN = 10;

async function readReviewState(db: Firestore, transaction: Transaction, targetPath: string): Promise<ReviewState> {
  const [stored, review] = await transaction.getAll(db.doc(targetPath), db.doc(communityPaths.review(targetPath)));
  const open = await transaction.get(
    queryOf(db, bindQuery(communityQueries.reportsInState, { targetPath, state: 'open' })),
  );
  const target = stored.data() as Reported | undefined;
  return {
    target: target?.deleted ? undefined : target,
    review,
    open: open.docs.map((report) => report.data() as Report<Timestamp>),
  };
}

/** Hiding unpins a post. Otherwise restoring it could take its circle over the limit of pinned posts. */
function hiddenFields(target: Reported, hiddenReason: string | null): Partial<Reported> {
  return { status: 'hidden', hiddenReason, ...(target.pinned && { pinned: false }) };
}

/** Updates the moderation queue from the open reports, and hides content that has enough of them. */
export async function countReports(db: Firestore, targetPath: string): Promise<void> {
  const hidden = await db.runTransaction(async (transaction) => {
    const { target, review, open } = await readReviewState(db, transaction, targetPath);
    if (target?.status === 'hidden' && target.hiddenReason !== null) return null;
    const isHiding = target?.status === 'visible' && open.length >= REPORTS_TO_HIDE;
    const isHidden = isHiding || target?.status === 'hidden';
    if (!target || (open.length === 0 && !isHidden)) {
      transaction.delete(review.ref);
      return null;
    }
    if (isHiding) {
      transaction.update(db.doc(targetPath), hiddenFields(target, null));
      logAction(db, transaction, { action: 'autoHide', moderatorId: null, subjectId: authorIdOf(target) });
    }
    const at = (review.get('at') as Timestamp | undefined) ?? Timestamp.now();
    const complaints = open.slice(0, MAX_REPORTS_SHOWN).map(({ reason, note }) => ({ reason, note }));
    const entry: Review<Timestamp> = { targetPath, state: 'open', openCount: open.length, complaints, at };
    transaction.set(review.ref, entry);
    return isHidden ? { authorId: authorIdOf(target), noticeId: `hidden-${idAt(targetPath)}-${at.toMillis()}` } : null;
  });
  if (hidden)
    await notifyOfOutcome(
      db,
      [hidden.authorId],
      { outcome: 'autoHidden', postId: postIdAt(targetPath) },
      hidden.noticeId,
    );
}

/** Deletes the reports about content that has been deleted. */
export async function dropReports(db: Firestore, targetPath: string): Promise<void> {
  await deleteEach(queryOf(db, bindQuery(communityQueries.reportsOn, { targetPath })));
  await countReports(db, targetPath);
}

/** Any decision resolves the open reports, so it takes three new reporters to hide the content again. */
export async function resolveReview(
  db: Firestore,
  moderatorId: string,
  command: CommandOf<'targetPath'>,
): Promise<void> {
  const { action, targetPath } = command;
  const reason = command.action === 'hide' ? command.reason : '';
  const { target, open } = await db.runTransaction(async (transaction) => {
    const { target, review, open } = await readReviewState(db, transaction, targetPath);
    if (!target || (action === 'hide' && !target.status)) throw callError('gone', 'There is no such writing.');
    if (action === 'dismiss' && target.status === 'hidden') throw callError('gone', 'It has been hidden meanwhile.');
    for (const { reporterId } of open)
      transaction.update(db.doc(communityPaths.report(reporterId, targetPath)), { state: 'resolved' });
    if (target.status)
      transaction.update(db.doc(targetPath), action === 'hide' ? hiddenFields(target, reason) : { ...VISIBLE });

    const entry: Review<Timestamp> = { targetPath, state: 'hidden', openCount: 0, complaints: [], at: Timestamp.now() };
    if (action === 'hide') transaction.set(review.ref, entry);
    else transaction.delete(review.ref);
    logAction(db, transaction, { action, moderatorId, subjectId: authorIdOf(target), detail: reason });
    return { target, open };
  });

  const [author, reporters] = [[authorIdOf(target)], open.map(({ reporterId }) => reporterId)];
  if (action === 'hide' || target.status === 'hidden')
    await notifyOfOutcome(db, author, {
      outcome: action === 'hide' ? 'hidden' : 'restored',
      reason,
      postId: postIdAt(targetPath),
    });
  await notifyOfOutcome(db, reporters, { outcome: action === 'hide' ? 'reportUpheld' : 'reportDismissed' });
}
