import type { Firestore, Query, Timestamp } from 'firebase-admin/firestore';
import { shanghaiDate } from '@/core/common/dates';
import type { Follow } from '@/core/user/follow';
import { portfolioKey, refOfKey, type Portfolio, type PortfolioRef } from '@/core/portfolios/portfolio';
import { portfolioQueries } from '@/core/portfolios/queries';
import { logEntryKindOf, type Rebalance } from '@/core/portfolios/rebalance';
import { publicNameOf } from '@/core/portfolios/record/listing';
import { recordPath, type PortfolioRecord } from '@/core/portfolios/record/record';
import { bindQuery } from '@/core/common/documents/queryShape';
import { deliver } from '../user/notices/deliver';
import { queryOf } from '../common/queries';
import { recount } from '../common/recount';

export function followsOf(db: Firestore, portfolio: PortfolioRef): Query {
  return queryOf(
    db,
    bindQuery(portfolioQueries.followsOf, { targetType: 'portfolio', targetId: portfolioKey(portfolio) }),
  );
}

export async function recountFollowers(db: Firestore, follow: Follow<unknown> | undefined): Promise<void> {
  const portfolio = follow?.targetType === 'portfolio' && refOfKey(follow.targetId);
  if (portfolio) await recount<PortfolioRecord>(recordPath(portfolio), 'followerCount', followsOf(db, portfolio));
}

/** A day's rebalances share one notice, and a closing has its own. */
export function noticeIdOf(portfolio: PortfolioRef, entry: Rebalance<Timestamp>): string {
  const occasion = logEntryKindOf(entry) === 'closed' ? 'closed' : shanghaiDate(entry.at.toMillis());
  return `rebalance~${portfolioKey(portfolio)}~${occasion}`;
}

/** Notifies the users who were following when the entry was made. */
export async function notifyFollowers(
  db: Firestore,
  portfolio: Portfolio<unknown>,
  entry: Rebalance<Timestamp>,
): Promise<void> {
  const { docs } = await followsOf(db, portfolio).select('userId', 'createdAt').get();
  const follows = docs.map((doc) => doc.data() as Pick<Follow<Timestamp>, 'userId' | 'createdAt'>);
  const uids = follows.filter(({ createdAt }) => createdAt <= entry.at).map(({ userId }) => userId);
  const { name, isHidden } = publicNameOf(portfolio);
  await deliver(db, uids, {
    id: noticeIdOf(portfolio, entry),
    fromId: portfolio.ownerId,
    news: {
      kind: 'rebalance',
      portfolioKey: portfolioKey(portfolio),
      seq: entry.seq,
      name,
      isClosing: logEntryKindOf(entry) === 'closed',
      note: isHidden ? null : entry.note,
    },
    replaces: (earlier) => earlier.kind === 'rebalance' && (earlier.seq ?? 0) < entry.seq,
  });
}
