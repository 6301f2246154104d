import type { IsoDate } from '@/core/common/dates';
import { paths } from '@/core/common/documents/paths';
import type { CatalogueFund } from '@/core/funds/catalogue/catalogue';
import { packCatalogue, type CatalogueDoc } from '@/core/funds/catalogue/shards';
import type { Calendar } from '@/core/market/calendar';
import { isSilent } from '@/core/market/status';
import { versionOf } from '../../common/hashes';
import { syllablesOf } from './syllables';

/** What else is searched by pinyin: managers, and then stocks and indices. */
interface OtherNames {
  people: readonly string[];
  others: readonly string[];
}

/** The catalogue's documents, and the hashes by which a phone knows which of them have changed. */
export async function catalogueDocs(
  funds: readonly (CatalogueFund & { navDate: IsoDate | null })[],
  { calendar, marketDate }: { calendar: Calendar; marketDate: IsoDate },
  { people, others }: OtherNames = { people: [], others: [] },
): Promise<{ docs: [path: string, doc: CatalogueDoc][]; catalogueHashes: string[] }> {
  const listed = (fund: (typeof funds)[number]): CatalogueFund => ({
    isSilent: isSilent(fund.navDate, calendar, marketDate),
    isBeforeLaunch: fund.navDate === null && (!fund.inception || fund.inception > marketDate),
    ...fund,
  });
  const names = funds.flatMap(({ name, company }) => [name, company ?? '']);
  const syllables = await syllablesOf([...names, ...others], people);
  const docs = packCatalogue(funds, marketDate, syllables, listed).map((doc) => ({
    ...doc,
    hash: versionOf(JSON.stringify(doc)),
  }));
  return {
    docs: docs.map((doc, place) => [paths.catalogue[place], doc]),
    catalogueHashes: docs.map(({ hash }) => hash),
  };
}
