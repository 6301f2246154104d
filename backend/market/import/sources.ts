import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { groupBy } from '@/core/common/collections/groupBy';
import { packRows, unpackRows, type RowsDoc } from '@/core/common/documents/packedRows';
import { latestReports } from '@/core/funds/stocks/stocks';
import { readDoc, serverPaths } from '../../common/documents';
import type { FeedTable } from '../feed/tables';
import { sha256 } from '../../common/hashes';

/** A table's rows as they now stand, wherever they are kept. */
export type Sources = <Row>(table: FeedTable<Row>) => Promise<Row[]>;

const PARALLEL_SHARDS = 20;

function cellOf(row: unknown, column: string): string {
  return String((row as Record<string, unknown>)[column]);
}

/** The last row given for each key, in the order of the keys, without the reports that are too old to keep. */
export function upserted<Row>({ key, reportsKept }: FeedTable<Row>, rows: readonly Row[]): Row[] {
  const byKey = new Map(rows.map((row) => [key.map((column) => cellOf(row, column)).join('\t'), row]));
  const ordered = [...byKey].sort(([a], [b]) => (a < b ? -1 : 1)).map(([, row]) => row);
  if (reportsKept === undefined) return ordered;
  const byOwner = groupBy(ordered as (Row & { reportDate: string })[], (row) => cellOf(row, key[0]));
  return [...byOwner.values()].flatMap((own) => latestReports(own, reportsKept));
}

export async function storeRows(db: Firestore, table: FeedTable, rows: readonly object[]): Promise<void> {
  const owners = [...groupBy(rows, (row) => cellOf(row, table.key[0]))];
  const shards = groupBy(owners, ([owner]) => parseInt(sha256(owner).slice(0, 8), 16) % table.shardCount);
  await pMap(
    shards,
    async ([shard, own]) => {
      const path = `${serverPaths.source(table.name)}/${shard}`;
      const before = await readDoc<RowsDoc>(db, path);
      const packed = packRows(
        upserted(table, [...(before ? unpackRows<object>(before.packed) : []), ...own.flatMap(([, each]) => each)]),
      );
      if (packed !== before?.packed) await db.doc(path).set({ packed });
    },
    { concurrency: PARALLEL_SHARDS },
  );
}

export function storedSources(db: Firestore): Sources {
  return async <Row>(table: FeedTable<Row>) => {
    const { docs } = await db.collection(serverPaths.source(table.name)).get();
    return docs.flatMap((doc) => unpackRows<Row>((doc.data() as RowsDoc).packed));
  };
}
