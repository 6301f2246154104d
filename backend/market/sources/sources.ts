import type { Firestore } from 'firebase-admin/firestore';
import type { RowsDoc } from '@/core/common/documents/packedRows';
import { readCollection, serverPaths } from '../../common/documents';
import type { FeedTable } from '../feed/tables';
import { currentRows, mergedRows, unpackTableRows, type TableRow } from './tableRows';

/** The feed's tables as they now stand, wherever their rows are kept. */
export interface Sources {
  /** `narrow` sees a shard at a time, with all of an owner's rows, and so spares holding a large table whole. */
  rows<Row>(table: FeedTable<Row>, narrow?: (rows: Row[]) => Row[]): Promise<Row[]>;
  withdrawnKeys(table: FeedTable): Promise<string[]>;
}

export function sourcesOf(shardsOf: (table: FeedTable) => AsyncIterable<TableRow[]>): Sources {
  async function collect<Item>(table: FeedTable, itemsOf: (shard: TableRow[]) => Item[]): Promise<Item[]> {
    const items: Item[][] = [];
    for await (const shard of shardsOf(table)) items.push(itemsOf(shard));
    return items.flat();
  }
  return {
    rows: (table, narrow = (rows) => rows) => collect(table, (shard) => narrow(currentRows(table, shard))),
    withdrawnKeys: (table) =>
      collect(table, (shard) => mergedRows(table, shard).flatMap(({ key, cells }) => (cells.withdrawn ? key : []))),
  };
}

export function storedSources(db: Firestore): Sources {
  return sourcesOf(async function* (table) {
    for await (const [, { packed }] of readCollection<RowsDoc>(db, serverPaths.source(table.name)))
      yield unpackTableRows(table, packed);
  });
}
