import type { IsoDate } from '../../common/dates';
import { searchTermsOf, type SearchTerms } from './search';
import type { Fund, FundFigures } from '../fund';

const FIGURES = [
  'navDate',
  'navE4',
  'dayReturn',
  'return1m',
  'return3m',
  'return1y',
  'return3y',
  'maxDrawdown1y',
  'maxDrawdown3y',
  'volatility1y',
  'volatility3y',
  'sharpe1y',
  'sharpe3y',
] as const satisfies readonly (keyof FundFigures)[];

const COLUMNS = ['code', 'name', 'initials', 'type', 'sizeBn', 'score', 'tenureYears', ...FIGURES] as const;

type Column = (typeof COLUMNS)[number];

/** What a list shows of a fund, and what search runs over. */
export type FundSummary = Pick<Fund, Column>;

/** Every fund's summary as columns, which parse and scan far faster on a phone than 20,000 objects. */
export type Catalogue = { [Key in Column]: FundSummary[Key][] };

/** `catalogue/{shard}` */
export interface CatalogueShardDoc {
  hash: string;
  marketDate: IsoDate;
  packed: string;
}

function byColumn<Result extends Record<Column, unknown>>(valueOf: (column: Column) => unknown): Result {
  return Object.fromEntries(COLUMNS.map((column) => [column, valueOf(column)])) as Result;
}

export const CATALOGUE_SHARDS = 8;

/** Each shard takes the next eighth of the codes, so the whole catalogue is in their order. */
export function packCatalogue(funds: readonly FundSummary[]): string[] {
  const byCode = [...funds].sort((a, b) => Number(a.code) - Number(b.code));
  const size = Math.ceil(byCode.length / CATALOGUE_SHARDS);
  return Array.from({ length: CATALOGUE_SHARDS }, (_, shard) => {
    const own = byCode.slice(shard * size, (shard + 1) * size);
    return JSON.stringify(byColumn<Catalogue>((column) => own.map((fund) => fund[column])));
  });
}

export function unpackCatalogue(shards: readonly Pick<CatalogueShardDoc, 'packed'>[]): Catalogue {
  const parts = shards.map((shard) => JSON.parse(shard.packed) as Catalogue);
  return byColumn((column) => ([] as unknown[]).concat(...parts.map((part) => part[column])));
}

export function summaryAt(catalogue: Catalogue, row: number): FundSummary {
  return byColumn((column) => catalogue[column][row]);
}

export function fundTermsOf({ code, name, initials }: Catalogue): SearchTerms {
  return searchTermsOf(code.map((each, row) => `${each}\t${name[row]}\t${initials[row] ?? ''}`));
}
