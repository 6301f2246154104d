import { parseArgs } from 'node:util';
import { syllablesOf } from '@/backend/market/derive/syllables';
import { recordOf } from '@/core/common/collections/records';
import type { Catalogue } from '@/core/funds/catalogue/catalogue';
import { packCatalogue, unpackCatalogue } from '@/core/funds/catalogue/shards';
import type { FundProfile } from '@/core/funds/fund';
import { indexOfRows } from '@/core/funds/search/fundIndex';
import { searchFunds } from '@/core/funds/search/fundSearch';
import { normaliseForSearch, searchQueryOf } from '@/core/funds/search/query';
import { matchEntries } from '@/core/funds/search/search';
import { unpackSyllables, type Syllables, type SyllablesDoc } from '@/core/funds/search/syllables';
import { isSilent } from '@/core/market/status';
import { withFeed, type FeedFolder } from './feedFolder';
import { openFundTables } from './fundTables';
import { TEXT } from './options';

export const SEARCH_USAGE = 'search WORDS';

/** Reading a market's names as pinyin is slow, and only a query with letters in it can be pinyin. */
async function syllablesFor(text: string, profiles: readonly FundProfile[]): Promise<SyllablesDoc> {
  if (!/[A-Z]/.test(normaliseForSearch(text))) return { syllables: '[]' };
  const names = profiles.flatMap(({ name, company }) => [name, company ?? '']);
  return await syllablesOf(names, []);
}

function inMatchingFamilies(text: string, profiles: readonly FundProfile[], syllables: Syllables): FundProfile[] {
  const columns = {
    ...recordOf(['code', 'name'] as const, (column) => profiles.map((profile) => profile[column])),
    ...recordOf(['initials', 'formerNames'] as const, (column) => profiles.map((profile) => profile[column])),
  };
  const matches = matchEntries(
    indexOfRows({ ...columns, syllables }, [...profiles.keys()]),
    searchQueryOf(text, syllables),
  );
  const familyOf = ({ family, code }: FundProfile): string => family ?? code;
  const families = new Set(profiles.filter((_, row) => matches[row]).map(familyOf));
  return profiles.filter((profile) => families.has(familyOf(profile)));
}

/** A catalogue of only the families that match, since only their NAVs are needed to tell which are silent. */
async function catalogueFor(text: string, folder: FeedFolder): Promise<Catalogue> {
  const { profiles, fundsOf, calendar, marketDate } = await openFundTables(folder);
  const syllables = await syllablesFor(text, profiles);
  const funds = fundsOf(inMatchingFamilies(text, profiles, unpackSyllables(syllables))).map(
    ({ profile, lastTradingDate }) => ({
      ...profile,
      isSilent: isSilent(lastTradingDate, calendar, marketDate),
    }),
  );
  return unpackCatalogue(packCatalogue(funds, marketDate, syllables));
}

/** Each result's family in order, and the share class that its row shows. */
export async function search(args: string[]): Promise<object> {
  const { values, positionals } = parseArgs({ args, allowPositionals: true, options: { feed: TEXT } });
  const text = positionals.join(' ');
  if (text.trim() === '') throw new Error('search needs some words.');
  const { rows, fundAt } = searchFunds(await withFeed(values.feed, (folder) => catalogueFor(text, folder)), text);
  const funds = rows.map(fundAt);
  return {
    families: funds.map(({ family, code }) => family ?? code),
    funds: funds.map(({ code, name, isSilent }) => ({ code, name, isSilent })),
  };
}
