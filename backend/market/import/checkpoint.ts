import type { Firestore } from 'firebase-admin/firestore';
import type { ManifestEntry } from '../feed/feed';
import { openHashStore } from '../../common/hashStore';

export interface Checkpoint {
  unread: ManifestEntry[];
  markRead(entries: readonly ManifestEntry[]): Promise<void>;
}

/** Which of the listed files have been imported at their present hash, and under the present setting. */
export async function openCheckpoint(
  db: Firestore,
  name: string,
  listed: readonly ManifestEntry[],
  settingOf: (entry: ManifestEntry) => string,
): Promise<Checkpoint> {
  const book = await openHashStore(db, name);
  const listedPaths = new Set(listed.map((entry) => entry.path));
  for (const path of book.hashes.keys()) if (!listedPaths.has(path)) book.hashes.delete(path);
  return {
    unread: listed.filter((entry) => book.hashes.get(entry.path) !== entry.sha256 + settingOf(entry)),
    markRead(entries) {
      for (const entry of entries) book.hashes.set(entry.path, entry.sha256 + settingOf(entry));
      return book.save();
    },
  };
}
