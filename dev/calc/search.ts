import { parseArgs } from 'node:util';
import { catalogueDocs } from '@/backend/market/derive/catalogue';
import { fundDocuments } from '@/backend/market/import/fundDocuments';
import { FUND_TABLES, FundRows } from '@/backend/market/import/fundRows';
import { latestDate } from '@/core/common/dates';
import type { Catalogue } from '@/core/funds/catalogue/catalogue';
import { unpackCatalogue } from '@/core/funds/catalogue/shards';
import { searchFunds } from '@/core/funds/search/fundSearch';
import { withTradingDays } from '@/core/market/calendar';
import { withFeed, type FeedFolder } from './feedFolder';
import { TEXT } from './options';

export const SEARCH_USAGE = 'search WORDS';

/** Of a fund's figures, a search needs only the date of its last NAV, which tells whether it is silent. */
async function catalogueOf({ today, report, eachFile }: FeedFolder): Promise<Catalogue> {
  const rows = new FundRows(today, report);
  await eachFile(FUND_TABLES, (file) => rows.take(file));
  const calendar = withTradingDays([], rows.tradingDays);
  const navDateOf = (code: string): string | null =>
    rows.deliveries.has(code)
      ? (fundDocuments(code, undefined, rows, calendar, report).published?.lastTradingDate ?? null)
      : null;
  const funds = [...rows.profiles.values()].map((profile) => ({ ...profile, navDate: navDateOf(profile.code) }));
  const marketDate = latestDate(funds.map(({ navDate }) => navDate)) ?? today;
  const { docs } = await catalogueDocs(funds, { calendar, marketDate });
  return unpackCatalogue(docs.map(([, doc]) => doc));
}

/** Each result's family in order, and the share class that its row shows. */
export async function search(args: string[]): Promise<object> {
  const { values, positionals } = parseArgs({ args, allowPositionals: true, options: { feed: TEXT } });
  const text = positionals.join(' ');
  if (text.trim() === '') throw new Error('search needs some words.');
  const { rows, fundAt } = searchFunds(await withFeed(values.feed, catalogueOf), text);
  const funds = rows.map(fundAt);
  return {
    families: funds.map(({ family, code }) => family ?? code),
    funds: funds.map(({ code, name, isSilent }) => ({ code, name, isSilent })),
  };
}
