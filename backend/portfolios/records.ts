import { isDeepStrictEqual } from 'node:util';
import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { keysOf } from '@/core/common/collections/records';
import { epochDay, shanghaiDate } from '@/core/common/dates';
import { bindQuery } from '@/core/common/documents/queryShape';
import { marketsByCode } from '@/core/market/dealing';
import { currencyError } from '@/core/portfolios/mix';
import { portfolioPath, type Portfolio } from '@/core/portfolios/portfolio';
import { portfolioQueries } from '@/core/portfolios/queries';
import type { Rebalance } from '@/core/portfolios/rebalance';
import {
  RECORD_SCHEMA,
  recordPath,
  stateAfter,
  type PortfolioRecord,
  type RecordFigures,
} from '@/core/portfolios/record/record';
import { resultsOf } from '@/core/portfolios/record/results';
import { readDoc } from '../common/documents';
import { batchesOf, queryOf } from '../common/queries';
import type { Server } from '../common/server';
import { openMarket, type StoredMarket } from '../common/storedMarket';
import { runIfChanged } from '../common/runIfChanged';
import { withLease } from '../market/jobs/lease';
import { isOutdated, refreshSummary, saveRecord } from './saveRecord';

export const RECORDS_JOB = 'portfolioRecords';
const UPGRADE_JOB = 'portfolioRecordsUpgrade';

const PARALLEL_READS = 20;

async function readLog(db: Firestore, portfolio: Portfolio<unknown>): Promise<Rebalance<number>[]> {
  const { docs } = await queryOf(db, bindQuery(portfolioQueries.log, {}, portfolioPath(portfolio))).get();
  const entries = docs.map((doc) => doc.data() as Rebalance<Timestamp>);
  return entries.map((entry) => ({ ...entry, at: entry.at.toMillis() })).reverse();
}

async function computeFigures(
  log: readonly Rebalance<number>[],
  { calendar, marketDate, navsAtMs, fundGrowth }: StoredMarket,
): Promise<RecordFigures> {
  const codes = new Set(log.flatMap(({ after }) => Object.keys(after)));
  const funds = marketsByCode(await pMap(codes, fundGrowth, { concurrency: PARALLEL_READS }));
  return {
    ...{ schema: RECORD_SCHEMA, marketDate, navsAtMs },
    ...stateAfter(log[log.length - 1]),
    ...resultsOf(log, { calendar, funds, marketDay: marketDate === null ? 0 : epochDay(marketDate) }),
    publishedAtMs: log[0].at,
    fundNames: Object.fromEntries([...funds].map(([code, { fund }]) => [code, fund.name])),
    hasValidFunds: funds.size === codes.size && currencyError([...funds.values()]) === null,
  };
}

function hasSameResults(stored: PortfolioRecord, { marketDate, navsAtMs, ...results }: RecordFigures): boolean {
  return keysOf(results).every((field) => isDeepStrictEqual(results[field], stored[field]));
}

/** A ban ends by itself, and no trigger says so. */
function mayReturnToDiscover(stored: PortfolioRecord): boolean {
  return stored.isPublic && stored.status === 'live' && stored.hasValidFunds && !stored.isHidden && !stored.isListed;
}

/**
 * Recomputes a published portfolio's record if its log or the NAVs have changed, and says whether it wrote anything. Once
 * its closing has taken effect, only a corrected NAV can change it, so it is written only if its results differ.
 */
export async function refreshRecord(
  db: Firestore,
  portfolio: Portfolio<unknown>,
  market: StoredMarket,
  checksFrozen = false,
): Promise<boolean> {
  const stored = await readDoc<PortfolioRecord>(db, recordPath(portfolio));
  if (stored && !isOutdated(stored, portfolio.seq, market.navsAtMs))
    return mayReturnToDiscover(stored) && saveRecord(db, portfolio);
  if (stored?.isFrozen && stored.schema === RECORD_SCHEMA && !checksFrozen) return false;
  const log = await readLog(db, portfolio);
  if (log.length === 0) return false;
  const figures = await computeFigures(log, market);
  return stored?.isFrozen && hasSameResults(stored, figures) ? false : saveRecord(db, portfolio, figures);
}

/**
 * Up-to-date records are skipped, so the next run finishes an interrupted one. An error in one is added to `errors`, and
 * stops no other. A full check also covers frozen records, and the summaries that an interrupted run did not reach.
 */
async function refreshAll(db: Firestore, isFullCheck: boolean, errors: unknown[]): Promise<void> {
  const published = queryOf(db, bindQuery(portfolioQueries.published, { status: ['live', 'closed'] }));
  const forEach = <Item>(items: Iterable<Item>, work: (item: Item) => Promise<unknown>): Promise<unknown> =>
    pMap(items, (item) => work(item).catch((error: unknown) => errors.push(error)), { concurrency: PARALLEL_READS });

  for await (const docs of batchesOf(published)) {
    // Opened for each batch, to bound the funds that are held in memory.
    const market = await openMarket(db);
    const ownerIds = new Set<string>();
    await forEach(docs, async (doc) => {
      const portfolio = doc.data() as Portfolio<unknown>;
      const hasChanged = await refreshRecord(db, portfolio, market, isFullCheck);
      if ((hasChanged || isFullCheck) && portfolio.isPublic) ownerIds.add(portfolio.ownerId);
    });
    await forEach(ownerIds, (ownerId) => refreshSummary(db, ownerId));
  }
}

function throwIfAny(errors: unknown[]): void {
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} records could not be refreshed.`);
}

export async function refreshRecords({ db, clock }: Pick<Server, 'db' | 'clock'>): Promise<void> {
  const errors: unknown[] = [];
  await withLease(db, RECORDS_JOB, clock(), async () => {
    // Checking a frozen record means reading its log and its funds, so only each day's first run does it.
    const wasFirstRun = await runIfChanged(db, RECORDS_JOB, shanghaiDate(clock()), () => refreshAll(db, true, errors));
    if (!wasFirstRun) await refreshAll(db, false, errors);
  });
  throwIfAny(errors);
}

/**
 * Brings the stored records up to date once after a deploy, and from then on costs one read. It takes no lease, since
 * that would make `refreshRecords` miss its turn, and `saveRecord` is safe in a race.
 */
export async function upgradeRecords(db: Firestore): Promise<void> {
  const errors: unknown[] = [];
  await runIfChanged(db, UPGRADE_JOB, RECORD_SCHEMA, () => refreshAll(db, true, errors));
  throwIfAny(errors);
}
