import { tableNameOf } from '@/backend/market/feed/feed';
import { seriesDocsOf } from '@/backend/market/sources/fundSource';
import { epochDay, type EpochDay, type IsoDate } from '@/core/common/dates';
import type { Calendar } from '@/core/market/calendar';
import type { FundMarket } from '@/core/market/dealing';
import { unpackFundSeries } from '@/core/market/navSeries';
import { FUND_TABLES, importFunds } from '../market/importInMemory';
import { withFeed } from './feedFolder';
import { marketDateOf, navDatesIn, withOnlyFunds } from './fundTables';

export interface PartOfMarket {
  /** Those of the funds that the feed has, as a phone would get them. */
  markets: FundMarket[];
  calendar: Calendar;
  /** The latest trading day on which any fund of the whole feed has a NAV. */
  marketDay: EpochDay;
}

export function findMarket(feed: string | undefined, codes: readonly string[]): Promise<PartOfMarket> {
  return withFeed(feed, async ({ today, report, readFiles }) => {
    const navDates = new Set<IsoDate>();
    const files = await readFiles(FUND_TABLES, (file) => {
      for (const date of navDatesIn(file)) navDates.add(date);
      return tableNameOf(file) === 'nav' ? withOnlyFunds(codes, file) : file;
    });
    const { calendar, fundOf } = importFunds(files, today, report);
    const marketDate = marketDateOf(navDates, calendar, today);
    const markets = codes
      .flatMap((code) => fundOf(code) ?? [])
      .map(seriesDocsOf)
      .map(({ history, recent }) => ({ fund: unpackFundSeries(history, recent), calendar }));
    return { markets, calendar, marketDay: marketDate === null ? 0 : epochDay(marketDate) };
  });
}

export async function findFunds(feed: string | undefined, codes: readonly string[]): Promise<FundMarket[]> {
  return (await findMarket(feed, codes)).markets;
}

export async function loadFunds(feed: string | undefined, codes: readonly string[]): Promise<FundMarket[]> {
  const markets = await findFunds(feed, codes);
  const missing = codes.find((code) => !markets.some(({ fund }) => fund.code === code));
  if (missing) throw new Error(`The feed has no fund ${missing}.`);
  return markets;
}
