import { tableOf, type FeedFile } from '@/backend/market/feed/feed';
import { seriesDocsOf } from '@/backend/market/sources/fundSource';
import { epochDay, type EpochDay } from '@/core/common/dates';
import { isTradingDay, type Calendar } from '@/core/market/calendar';
import type { FundMarket } from '@/core/market/dealing';
import { unpackFundSeries } from '@/core/market/navSeries';
import { FUND_TABLES, importFunds } from '../market/importInMemory';
import { withFeed } from './feedFolder';

/** Blanks the NAV lines of other funds, which keeps the line numbers and spares parsing a whole market. */
function withOnly(codes: readonly string[], file: FeedFile): FeedFile {
  if (tableOf(file) !== 'nav') return file;
  const wanted = new RegExp(`\\b0*(${codes.map(Number).join('|')})\\b`);
  const lines = file.text
    .split('\n')
    .map((line, index) => (index === 0 || line.includes('"') || wanted.test(line) ? line : ''));
  return { ...file, text: lines.join('\n') };
}

export interface PartOfMarket {
  /** Those of the funds that the feed has, as a phone would get them. */
  markets: FundMarket[];
  calendar: Calendar;
  /** The latest trading day on which any fund of the whole feed has a NAV. */
  marketDay: EpochDay;
}

export function findMarket(feed: string | undefined, codes: readonly string[]): Promise<PartOfMarket> {
  return withFeed(feed, async ({ today, report, readFiles }) => {
    const navDates = new Set<string>();
    const files = await readFiles(FUND_TABLES, (file) => {
      if (tableOf(file) === 'nav') file.text.match(/\d{4}-\d\d-\d\d/g)?.forEach((date) => navDates.add(date));
      return withOnly(codes, file);
    });
    const { calendar, fundOf } = importFunds(files, today, report);
    const navDays = [...navDates].filter((date) => date <= today).map(epochDay);
    const markets = codes
      .flatMap((code) => fundOf(code) ?? [])
      .map(seriesDocsOf)
      .map(({ history, recent }) => ({ fund: unpackFundSeries(history, recent), calendar }));
    return { markets, calendar, marketDay: Math.max(0, ...navDays.filter((day) => isTradingDay(calendar, day))) };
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
