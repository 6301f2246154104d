import type { Firestore } from 'firebase-admin/firestore';
import { groupBy } from '@/core/common/collections/groupBy';
import type { RowsDoc } from '@/core/common/documents/packedRows';
import { serverPaths } from './documents';
import { sha256 } from './hashes';

/** The hashes of what a job has read or written, by path, so that its next run can skip what has not changed. */
export interface HashStore {
  hashes: Map<string, string>;
  save(): Promise<void>;
}

/** Sixteen shards hold about 150,000 hashes. */
export async function openHashStore(db: Firestore, name: string): Promise<HashStore> {
  const shards = db.collection(serverPaths.checkpoint(name));
  const stored = new Map((await shards.get()).docs.map((doc) => [doc.id, (doc.data() as RowsDoc).packed]));
  const hashes = new Map([...stored.values()].flatMap((packed) => JSON.parse(packed) as [string, string][]));
  return {
    hashes,
    async save() {
      const byShard = groupBy([...hashes], ([path]) => sha256(path)[0]);
      const commit = db.batch();
      for (const shard of new Set([...stored.keys(), ...byShard.keys()])) {
        const packed = JSON.stringify(byShard.get(shard)?.sort() ?? []);
        if (packed !== stored.get(shard)) commit.set(shards.doc(shard), { packed });
        stored.set(shard, packed);
      }
      await commit.commit();
    },
  };
}
