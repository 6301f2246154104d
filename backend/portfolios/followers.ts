import type { Firestore, Query, Timestamp } from 'firebase-admin/firestore';
import { shanghaiDate } from '@/core/common/dates';
import type { Follow } from '@/core/user/follow';
import { portfolioKey, refOfKey, type Portfolio, type PortfolioRef } from '@/core/portfolios/portfolio';
import { portfolioQueries } from '@/core/portfolios/queries';
import { kindOf, type Rebalance } from '@/core/portfolios/rebalance';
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

/** Holds the date, so that a portfolio sends at most one notice a day. */
export function noticeIdOf(portfolio: PortfolioRef, { at }: Rebalance<Timestamp>): string {
  return `rebalance~${portfolioKey(portfolio)}~${shanghaiDate(at.toMillis())}`;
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
  await deliver(db, uids, {
    id: noticeIdOf(portfolio, entry),
    fromId: portfolio.ownerId,
    news: {
      kind: 'rebalance',
      portfolioKey: portfolioKey(portfolio),
      name: portfolio.name,
      isClosing: kindOf(entry) === 'closed',
      note: entry.note,
    },
  });
}
