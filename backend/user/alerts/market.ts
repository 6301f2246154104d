import type { Firestore } from 'firebase-admin/firestore';
import type { FearGreed } from '@/core/market/gauges/fearGreed';
import type { IndexValuation } from '@/core/market/gauges/valuation';
import { unpackCalendar, type CalendarDoc } from '@/core/market/calendar';
import type { FundMarket } from '@/core/market/dealing';
import type { Fund } from '@/core/funds/fund';
import type { Curve } from '@/core/market/growth';
import { unpackFundSeries, type NavHistoryDoc, type NavRecentDoc } from '@/core/market/navSeries';
import { unpackCurve, type PackedCurve } from '@/core/market/packedCurve';
import { unpackRows, type RowsDoc } from '@/core/common/documents/packedRows';
import { paths } from '@/core/common/documents/paths';
import { readDoc } from '../../common/documents';

/** The market as one run sees it. Each document is read once, however many users ask about it. */
export interface MarketReader {
  fund: (code: string) => Promise<Fund | undefined>;
  fundMarket: (code: string) => Promise<FundMarket | undefined>;
  fearGreed: () => Promise<Curve | undefined>;
  valuations: () => Promise<IndexValuation[] | undefined>;
}

export function openMarket(db: Firestore): MarketReader {
  const known = new Map<string, Promise<unknown>>();
  function once<Doc, Value>(path: string, decode: (doc: Doc) => Value | Promise<Value>): Promise<Value | undefined> {
    if (!known.has(path))
      known.set(
        path,
        readDoc<Doc>(db, path).then((doc) => doc && decode(doc)),
      );
    return known.get(path) as Promise<Value | undefined>;
  }

  async function withHistory(recent: NavRecentDoc): Promise<FundMarket | undefined> {
    const [calendar, history] = await Promise.all([
      once(paths.calendar, (doc: CalendarDoc) => unpackCalendar(doc)),
      readDoc<NavHistoryDoc>(db, paths.navHistory(recent.code)),
    ]);
    if (history?.hash !== recent.historyHash) throw new Error(`Fund ${recent.code} changed while it was being read.`);
    return calendar && { calendar, fund: unpackFundSeries(history, recent) };
  }

  return {
    fund: (code) => once(paths.fund(code), (doc: Fund) => doc),
    fundMarket: (code) => once(paths.navRecent(code), withHistory),
    fearGreed: () => once(paths.fearGreed, (doc: FearGreed<PackedCurve>) => unpackCurve(doc.fearGreed)),
    valuations: () => once(paths.valuations, (doc: RowsDoc) => unpackRows<IndexValuation>(doc.packed)),
  };
}
