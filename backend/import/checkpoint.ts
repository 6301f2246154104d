import type { Firestore } from 'firebase-admin/firestore';
import { groupBy } from '@/core/groupBy';
import { serverPaths } from '../documents';
import type { ManifestEntry } from '../feed/feed';
import { sha256 } from '../hashes';

export interface Checkpoint {
  unread: ManifestEntry[];
  markRead(entries: readonly ManifestEntry[]): Promise<void>;
}

type Hashes = Record<string, string>;

/** Sixteen shards hold the hashes of about 150,000 files. */
function shardOf({ path }: ManifestEntry): string {
  return sha256(path)[0];
}

/** Which of the listed files have been imported at their present hash, and under the present setting. */
export async function openCheckpoint(
  db: Firestore,
  name: string,
  listed: readonly ManifestEntry[],
  setting = '',
): Promise<Checkpoint> {
  const shards = db.collection(serverPaths.checkpoint(name));
  const { docs } = await shards.get();
  const hashes = new Map(docs.flatMap((doc) => Object.entries(JSON.parse(doc.get('packed') as string) as Hashes)));
  const stampOf = (entry: ManifestEntry): string => entry.sha256 + setting;
  const isRead = (entry: ManifestEntry): boolean => hashes.get(entry.path) === stampOf(entry);
  const listedByShard = groupBy(listed, shardOf);

  return {
    unread: listed.filter((entry) => !isRead(entry)),
    async markRead(entries) {
      for (const entry of entries) hashes.set(entry.path, stampOf(entry));
      const batch = db.batch();
      for (const shard of new Set(entries.map(shardOf))) {
        const read = (listedByShard.get(shard) ?? []).filter(isRead).map((entry) => [entry.path, stampOf(entry)]);
        batch.set(shards.doc(shard), { packed: JSON.stringify(Object.fromEntries(read)) });
      }
      await batch.commit();
    },
  };
}
