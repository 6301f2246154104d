import type { Firestore } from 'firebase-admin/firestore';
import type { IsoDate } from '@/core/common/dates';
import { unpackRows, type RowsDoc } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import type { FundDoc } from '@/core/funds/fundDocs';
import { unpackCalendar, type Calendar, type CalendarDoc } from '@/core/market/calendar';
import type { FundMarket } from '@/core/market/dealing';
import type { FearGreed } from '@/core/market/gauges/fearGreed';
import type { IndexValuation } from '@/core/market/gauges/valuation';
import type { Curve } from '@/core/market/growth';
import { unpackFundSeries, type FundSeries, type NavHistoryDoc, type NavRecentDoc } from '@/core/market/navSeries';
import { unpackCurve, type PackedCurve } from '@/core/market/packedCurve';
import type { MarketStatus } from '@/core/market/status';
import { withGrowth, type FundGrowth } from '@/core/portfolios/record/timing';
import { readDoc, readDocs } from './documents';

/** The market as one run of a function sees it. Each value is read once, and is null if the market has none. */
export interface StoredMarket {
  calendar: Calendar;
  /** The latest date on which any fund has a NAV. */
  marketDate: IsoDate | null;
  /** When NAVs were last imported. */
  navsAtMs: number;
  fund: (code: string) => Promise<FundDoc | null>;
  fundMarket: (code: string) => Promise<FundMarket | null>;
  fundGrowth: (code: string) => Promise<FundGrowth | null>;
  fearGreed: () => Promise<Curve | null>;
  valuations: () => Promise<IndexValuation[] | null>;
}

/** Reads and decodes the value of each key at most once. */
function cached<Stored, Value, Key = void>(
  read: (key: Key) => Promise<Stored | undefined>,
  decode: (stored: Stored) => Value,
): (key: Key) => Promise<Value | null> {
  const values = new Map<Key, Promise<Value | null>>();
  return (key) => {
    const value = values.get(key) ?? read(key).then((stored) => (stored ? decode(stored) : null));
    values.set(key, value);
    return value;
  };
}

async function readFundSeries(db: Firestore, code: string): Promise<FundSeries | undefined> {
  const docs = await readDocs(db, [paths.navHistory(code), paths.navRecent(code)]);
  const [history, recent] = docs as [NavHistoryDoc | undefined, NavRecentDoc | undefined];
  if (!recent) return undefined;
  if (history?.hash !== recent.historyHash) throw new Error(`The two NAV documents of fund ${code} do not match.`);
  return unpackFundSeries(history, recent);
}

/** The status is read first, so the NAVs that are read later are at least as new as it says. */
export async function openMarket(db: Firestore): Promise<StoredMarket> {
  const navStatus = (await readDoc<MarketStatus>(db, paths.status))?.sets.nav;
  const calendarDoc = await readDoc<CalendarDoc>(db, paths.calendar);
  const calendar = calendarDoc ? unpackCalendar(calendarDoc) : [];
  const readSeries = (code: string): Promise<FundSeries | undefined> => readFundSeries(db, code);
  return {
    calendar,
    marketDate: navStatus?.latestDate ?? null,
    navsAtMs: navStatus?.lastGoodAtMs ?? 0,
    fund: cached(
      (code: string) => readDoc<FundDoc>(db, paths.fund(code)),
      (fund) => fund,
    ),
    fundMarket: cached(readSeries, (fund) => ({ calendar, fund })),
    fundGrowth: cached(readSeries, (fund) => withGrowth({ calendar, fund })),
    fearGreed: cached(
      () => readDoc<FearGreed<PackedCurve>>(db, paths.fearGreed),
      ({ fearGreed }) => unpackCurve(fearGreed),
    ),
    valuations: cached(
      () => readDoc<RowsDoc>(db, paths.valuations),
      ({ packed }) => unpackRows<IndexValuation>(packed),
    ),
  };
}
