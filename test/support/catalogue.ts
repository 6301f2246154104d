import { catalogueDocs } from '@/backend/market/derive/catalogue';
import { unpackCatalogue } from '@/core/funds/catalogue/shards';
import { calendar } from './market';

const MARKET_DATE = '2024-03-15';

/** Gives each fund whatever it lacks of a code, a name, a type and a NAV on the market date. */
export const withDefaults = (funds) =>
  funds.map((fund, place) => ({
    code: String(100_000 + place),
    name: '松岳基金',
    type: 'equity',
    inception: '2020-01-02',
    navDate: MARKET_DATE,
    ...fund,
  }));

/** The documents that the server would publish for these funds, by path. */
export async function catalogueDocsOf(funds, otherNames) {
  const { docs } = await catalogueDocs(withDefaults(funds), { calendar, marketDate: MARKET_DATE }, otherNames);
  return Object.fromEntries(docs);
}

export const catalogueOf = async (funds, otherNames) =>
  unpackCatalogue(Object.values(await catalogueDocsOf(funds, otherNames)));
