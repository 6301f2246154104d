import { Timestamp, type DocumentSnapshot, type Firestore, type Transaction } from 'firebase-admin/firestore';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import type { CommandOf } from '@/core/community/moderation';
import type { ContentOutcome } from '@/core/community/notices';
import { communityPaths, idOfPath } from '@/core/community/paths';
import { VISIBLE, type Hideable } from '@/core/community/post';
import { communityQueries } from '@/core/community/queries';
import {
  authorIdOf,
  awaitsReview,
  isHidden,
  targetKindOfPath,
  postIdOfPath,
  REPORTS_TO_HIDE,
  type Report,
  type Reported,
  type Review,
} from '@/core/community/report';
import { excerptOf } from '@/core/community/text';
import { callError } from '../common/calls';
import { deleteEach, queryOf } from '../common/queries';
import { retitlePortfolioCards } from './evidence';
import { logAction } from './log';
import { notifyOfOutcome } from './notify';
import { requireUnchanged } from './requireUnchanged';

interface ReviewState {
  /** Undefined once it has been deleted. */
  target: Reported | undefined;
  review: DocumentSnapshot;
  open: Report<Timestamp>[];
}

interface AuthorNotice {
  target: Reported;
  outcome: ContentOutcome;
  reason?: string;
  noticeId?: string;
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

/** A portfolio's status says whether it is live, so it takes only the reason. A hidden post keeps its pin. */
function setVisibility(
  db: Firestore,
  transaction: Transaction,
  path: string,
  { status, hiddenReason }: Hideable,
): void {
  transaction.update(
    db.doc(path),
    targetKindOfPath(path) === 'portfolio' ? { hiddenReason } : { status, hiddenReason },
  );
}

function notifyAuthor(db: Firestore, path: string, { target, noticeId, ...details }: AuthorNotice): Promise<void> {
  const content = { path, excerpt: excerptOf(target.title || target.text || (target.name ?? '')) };
  return notifyOfOutcome(db, [authorIdOf(target)], { ...details, postId: postIdOfPath(path), content }, noticeId);
}

/**
 * Updates the moderation queue from the open reports, and hides content that has enough of them. With `mayRestore`, it
 * also brings back what no longer has enough.
 */
export async function countReports(db: Firestore, targetPath: string, { mayRestore = false } = {}): Promise<void> {
  const notice = await db.runTransaction(async (transaction): Promise<AuthorNotice | null> => {
    const { target, review, open } = await readReviewState(db, transaction, targetPath);
    if (!target) transaction.delete(review.ref);
    if (!target || (isHidden(target) && !awaitsReview(target))) return null;

    const wasHidden = awaitsReview(target);
    const hasEnough = open.length >= REPORTS_TO_HIDE;
    const shouldHide = wasHidden ? hasEnough || !mayRestore : hasEnough && target.status === 'visible';
    if (shouldHide !== wasHidden) {
      setVisibility(db, transaction, targetPath, { status: shouldHide ? 'hidden' : 'visible', hiddenReason: null });
      const action = shouldHide ? 'autoHide' : 'restore';
      logAction(db, transaction, { action, moderatorId: null, subjectId: authorIdOf(target) });
    }

    const at = (review.get('at') as Timestamp | undefined) ?? Timestamp.now();
    const complaints = open.slice(0, MAX_REPORTS_SHOWN).map(({ reason, note }) => ({ reason, note }));
    const entry: Review<Timestamp> = { targetPath, state: 'open', openCount: open.length, complaints, at };
    if (shouldHide || open.length > 0) transaction.set(review.ref, entry);
    else transaction.delete(review.ref);

    if (shouldHide)
      return { target, outcome: 'autoHidden', noticeId: `hidden-${idOfPath(targetPath)}-${at.toMillis()}` };
    return wasHidden ? { target, outcome: 'restored' } : null;
  });
  if (notice) await notifyAuthor(db, targetPath, notice);
}

/** Deletes the reports about content that has been deleted. */
export async function dropReports(db: Firestore, targetPath: string): Promise<void> {
  await deleteEach(queryOf(db, bindQuery(communityQueries.reportsOn, { targetPath })));
  await countReports(db, targetPath);
}

/** Withdraws a banned user's open reports, and brings back what would not be hidden without them. */
export async function withdrawReportsBy(db: Firestore, uid: string): Promise<void> {
  const { docs } = await queryOf(db, bindQuery(communityQueries.reportsBy, { state: 'open' }, paths.user(uid))).get();
  for (const report of docs) {
    await report.ref.update({ state: 'resolved' });
    await countReports(db, report.get('targetPath') as string, { mayRestore: true });
  }
}

/** Rejects a decision on something that a colleague has dealt with since the moderator's screen was opened. */
function requireUndecided(command: CommandOf<'targetPath'>, target: Reported): void {
  const isPossible = {
    hide: targetKindOfPath(command.targetPath) !== 'user' && (!isHidden(target) || awaitsReview(target)),
    restore: isHidden(target),
    dismiss: !isHidden(target),
  }[command.action];
  if (!isPossible) throw callError('gone', 'It has been dealt with meanwhile.');
  if (command.action === 'restore') requireUnchanged(command.seenReason, target.hiddenReason);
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
    if (!target) throw callError('gone', 'It has been deleted.');
    requireUndecided(command, target);
    for (const { reporterId } of open)
      transaction.update(db.doc(communityPaths.report(reporterId, targetPath)), { state: 'resolved' });
    if (action !== 'dismiss')
      setVisibility(
        db,
        transaction,
        targetPath,
        action === 'hide' ? { status: 'hidden', hiddenReason: reason } : VISIBLE,
      );

    const entry: Review<Timestamp> = { targetPath, state: 'hidden', openCount: 0, complaints: [], at: Timestamp.now() };
    if (action === 'hide') transaction.set(review.ref, entry);
    else transaction.delete(review.ref);
    logAction(db, transaction, { action, moderatorId, subjectId: authorIdOf(target), detail: reason });
    return { target, open };
  });

  const { id, ownerId, name = '' } = target;
  if (ownerId) await retitlePortfolioCards(db, { ownerId, id }, action === 'hide' ? '' : name);
  if (action !== 'dismiss')
    await notifyAuthor(db, targetPath, { target, outcome: action === 'hide' ? 'hidden' : 'restored', reason });
  const reporterIds = open.map(({ reporterId }) => reporterId);
  await notifyOfOutcome(db, reporterIds, { outcome: action === 'hide' ? 'reportUpheld' : 'reportDismissed' });
}
