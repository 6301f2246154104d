import { isDeepStrictEqual } from 'node:util';
import type { Firestore, Timestamp } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { keysOf } from '@/core/common/collections/records';
import { epochDay, shanghaiDate } from '@/core/common/dates';
import { paths } from '@/core/common/documents/paths';
import { portfolioPath, type Portfolio } from '@/core/portfolios/portfolio';
import { portfolioQueries } from '@/core/portfolios/queries';
import type { Rebalance } from '@/core/portfolios/rebalance';
import { recordPath, resultsOf, stateAfter, type PortfolioRecord } from '@/core/portfolios/record/record';
import { bindQuery } from '@/core/common/documents/queryShape';
import { isOpenAccount } from '@/core/user/user';
import { readDoc } from '../common/documents';
import { withLease } from '../market/jobs/lease';
import { whenChanged } from '../common/whenChanged';
import { batchesOf, queryOf } from '../common/queries';
import type { Server } from '../common/server';
import { followsOf } from './followers';
import { openMarket, type StoredMarket } from '../common/storedMarket';

type ComputedRecord = Omit<PortfolioRecord, 'followerCount'>;

export const RECORDS_JOB = 'portfolioRecords';

const PARALLEL_READS = 20;

function isOutdated(stored: PortfolioRecord | undefined, seq: number, navsAtMs: number): boolean {
  return !stored || stored.seq < seq || (stored.seq === seq && stored.navsAtMs < navsAtMs);
}

async function readLog(db: Firestore, portfolio: Portfolio<unknown>): Promise<Rebalance<number>[]> {
  const { docs } = await queryOf(db, bindQuery(portfolioQueries.log, {}, portfolioPath(portfolio))).get();
  const entries = docs.map((doc) => doc.data() as Rebalance<Timestamp>);
  return entries.map((entry) => ({ ...entry, at: entry.at.toMillis() })).reverse();
}

async function computeRecord(
  { id, ownerId, name, isPublic }: Portfolio<unknown>,
  log: readonly Rebalance<number>[],
  { calendar, marketDate, navsAtMs, fundGrowth }: StoredMarket,
): Promise<ComputedRecord> {
  const codes = new Set(log.flatMap(({ after }) => Object.keys(after)));
  const funds = (await pMap(codes, fundGrowth, { concurrency: PARALLEL_READS })).filter((each) => each !== null);
  const growths = new Map(funds.map(({ code, growth }) => [code, growth]));
  return {
    ...{ id, ownerId, name, isPublic, marketDate, navsAtMs },
    ...stateAfter(log[log.length - 1]),
    ...resultsOf(log, { calendar, growths, marketDay: marketDate === null ? 0 : epochDay(marketDate) }),
    publishedAtMs: log[0].at,
    fundNames: Object.fromEntries(funds.map((each) => [each.code, each.name])),
  };
}

/** If two runs race, the one with the newer log or NAVs wins. A deleted owner's record is never recreated. */
function saveRecord(db: Firestore, record: ComputedRecord): Promise<void> {
  return db.runTransaction(async (transaction) => {
    const [stored, owner] = await transaction.getAll(db.doc(recordPath(record)), db.doc(paths.user(record.ownerId)));
    if (!isOpenAccount(owner.data())) return;
    if (!isOutdated(stored.data() as PortfolioRecord | undefined, record.seq, record.navsAtMs)) return;
    if (stored.exists) return void transaction.update(stored.ref, record);
    const followers = await transaction.get(followsOf(db, record).count());
    transaction.create(stored.ref, { ...record, followerCount: followers.data().count });
  });
}

function hasSameResults(stored: PortfolioRecord, { marketDate, navsAtMs, ...results }: ComputedRecord): boolean {
  return keysOf(results).every((field) => isDeepStrictEqual(results[field], stored[field]));
}

/**
 * Recomputes a published portfolio's record if its log or the NAVs have changed. Once its closing has taken effect, only
 * a corrected NAV can change it, so it is written only if its results differ.
 */
export async function refreshRecord(
  db: Firestore,
  portfolio: Portfolio<unknown>,
  market: StoredMarket,
  checksFrozen = false,
): Promise<void> {
  const stored = await readDoc<PortfolioRecord>(db, recordPath(portfolio));
  if (!isOutdated(stored, portfolio.seq, market.navsAtMs) || (stored?.isFrozen && !checksFrozen)) return;
  const log = await readLog(db, portfolio);
  if (log.length === 0) return;
  const record = await computeRecord(portfolio, log, market);
  if (!stored?.isFrozen || !hasSameResults(stored, record)) await saveRecord(db, record);
}

/** Up-to-date records are skipped, so the next run finishes an interrupted one. An error in one stops no other. */
export async function refreshRecords({ db, clock }: Pick<Server, 'db' | 'clock'>): Promise<void> {
  const published = queryOf(db, bindQuery(portfolioQueries.published, { status: ['live', 'closed'] }));
  const errors: unknown[] = [];
  async function refreshAll(checksFrozen: boolean): Promise<void> {
    for await (const docs of batchesOf(published)) {
      // Opened for each batch, to bound the funds that are held in memory.
      const market = await openMarket(db);
      await pMap(
        docs.map((doc) => doc.data() as Portfolio<unknown>),
        (portfolio) => refreshRecord(db, portfolio, market, checksFrozen).catch((error: unknown) => errors.push(error)),
        { concurrency: PARALLEL_READS },
      );
    }
  }
  await withLease(db, RECORDS_JOB, clock(), async () => {
    // Checking a frozen record means reading its log and its funds, so only each day's first run does it.
    const wasFirstRun = await whenChanged(db, RECORDS_JOB, shanghaiDate(clock()), () => refreshAll(true));
    if (!wasFirstRun) await refreshAll(false);
  });
  if (errors.length > 0) throw new AggregateError(errors, `${errors.length} records could not be refreshed.`);
}
