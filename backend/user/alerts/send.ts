import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import type { AlertPayload } from '@/core/user/alerts/alert';
import {
  alertId,
  alertsOf,
  dividendCondition,
  fearGreedCondition,
  indexCondition,
  managerCondition,
  subjects,
  type AlertCondition,
} from '@/core/user/alerts/conditions';
import { alertPaths, unpackLevel, type AlertSubscriptions } from '@/core/user/alerts/subscriptions';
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
import { readLastSeen, saveLastSeen, type LastSeen } from './marks';
import { openMarket, type StoredMarket } from '../../common/storedMarket';

const PARALLEL_USERS = 20;

/** What a user has asked to be told of, and what was last seen of it. */
interface Subscriber {
  subscriptions: AlertSubscriptions;
  watched: string[];
  traded: TradedFunds;
  lastSeen: LastSeen;
}

/** How to read each of a user's conditions, by its subject. Null when the market has no such thing. */
type ConditionReaders = Record<string, (market: StoredMarket) => Promise<AlertCondition | null>>;

async function readSubscriber(db: Firestore, uid: string): Promise<Subscriber | null> {
  const subscriptions = await readDoc<AlertSubscriptions>(db, alertPaths.subscriptions(uid));
  if (!subscriptions) return null;
  const [watchlist, lastSeen] = await Promise.all([
    readDoc<{ codes: string[] }>(db, paths.watchlist(uid)),
    readLastSeen(db, uid),
  ]);
  const isAboutFunds = subscriptions.managers || subscriptions.dividends;
  const traded = isAboutFunds ? await tradedSince(db, uid, lastSeen.traded) : lastSeen.traded;
  return { subscriptions, watched: watchlist?.codes ?? [], traded, lastSeen };
}

function conditionReadersOf({ subscriptions, watched, traded }: Subscriber, today: EpochDay): ConditionReaders {
  const codes = [...watched, ...traded.codes];
  const readers: ConditionReaders = {};
  for (const code of subscriptions.managers ? codes : [])
    readers[subjects.manager(code)] = (market) => market.fund(code).then((fund) => fund && managerCondition(fund));
  for (const code of subscriptions.dividends ? codes : [])
    readers[subjects.dividend(code)] = (market) =>
      market.fundMarket(code).then((found) => found && dividendCondition(found.fund, today));
  if (subscriptions.fearGreed)
    readers[subjects.fearGreed] = (market) => market.fearGreed().then((curve) => curve && fearGreedCondition(curve));
  for (const level of subscriptions.indexLevels?.map(unpackLevel) ?? [])
    readers[subjects.index(level)] = async (market) => indexCondition(level, (await market.valuations()) ?? []);
  return readers;
}

async function readConditions(readers: ConditionReaders[string][], market: StoredMarket): Promise<AlertCondition[]> {
  return (await Promise.all(readers.map((read) => read(market)))).filter((condition) => condition !== null);
}

/**
 * Records the present state of whatever a user has just subscribed to, watched or traded, so that a change before the
 * next run raises an alert. It also forgets what they no longer follow.
 */
export async function markNewConditions({ db, clock }: Server, uid: string): Promise<void> {
  const subscriber = await readSubscriber(db, uid);
  if (!subscriber) return;
  const { traded, lastSeen } = subscriber;
  const readers = conditionReadersOf(subscriber, shanghaiDay(clock()));
  const kept = Object.fromEntries(Object.entries(lastSeen.marks).filter(([subject]) => subject in readers));
  const unmarked = Object.entries(readers).flatMap(([subject, read]) => (subject in kept ? [] : read));
  const conditions = unmarked.length > 0 ? await readConditions(unmarked, await openMarket(db)) : [];
  await saveLastSeen(db, uid, lastSeen, { traded, marks: { ...kept, ...alertsOf(conditions, {}).states } });
}

/** Sends a user their new alerts. The new states are saved last, so an interrupted run loses no alert. */
async function alertUser({ db, clock }: Server, uid: string, market: StoredMarket): Promise<void> {
  const subscriber = await readSubscriber(db, uid);
  if (!subscriber) return;
  const { watched, traded, lastSeen } = subscriber;
  const today = shanghaiDay(clock());
  const conditions = await readConditions(Object.values(conditionReadersOf(subscriber, today)), market);
  const { alerts, states } = alertsOf(conditions, lastSeen.marks);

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

  await saveLastSeen(db, uid, lastSeen, { traded, marks: states });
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
