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
import { heldAfter, tradedSince, type Traded } from './holdings';
import { openMarket, type StoredMarket } from '../../common/storedMarket';

/** `users/{uid}/alertMarks/mine` holds it as JSON: what the last run saw for this user. */
interface Memory {
  traded: Traded;
  marks: ConditionStates;
}

const NO_MEMORY: Memory = { traded: { codes: [], rev: 0 }, marks: {} };
const USERS_AT_ONCE = 20;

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

/** Tells one user what has happened since the last look. The marks move last, so a run that is cut off loses nothing. */
export async function alertUser({ db, clock }: Server, uid: string, market: StoredMarket): Promise<void> {
  const [subscriptions, watchlist, stored] = await Promise.all([
    readDoc<AlertSubscriptions>(db, alertPaths.subscriptions(uid)),
    readDoc<{ codes: string[] }>(db, paths.watchlist(uid)),
    readDoc<{ packed: string }>(db, alertPaths.marks(uid)),
  ]);
  if (!subscriptions) return;
  const before = { ...NO_MEMORY, ...(JSON.parse(stored?.packed ?? '{}') as Partial<Memory>) };
  const [today, watched] = [shanghaiDay(clock()), watchlist?.codes ?? []];
  const traded =
    subscriptions.managers || subscriptions.dividends ? await tradedSince(db, uid, before.traded) : before.traded;
  const codes = [...new Set([...watched, ...traded.codes])];
  const { news, marks } = alertsOf(await conditionsFor(subscriptions, codes, market, today), before.marks);

  async function concernsUser(item: AlertPayload): Promise<boolean> {
    if (!('fundCode' in item) || watched.includes(item.fundCode)) return true;
    const fund = await market.fundMarket(item.fundCode);
    if (!fund) return false;
    return heldAfter(db, uid, fund, item.about === 'dividend' ? lastOrderDayBefore(fund, epochDay(item.date)) : today);
  }
  for (const item of news)
    if (await concernsUser(item))
      await deliver(db, [uid], { id: alertId(item, isoDate(today)), news: item, fromId: null });

  const packed = JSON.stringify({ traded, marks } satisfies Memory);
  if (packed === stored?.packed) return;
  // A run that is late must leave nothing behind a deleted account.
  await db.runTransaction(async (transaction) => {
    const user = await transaction.get(db.doc(paths.user(uid)));
    if (isOpenAccount(user.data())) transaction.set(db.doc(alertPaths.marks(uid)), { packed });
  });
}

/** Looks at the market for everyone who has asked. One user's failure holds up no other, and then fails the run. */
export async function sendAlerts(server: Server): Promise<void> {
  const market = await openMarket(server.db);
  const failures: unknown[] = [];
  for await (const docs of batchesOf(queryOf(server.db, bindQuery(ledgerQueries.alertWishes, {})))) {
    const uids = docs.flatMap(({ ref }) => ref.parent.parent?.id ?? []);
    await pMap(uids, (uid) => alertUser(server, uid, market).catch((error: unknown) => failures.push(error)), {
      concurrency: USERS_AT_ONCE,
    });
  }
  if (failures.length > 0) throw new Error(`Alerts failed for ${failures.length} users`, { cause: failures[0] });
}
