import { groupBy } from '../../common/collections/groupBy';
import { keysOf, lazyRecordOf, recordOf } from '../../common/collections/records';
import type { IsoDate } from '../../common/dates';
import type { ColumnCodec } from '../../common/documents/packedColumns';
import { shortHash } from '../../common/documents/shortHash';
import { NO_SYLLABLES, unpackSyllables, type SyllablesDoc } from '../search/syllables';
import {
  COLUMNS,
  FIGURE_COLUMNS,
  PROFILE_COLUMNS,
  type Catalogue,
  type CatalogueFund,
  type Column,
  type ColumnCodecs,
  type Columns,
} from './catalogue';
import { familyStartsOf } from './families';
import { unpackVersion1Shard, type Version1ShardDoc } from './version1';

export const CATALOGUE_SHARDS = 8;

/** `catalogue/{shard}` has its funds' profiles, and `catalogue/figures-{shard}` their figures in the same order. */
interface ShardDoc {
  count: number;
  /** The same in both documents when they hold the same funds. */
  codesHash: string;
  columns: string;
}

type FiguresDoc = ShardDoc & { marketDate: IsoDate };

/** The catalogue is these in order: each shard's profiles, each shard's figures, and the syllables. */
export type CatalogueDoc = ShardDoc | FiguresDoc | SyllablesDoc | Version1ShardDoc;

/** A shard's size goes up in steps, so that the shards' bounds seldom move as the market grows. */
const FAMILIES_PER_STEP = 250;

const NOT_LAUNCHED = '9999';

const CODECS: Record<Column, ColumnCodec<unknown>> = { ...PROFILE_COLUMNS, ...FIGURE_COLUMNS };

/** The oldest family first, so that a new fund changes only the last shard. */
function familiesByAge<Each extends CatalogueFund>(funds: readonly Each[]): Each[][] {
  const byCode = [...funds].sort((a, b) => Number(a.code) - Number(b.code));
  return [...groupBy(byCode, (fund) => fund.family ?? fund.code).values()]
    .map((classes) => ({ classes, inception: classes.map((fund) => fund.inception ?? NOT_LAUNCHED).sort()[0] }))
    .sort((a, b) => Number(a.inception > b.inception) - Number(a.inception < b.inception))
    .map(({ classes }) => classes);
}

function packShard(funds: readonly CatalogueFund[], codecs: ColumnCodecs): ShardDoc {
  const columns = recordOf(keysOf(codecs), (column) => codecs[column]?.pack(funds.map((fund) => fund[column] ?? null)));
  return {
    count: funds.length,
    codesHash: shortHash(funds.map(({ code }) => code).join()),
    columns: JSON.stringify(columns),
  };
}

/** `listed` adds what else the catalogue says of a fund. It is applied a shard at a time, to save memory. */
export function packCatalogue<Each extends CatalogueFund>(
  funds: readonly Each[],
  marketDate: IsoDate,
  syllables: SyllablesDoc,
  listed: (fund: Each) => CatalogueFund = (fund) => fund,
): CatalogueDoc[] {
  const families = familiesByAge(funds);
  const size = Math.ceil(families.length / CATALOGUE_SHARDS / FAMILIES_PER_STEP) * FAMILIES_PER_STEP;
  const shards = Array.from({ length: CATALOGUE_SHARDS }, (_, shard) => {
    const own = families.slice(shard * size, (shard + 1) * size).flatMap((classes) => classes.map(listed));
    return { profiles: packShard(own, PROFILE_COLUMNS), figures: { ...packShard(own, FIGURE_COLUMNS), marketDate } };
  });
  return [...shards.map(({ profiles }) => profiles), ...shards.map(({ figures }) => figures), syllables];
}

/** Gives one column of a shard. */
type ColumnReader = (column: Column) => unknown[];

function openShard(profiles: ShardDoc | Version1ShardDoc | null, figures: FiguresDoc | null): ColumnReader {
  if (!profiles) return () => [];
  if ('packed' in profiles) {
    const columns = unpackVersion1Shard(profiles);
    return (column) => columns[column] ?? columns.code?.map(() => null) ?? [];
  }
  if (profiles.codesHash !== figures?.codesHash) throw new Error('The catalogue was read while it was being written.');

  const { count } = profiles;
  const packed = { ...JSON.parse(profiles.columns), ...JSON.parse(figures.columns) } as Record<string, unknown>;
  return (column) =>
    column in packed ? CODECS[column].unpack(packed[column], count) : new Array<null>(count).fill(null);
}

/** A column is unpacked when it is first used, since most screens need only a few. */
export function unpackCatalogue(docs: readonly (CatalogueDoc | null)[]): Catalogue {
  const profiles = docs.slice(0, CATALOGUE_SHARDS) as (ShardDoc | Version1ShardDoc | null)[];
  const figures = docs.slice(CATALOGUE_SHARDS, 2 * CATALOGUE_SHARDS) as (FiguresDoc | null)[];
  const syllables = docs[2 * CATALOGUE_SHARDS] as SyllablesDoc | null | undefined;

  const readers = profiles.map((doc, shard) => openShard(doc, figures[shard]));
  const columns = lazyRecordOf(COLUMNS, (column) =>
    ([] as unknown[]).concat(...readers.map((read) => read(column))),
  ) as Columns;
  return Object.assign(columns, {
    marketDate: docs.flatMap((doc) => (doc && 'marketDate' in doc ? doc.marketDate : [])).at(0) ?? null,
    familyStarts: familyStartsOf(columns),
    syllables: syllables ? unpackSyllables(syllables) : NO_SYLLABLES,
  });
}
