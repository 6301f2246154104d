import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { chunksOf } from '@/core/common/collections/chunks';
import { openHashStore } from '../../common/hashStore';
import { versionOf } from '../../common/hashes';
import type { Derived } from './derivation';

/** The largest documents are under half a megabyte, and a commit holds 10 MiB. */
const DOCS_PER_COMMIT = 20;
const PARALLEL_COMMITS = 20;

/** Writes the documents that differ from the last run's, and deletes those that it no longer has. */
export async function publish(db: Firestore, name: string, docs: Derived['docs']): Promise<void> {
  const book = await openHashStore(db, name);
  const hashes = new Map(docs.map(([path, doc]) => [path, versionOf(JSON.stringify(doc))]));
  const changed = docs.filter(([path]) => hashes.get(path) !== book.hashes.get(path));
  const gone = [...book.hashes.keys()].filter((path) => !hashes.has(path)).map((path) => [path, null] as const);

  const commitAll = (group: (readonly [string, object | null])[]): Promise<unknown> =>
    group
      .reduce((commit, [path, doc]) => (doc ? commit.set(db.doc(path), doc) : commit.delete(db.doc(path))), db.batch())
      .commit();
  await pMap(chunksOf([...changed, ...gone], DOCS_PER_COMMIT), commitAll, { concurrency: PARALLEL_COMMITS });

  book.hashes.clear();
  hashes.forEach((hash, path) => book.hashes.set(path, hash));
  await book.save();
}
