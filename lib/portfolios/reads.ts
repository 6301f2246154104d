import type { Follow } from '@/core/user/follow';
import { paths } from '@/core/common/documents/paths';
import {
  PORTFOLIO_PAGE_SIZE,
  portfolioKey,
  portfolioPath,
  refOfKey,
  type Portfolio,
  type PortfolioRef,
} from '@/core/portfolios/portfolio';
import { searchKeyOf } from '@/core/community/text';
import { discoverQueries, IS_LISTED, portfolioQueries, type DiscoverOrder } from '@/core/portfolios/queries';
import { rebalancePath, type Rebalance } from '@/core/portfolios/rebalance';
import { emptyResults, type Results } from '@/core/portfolios/record/results';
import { lacksListing, type AgeStep } from '@/core/portfolios/record/listing';
import { placeholderRecord, recordPath, withNewerFields, type PortfolioRecord } from '@/core/portfolios/record/record';
import { bindQuery, type BoundQuery } from '@/core/common/documents/queryShape';
import { errorKindOf } from '../common/errors';
import { fetchIfVisible } from '../common/firebase/visibleDocs';
import { fetchDoc } from '../common/firebase/firebase';
import { fetchPage, type Cursor, type Page } from '../common/firebase/pages';

/** A draft, or a published portfolio's record. */
export type OwnPortfolio = (Portfolio<number> & { status: 'draft' }) | PortfolioRecord;

export interface PublishedPortfolio {
  /** With the latest entry's state, even if the server has yet to work that entry in. */
  record: PortfolioRecord;
  /** Has its description. Null while a moderator has hidden it from this reader. */
  portfolio: Portfolio<number> | null;
  /** The server has yet to work the latest entry into the record. */
  isBehind: boolean;
}

export interface EditablePortfolio {
  portfolio: Portfolio<number>;
  results: Results;
  /** Oldest first. */
  pendingEntries: Rebalance<number>[];
}

const LOG_PAGE_SIZE = 10;

export async function fetchRecord(ref: PortfolioRef): Promise<PortfolioRecord | null> {
  const record = await fetchIfVisible<PortfolioRecord>(recordPath(ref));
  if (record) return withNewerFields(record);
  const portfolio = await fetchIfVisible<Portfolio<number>>(portfolioPath(ref));
  return portfolio && portfolio.status !== 'draft' ? placeholderRecord(portfolio) : null;
}

export async function fetchPublished(ref: PortfolioRef): Promise<PublishedPortfolio | null> {
  const [stored, portfolio] = await Promise.all([
    fetchIfVisible<PortfolioRecord>(recordPath(ref)),
    fetchIfVisible<Portfolio<number>>(portfolioPath(ref)),
  ]);
  if (!portfolio) return stored && { record: withNewerFields(stored), portfolio, isBehind: false };
  const { seq, status, target } = portfolio;
  if (status === 'draft') return null;
  const record = stored ? withNewerFields(stored) : placeholderRecord(portfolio);
  if (record.seq >= seq) return { record, portfolio, isBehind: false };
  return {
    record: { ...record, seq, status, target: status === 'closed' ? record.target : target },
    portfolio,
    isBehind: true,
  };
}

/** The log of a portfolio that is private or hidden is empty. */
export async function fetchLog(ref: PortfolioRef, after: Cursor): Promise<Page<Rebalance<number>>> {
  try {
    return await fetchPage(bindQuery(portfolioQueries.log, {}, portfolioPath(ref)), after, LOG_PAGE_SIZE);
  } catch (error) {
    if (errorKindOf(error) === 'denied') return { docs: [], next: null };
    throw error;
  }
}

export function fetchLogEntry(ref: PortfolioRef, seq: number): Promise<Rebalance<number> | null> {
  return fetchIfVisible(rebalancePath(ref, seq));
}

export async function fetchEditable(ref: PortfolioRef): Promise<EditablePortfolio | null> {
  const portfolio = await fetchDoc<Portfolio<number>>(portfolioPath(ref));
  if (portfolio?.status !== 'live') return portfolio && { portfolio, results: emptyResults(), pendingEntries: [] };
  const [record, log] = await Promise.all([fetchRecord(ref), fetchLog(ref, null)]);
  const results = record ?? emptyResults();
  return {
    portfolio,
    results,
    pendingEntries: log.docs.filter(({ seq }) => seq > results.effectiveDays.length).reverse(),
  };
}

async function withRecord(portfolio: Portfolio<number>): Promise<OwnPortfolio> {
  const { name, status } = portfolio;
  if (status === 'draft') return { ...portfolio, status };
  const record = await fetchDoc<PortfolioRecord>(recordPath(portfolio));
  return { ...(record ? withNewerFields(record) : placeholderRecord(portfolio)), name, status };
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

async function fetchRecords(
  query: BoundQuery,
  after: Cursor,
  size = PORTFOLIO_PAGE_SIZE,
): Promise<Page<PortfolioRecord>> {
  const { docs, next } = await fetchPage<PortfolioRecord>(query, after, size);
  return { docs: docs.map(withNewerFields), next };
}

/** Records of 0.2.1 lack the fields that Discover asks by. The most followed stand in until the server upgrades them. */
async function fetchAwaitingUpgrade(minAgeDays: AgeStep): Promise<PortfolioRecord[]> {
  const query = bindQuery(portfolioQueries.publicAndLive, { isPublic: true, status: 'live' });
  const { docs } = await fetchRecords(query, null);
  return docs.filter((record) => lacksListing(record) && record.hasValidFunds && record.ageDays >= minAgeDays);
}

export async function fetchDiscoverPage(
  order: DiscoverOrder,
  minAgeDays: AgeStep,
  after: Cursor,
): Promise<Page<PortfolioRecord>> {
  const page = await fetchRecords(bindQuery(discoverQueries[order], { ...IS_LISTED, ageSteps: minAgeDays }), after);
  return page.docs.length > 0 || after ? page : { docs: await fetchAwaitingUpgrade(minAgeDays), next: null };
}

export function fetchPublicRecords(ownerId: string, after: Cursor): Promise<Page<PortfolioRecord>> {
  return fetchRecords(bindQuery(portfolioQueries.publicRecordsOf, { ownerId, isPublic: true }), after);
}

/** The first listed portfolios whose name starts with the text, and then those whose owner's name does. */
export async function searchRecords(text: string, size?: number): Promise<PortfolioRecord[]> {
  const key = searchKeyOf(text);
  const pages = await Promise.all([
    fetchRecords(bindQuery(portfolioQueries.byName, { ...IS_LISTED, nameKey: key }), null, size),
    fetchRecords(bindQuery(portfolioQueries.byOwner, { ...IS_LISTED, ownerKey: key }), null, size),
  ]);
  return [...new Map(pages.flatMap(({ docs }) => docs).map((record) => [portfolioKey(record), record])).values()];
}

/** The listed portfolios that hold a fund, the most followed first. */
export function fetchRecordsHolding(fundCode: string, after: Cursor, size?: number): Promise<Page<PortfolioRecord>> {
  return fetchRecords(bindQuery(portfolioQueries.holding, { ...IS_LISTED, fundCodes: fundCode }), after, size);
}
