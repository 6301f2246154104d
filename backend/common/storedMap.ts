import type { Firestore } from 'firebase-admin/firestore';
import { chunksOf } from '@/core/common/collections/chunks';
import { groupBy } from '@/core/common/collections/groupBy';
import type { RowsDoc } from '@/core/common/documents/packedRows';
import { readCollection } from './documents';
import { sha256 } from './hashes';
import { writeDocs, type DocWrite } from './writeDocs';

/** What a job remembers between runs about many files, documents or funds, in a few documents. */
export interface StoredMap<Value> {
  entries: ReadonlyMap<string, Value>;
  /** Null removes the key. An update that is cut off may have stored only some of its changes. */
  update(changes: readonly (readonly [key: string, value: Value | null])[]): Promise<void>;
}

/** The text of a whole market's measures is over 100 MB, so it is not all made at once. */
const SHARDS_AT_A_TIME = 16;

/** A key's shard is named by the first hexadecimal digits of its hash: 16 shards for one digit, and 256 for two. */
export async function openStoredMap<Value>(
  db: Firestore,
  collection: string,
  shardDigits = 1,
): Promise<StoredMap<Value>> {
  const entries = new Map<string, Value>();
  const keysByShard = new Map<string, string[]>();
  for await (const [shard, { packed }] of readCollection<RowsDoc>(db, collection)) {
    const stored = JSON.parse(packed) as [string, Value][];
    for (const [key, value] of stored) entries.set(key, value);
    keysByShard.set(
      shard,
      stored.map(([key]) => key),
    );
  }

  function writeOf(shard: string, changedKeys: string[]): DocWrite {
    const keys = [...new Set([...(keysByShard.get(shard) ?? []), ...changedKeys])]
      .filter((key) => entries.has(key))
      .sort();
    keysByShard.set(shard, keys);
    const packed = JSON.stringify(keys.map((key) => [key, entries.get(key)]));
    return [`${collection}/${shard}`, keys.length === 0 ? null : { packed }];
  }

  return {
    entries,
    async update(changes) {
      const changed = changes.filter(
        ([key, value]) => JSON.stringify(value) !== JSON.stringify(entries.get(key) ?? null),
      );
      for (const [key, value] of changed) {
        if (value === null) entries.delete(key);
        else entries.set(key, value);
      }
      const byShard = groupBy(
        changed.map(([key]) => key),
        (key) => sha256(key).slice(0, shardDigits),
      );
      for (const shards of chunksOf([...byShard], SHARDS_AT_A_TIME)) {
        const writes = shards.map(([shard, keys]) => writeOf(shard, keys));
        await writeDocs(db, writes);
      }
    },
  };
}
