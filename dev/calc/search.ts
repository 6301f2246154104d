import { parseArgs } from 'node:util';
import { catalogueDocs } from '@/backend/market/derive/catalogue';
import { latestDate } from '@/core/common/dates';
import type { Catalogue } from '@/core/funds/catalogue/catalogue';
import { unpackCatalogue } from '@/core/funds/catalogue/shards';
import { searchFunds } from '@/core/funds/search/fundSearch';
import { FUND_TABLES, importFunds } from '../market/importInMemory';
import { withFeed, type FeedFolder } from './feedFolder';
import { TEXT } from './options';

export const SEARCH_USAGE = 'search WORDS';

/** Of a fund's figures, a search needs only the date of its last NAV, which tells whether it is silent. */
async function catalogueOf({ today, report, readFiles }: FeedFolder): Promise<Catalogue> {
  const { calendar, codes, fundOf } = importFunds(await readFiles(FUND_TABLES), today, report);
  const funds = codes
    .flatMap((code) => fundOf(code) ?? [])
    .map(({ profile, lastTradingDate }) => ({ ...profile, navDate: lastTradingDate }));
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
