import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { portfolioKey, type Portfolio } from '@/core/portfolios/portfolio';
import { portfolioQueries } from '@/core/portfolios/queries';
import type { NoticePayload } from '@/core/user/notices/notice';
import { noticeQueries } from '@/core/user/notices/queries';
import { isBanned, type User } from '@/core/user/user';
import { readDoc } from '../common/documents';
import { changeEach, deleteEach, queryOf } from '../common/queries';
import type { Server } from '../common/server';
import { saveRecord } from './saveRecord';

/** Deletes the notices of one of an owner's portfolios, or of all of them. */
function withdrawNotices(db: Firestore, ownerId: string, key?: string): Promise<void> {
  return changeEach(queryOf(db, bindQuery(noticeQueries.sentBy, { fromId: ownerId })), (batch, notice) => {
    const news = notice.get('news') as NoticePayload;
    if (news.kind === 'rebalance' && (key === undefined || news.portfolioKey === key)) batch.delete(notice.ref);
  });
}

/** Carries a moderator's decision on a portfolio over to its record and its followers' inboxes. */
export async function handleReview(db: Firestore, targetPath: string): Promise<void> {
  const isPortfolio = /^users\/[^/]+\/portfolios\/[^/]+$/.test(targetPath);
  const portfolio = isPortfolio && (await readDoc<Portfolio<unknown>>(db, targetPath));
  if (!portfolio) return;
  await saveRecord(db, portfolio);
  if (portfolio.hiddenReason) await withdrawNotices(db, portfolio.ownerId, portfolioKey(portfolio));
}

/** Follows a change of an owner's name or ban. */
export async function handleOwnerChange({ db, clock }: Pick<Server, 'db' | 'clock'>, ownerId: string): Promise<void> {
  const { docs } = await queryOf(db, bindQuery(portfolioQueries.recordsOf, { ownerId })).select('id').get();
  if (docs.length === 0) return;
  for (const record of docs) await saveRecord(db, { ownerId, id: record.get('id') as string });
  const owner = await readDoc<User<Timestamp>>(db, paths.user(ownerId));
  if (isBanned(owner?.bannedUntil?.toMillis() ?? null, clock())) await withdrawNotices(db, ownerId);
}

/** Clears a user's inbox of what people sent before they were blocked. */
export async function handleBlocks(db: Firestore, uid: string, blockedIds: readonly string[]): Promise<void> {
  for (const fromId of blockedIds)
    await deleteEach(queryOf(db, bindQuery(portfolioQueries.noticesFrom, { fromId }, paths.user(uid))));
}
