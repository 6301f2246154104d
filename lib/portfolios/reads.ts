import type { Follow } from '@/core/user/follow';
import { paths } from '@/core/common/documents/paths';
import {
  PORTFOLIO_PAGE_SIZE,
  portfolioPath,
  refOfKey,
  type Portfolio,
  type PortfolioRef,
} from '@/core/portfolios/portfolio';
import { discoverQueries, portfolioQueries, type DiscoverOrder } from '@/core/portfolios/queries';
import type { Rebalance } from '@/core/portfolios/rebalance';
import { placeholderRecord, recordPath, type PortfolioRecord } from '@/core/portfolios/record/record';
import { bindQuery } from '@/core/common/documents/queryShape';
import { fetchIfVisible } from '../common/firebase/visibleDocs';
import { fetchDoc } from '../common/firebase/firebase';
import { fetchPage, type Cursor, type Page } from '../common/firebase/pages';

/** A draft, or a published portfolio's record. */
export type OwnPortfolio = (Portfolio<number> & { status: 'draft' }) | PortfolioRecord;

const LOG_PAGE_SIZE = 10;

export async function fetchRecord(ref: PortfolioRef): Promise<PortfolioRecord | null> {
  const record = await fetchIfVisible<PortfolioRecord>(recordPath(ref));
  if (record) return record;
  const portfolio = await fetchIfVisible<Portfolio<number>>(portfolioPath(ref));
  return portfolio && portfolio.status !== 'draft' ? placeholderRecord(portfolio) : null;
}

export function fetchLog(ref: PortfolioRef, after: Cursor): Promise<Page<Rebalance<number>>> {
  return fetchPage(bindQuery(portfolioQueries.log, {}, portfolioPath(ref)), after, LOG_PAGE_SIZE);
}

async function withRecord(portfolio: Portfolio<number>): Promise<OwnPortfolio> {
  const { status } = portfolio;
  if (status === 'draft') return { ...portfolio, status };
  return { ...((await fetchDoc<PortfolioRecord>(recordPath(portfolio))) ?? placeholderRecord(portfolio)), status };
}

export async function fetchOwnPortfolios(uid: string, after: Cursor): Promise<Page<OwnPortfolio>> {
  const boundQuery = bindQuery(portfolioQueries.mine, {}, paths.user(uid));
  const { docs, next } = await fetchPage<Portfolio<number>>(boundQuery, after, PORTFOLIO_PAGE_SIZE);
  return { docs: await Promise.all(docs.map(withRecord)), next };
}

export async function fetchFollowed(uid: string, after: Cursor): Promise<Page<PortfolioRecord>> {
  const boundQuery = bindQuery(portfolioQueries.followed, { targetType: 'portfolio' }, paths.user(uid));
  const { docs, next } = await fetchPage<Follow<number>>(boundQuery, after, PORTFOLIO_PAGE_SIZE);
  const records = await Promise.all(docs.flatMap(({ targetId }) => refOfKey(targetId) ?? []).map(fetchRecord));
  return { docs: records.filter((record) => record !== null), next };
}

export function fetchDiscoverPage(order: DiscoverOrder, after: Cursor): Promise<Page<PortfolioRecord>> {
  return fetchPage(bindQuery(discoverQueries[order], { isPublic: true, status: 'live' }), after, PORTFOLIO_PAGE_SIZE);
}

export function fetchPublicRecords(ownerId: string, after: Cursor): Promise<Page<PortfolioRecord>> {
  return fetchPage(
    bindQuery(portfolioQueries.publicRecordsOf, { ownerId, isPublic: true }),
    after,
    PORTFOLIO_PAGE_SIZE,
  );
}
