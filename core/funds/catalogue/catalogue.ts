import { keysOf, recordOf } from '../../common/collections/records';
import type { IsoDate } from '../../common/dates';
import { dictionaryColumn, numberColumn, textColumn, type ColumnCodec } from '../../common/documents/packedColumns';
import type { FundFigures, FundProfile } from '../fund';
import type { Syllables } from '../search/syllables';

/** All that a column can be made from. */
interface FundFields extends FundProfile, FundFigures {
  score: number | null;
  tenureYears: number | null;
  yearsOnFund: number | null;
  isSilent: boolean;
  isBeforeLaunch: boolean;
}

export type ColumnCodecs = Partial<Record<keyof FundFields, ColumnCodec<unknown>>>;

/** What seldom changes. A column that a stored shard lacks reads as null, so adding one needs no migration. */
export const PROFILE_COLUMNS = {
  code: textColumn,
  name: textColumn,
  initials: textColumn,
  formerNames: textColumn,
  family: textColumn,
  type: dictionaryColumn(),
  company: dictionaryColumn(),
  category: dictionaryColumn(),
  tracks: dictionaryColumn(),
  indexCode: dictionaryColumn(),
  buyFeePct: dictionaryColumn(),
  sellFeePct: dictionaryColumn(),
  yearlyFeePct: dictionaryColumn(),
  lockDays: dictionaryColumn(),
  currency: dictionaryColumn(),
} satisfies ColumnCodecs;

/**
 * What may change on any day. Returns keep all their decimals, so that a ranking has the order of the funds' own ranks.
 * The rest are rounded as screens show them.
 */
export const FIGURE_COLUMNS = {
  isSilent: dictionaryColumn(),
  isBeforeLaunch: dictionaryColumn(),
  buyStatus: dictionaryColumn(),
  navDate: dictionaryColumn(),
  dayReturn: numberColumn(6),
  return1m: numberColumn(6),
  return3m: numberColumn(6),
  return6m: numberColumn(6),
  returnYtd: numberColumn(6),
  return1y: numberColumn(6),
  return3y: numberColumn(6),
  return5y: numberColumn(6),
  maxDrawdown1y: numberColumn(4),
  maxDrawdown3y: numberColumn(4),
  sharpe1y: numberColumn(2),
  sharpe3y: numberColumn(2),
  sizeBn: numberColumn(5),
  score: numberColumn(0),
  tenureYears: numberColumn(1),
  yearsOnFund: numberColumn(1),
} satisfies ColumnCodecs;

export const COLUMNS = [...keysOf(PROFILE_COLUMNS), ...keysOf(FIGURE_COLUMNS)];

export type Column = (typeof COLUMNS)[number];

/** One row of the catalogue. */
export type FundSummary = Pick<FundFields, Column>;

/** A fund to be listed. A figure that is left out is stored as missing. */
export type CatalogueFund = FundProfile & Partial<FundFields>;

export type Columns = { [Key in Column]: FundSummary[Key][] };

/** Every fund's summary as columns, which load and scan far faster on a phone than 30,000 objects. */
export interface Catalogue extends Columns {
  marketDate: IsoDate | null;
  /** A family's share classes are neighbouring rows. This has each family's first row, and then the row count. */
  familyStarts: number[];
  syllables: Syllables;
}

export function summaryAt(catalogue: Catalogue, row: number): FundSummary {
  return recordOf(COLUMNS, (column) => catalogue[column][row]) as FundSummary;
}
