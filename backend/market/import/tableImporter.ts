import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { chunksOf } from '@/core/common/collections/chunks';
import { groupBy } from '@/core/common/collections/groupBy';
import type { IsoDate } from '@/core/common/dates';
import type { RowsDoc } from '@/core/common/documents/packedRows';
import type { DataSet } from '@/core/market/status';
import { readDocs, serverPaths } from '../../common/documents';
import { sha256 } from '../../common/hashes';
import { writeGroups, type DocWrite } from '../../common/writeDocs';
import type { FeedTable } from '../feed/tables';
import {
  currentRows,
  ownerOf,
  packTableRows,
  readTableRows,
  unpackTableRows,
  upsertedRows,
  type TableRow,
} from '../sources/tableRows';
import type { Batch, Importer } from './importer';

interface TableStorage<Row> {
  /** The id of the document that keeps an owner's rows. It must never change, or stored rows would not be found. */
  shardOf: (owner: string) => string;
  /** For a table whose public documents each come from one shard, and are written together with it. */
  publish?: (shard: string, rows: Row[]) => DocWrite;
  isExpired?: (row: Partial<Row>, today: IsoDate) => boolean;
  /** What a shard starts with, for a table that earlier releases kept only in its public document. */
  earlierRows?: (db: Firestore) => Promise<TableRow[]>;
}

export function inShards(count: number): TableStorage<unknown> {
  return { shardOf: (owner) => String(parseInt(sha256(owner).slice(0, 8), 16) % count) };
}

export const ONE_SHARD_PER_OWNER = inShards(2 ** 32);

const SHARDS_PER_GROUP = 16;
const PARALLEL_GROUPS = 4;

/** Keeps a table's rows in shards, for the derivations to work from. */
export function tableImporter<Row>(
  set: DataSet,
  table: FeedTable<Row>,
  { shardOf, publish, isExpired, earlierRows }: TableStorage<NoInfer<Row>>,
): Importer<TableRow[]> {
  const pathOf = (shard: string): string => `${serverPaths.source(table.name)}/${shard}`;

  async function writesFor(
    db: Firestore,
    shard: string,
    before: RowsDoc | undefined,
    batch: Batch<TableRow[]>,
  ): Promise<DocWrite[]> {
    const stored = before ? unpackTableRows(table, before.packed) : ((await earlierRows?.(db)) ?? []);
    const { rows, needsOlderReports } = upsertedRows(
      table,
      stored,
      batch.rowsByDoc.get(shard)?.flat() ?? [],
      batch.files,
    );
    if (needsOlderReports) await batch.rereadTable();
    const packed = packTableRows(table, rows);
    if (packed === before?.packed || (!before && rows.length === 0)) return [];
    return [[pathOf(shard), { packed }], ...(publish ? [publish(shard, currentRows(table, rows))] : [])];
  }

  return {
    set,
    table,
    read(file, today) {
      const { rows, badRows } = readTableRows(file, table, today);
      const kept = rows.filter(({ cells }) => !isExpired?.(cells as Partial<Row>, today));
      const ownersByShard = groupBy([...groupBy(kept, (row) => ownerOf(table, row))], ([owner]) => shardOf(owner));
      return {
        rowsByDoc: new Map([...ownersByShard].map(([shard, owners]) => [shard, owners.flatMap(([, own]) => own)])),
        badRows,
      };
    },
    pack: (rows) => packTableRows(table, rows),
    async write(batch, { db }) {
      const writeShards = async (shards: string[]): Promise<void> => {
        const stored = await readDocs<RowsDoc>(db, shards.map(pathOf));
        await writeGroups(
          db,
          await Promise.all(shards.map((shard, place) => writesFor(db, shard, stored[place], batch))),
        );
      };
      await pMap(chunksOf([...batch.rowsByDoc.keys()], SHARDS_PER_GROUP), writeShards, {
        concurrency: PARALLEL_GROUPS,
      });
    },
  };
}
