import pMap from 'p-map';
import type { AlertPayload } from '@/core/user/alerts/alert';
import {
  alertId,
  alertsOf,
  dividendCondition,
  fearGreedCondition,
  indexCondition,
  managerCondition,
  type ConditionStates,
  type AlertCondition,
} from '@/core/user/alerts/conditions';
import { alertPaths, unpackLevel, type AlertSubscriptions } from '@/core/user/alerts/subscriptions';
import { isOpenAccount } from '@/core/user/user';
import { epochDay, isoDate, shanghaiDay, type EpochDay } from '@/core/common/dates';
import { ledgerQueries } from '@/core/ledger/sync/queries';
import { lastOrderDayBefore } from '@/core/market/dealing';
import { paths } from '@/core/common/documents/paths';
import { bindQuery } from '@/core/common/documents/queryShape';
import { readDoc } from '../../common/documents';
import { deliver } from '../notices/deliver';
import { batchesOf, queryOf } from '../../common/queries';
import type { Server } from '../../common/server';
import { heldAfter, tradedSince, type TradedFunds } from './holdings';
import { openMarket, type StoredMarket } from '../../common/storedMarket';

/** What the last run saw for a user. It is stored as JSON in `users/{uid}/alertMarks/mine`. */
interface LastRun {
  traded: TradedFunds;
  marks: ConditionStates;
}

const NO_LAST_RUN: LastRun = { traded: { codes: [], rev: 0 }, marks: {} };
const PARALLEL_USERS = 20;

async function conditionsFor(
  subscriptions: AlertSubscriptions,
  codes: readonly string[],
  market: StoredMarket,
  today: EpochDay,
): Promise<AlertCondition[]> {
  const conditions = await Promise.all<AlertCondition | null | undefined>([
    ...(subscriptions.managers ? codes : []).map((code) =>
      market.fund(code).then((fund) => fund && managerCondition(fund)),
    ),
    ...(subscriptions.dividends ? codes : []).map((code) =>
      market.fundMarket(code).then((found) => found && dividendCondition(found.fund, today)),
    ),
    subscriptions.fearGreed
      ? market.fearGreed().then((readings) => readings && fearGreedCondition(readings))
      : Promise.resolve(null),
    ...(subscriptions.indexLevels ?? []).map(async (level) =>
      indexCondition(unpackLevel(level), (await market.valuations()) ?? []),
    ),
  ]);
  return conditions.filter((condition) => !!condition);
}

/** Sends a user their new alerts. The new states are saved last, so an interrupted run loses no alert. */
export async function alertUser({ db, clock }: Server, uid: string, market: StoredMarket): Promise<void> {
  const [subscriptions, watchlist, stored] = await Promise.all([
    readDoc<AlertSubscriptions>(db, alertPaths.subscriptions(uid)),
    readDoc<{ codes: string[] }>(db, paths.watchlist(uid)),
    readDoc<{ packed: string }>(db, alertPaths.marks(uid)),
  ]);
  if (!subscriptions) return;
  const before = { ...NO_LAST_RUN, ...(JSON.parse(stored?.packed ?? '{}') as Partial<LastRun>) };
  const [today, watched] = [shanghaiDay(clock()), watchlist?.codes ?? []];
  const traded =
    subscriptions.managers || subscriptions.dividends ? await tradedSince(db, uid, before.traded) : before.traded;
  const codes = [...new Set([...watched, ...traded.codes])];
  const { alerts, states } = alertsOf(await conditionsFor(subscriptions, codes, market, today), before.marks);

  async function concernsUser(alert: AlertPayload): Promise<boolean> {
    if (!('fundCode' in alert) || watched.includes(alert.fundCode)) return true;
    const fund = await market.fundMarket(alert.fundCode);
    if (!fund) return false;
    return heldAfter(
      db,
      uid,
      market,
      alert.fundCode,
      alert.about === 'dividend' ? lastOrderDayBefore(fund, epochDay(alert.date)) : today,
    );
  }
  for (const alert of alerts)
    if (await concernsUser(alert))
      await deliver(db, [uid], { id: alertId(alert, isoDate(today)), news: alert, fromId: null });

  const packed = JSON.stringify({ traded, marks: states } satisfies LastRun);
  if (packed === stored?.packed) return;
  // The account may have been deleted during this run.
  await db.runTransaction(async (transaction) => {
    const user = await transaction.get(db.doc(paths.user(uid)));
    if (isOpenAccount(user.data())) transaction.set(db.doc(alertPaths.marks(uid)), { packed });
  });
}

/** Checks every subscriber's alerts. An error for one user stops no other, and fails the run at its end. */
export async function sendAlerts(server: Server): Promise<void> {
  const market = await openMarket(server.db);
  const errors: unknown[] = [];
  for await (const docs of batchesOf(queryOf(server.db, bindQuery(ledgerQueries.alertSubscriptions, {})))) {
    const uids = docs.flatMap(({ ref }) => ref.parent.parent?.id ?? []);
    await pMap(uids, (uid) => alertUser(server, uid, market).catch((error: unknown) => errors.push(error)), {
      concurrency: PARALLEL_USERS,
    });
  }
  if (errors.length > 0) throw new Error(`Alerts failed for ${errors.length} users`, { cause: errors[0] });
}
