import type { Firestore } from 'firebase-admin/firestore';
import { unpackCalendar, type Calendar, type CalendarDoc } from '@/core/market/calendar';
import { growthCurve, type Curve } from '@/core/market/growth';
import { unpackFundSeries, type NavHistoryDoc, type NavRecentDoc } from '@/core/market/navSeries';
import type { MarketStatus } from '@/core/market/status';
import { paths } from '@/core/common/documents/paths';
import type { PortfolioRecord } from '@/core/portfolios/record/record';
import { readDoc, readDocs } from '../common/documents';

export interface GrowingFund {
  code: string;
  name: string;
  growth: Curve;
}

export interface StoredMarket extends Pick<PortfolioRecord, 'marketDate' | 'navsAtMs'> {
  calendar: Calendar;
  /** Null for an unknown code. Each fund is read once. */
  fund: (code: string) => Promise<GrowingFund | null>;
}

async function readFund(db: Firestore, code: string): Promise<GrowingFund | null> {
  const [history, recent] = await readDocs(db, [paths.navHistory(code), paths.navRecent(code)]);
  if (!history || !recent) return null;
  const { name, type, series } = unpackFundSeries(history as NavHistoryDoc, recent as NavRecentDoc);
  return { code, name, growth: growthCurve(type, series) };
}

/** The status comes first, so the NAVs that are read later are at least as new as it says. */
export async function openMarket(db: Firestore): Promise<StoredMarket> {
  const navs = (await readDoc<MarketStatus>(db, paths.status))?.sets.nav;
  const calendar = await readDoc<CalendarDoc>(db, paths.calendar);
  const funds = new Map<string, Promise<GrowingFund | null>>();
  return {
    calendar: calendar ? unpackCalendar(calendar) : [],
    marketDate: navs?.latestDate ?? null,
    navsAtMs: navs?.lastGoodAtMs ?? 0,
    fund(code) {
      const fund = funds.get(code) ?? readFund(db, code);
      funds.set(code, fund);
      return fund;
    },
  };
}
