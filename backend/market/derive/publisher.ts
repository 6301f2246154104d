import type { Firestore } from 'firebase-admin/firestore';
import { groupBy } from '@/core/common/collections/groupBy';
import { packRows } from '@/core/common/documents/packedRows';
import { serverPaths } from '../../common/documents';
import { versionOf } from '../../common/hashes';
import { openStoredMap } from '../../common/storedMap';
import { writeDocs } from '../../common/writeDocs';

export type PublicDoc = [path: string, doc: object];

/** Packs each row into the document at its path. */
export function rowsDocs<Row extends object>(rows: readonly Row[], pathOf: (row: Row) => string): PublicDoc[] {
  return [...groupBy(rows, pathOf)].map(([path, own]) => [path, { packed: packRows(own) }]);
}

/** The paths, or the beginnings of paths, that one call answers for. Any other document there is deleted. */
type Scope = readonly string[];

/** Writes a derivation's documents, but only those that differ from what it wrote before. */
export interface Publisher {
  publish(docs: readonly PublicDoc[], scope?: Scope): Promise<void>;
  /** For documents that are costly to work out: `write` is given only the paths whose versions have changed. */
  publishVersions(
    versions: ReadonlyMap<string, string>,
    scope: Scope,
    write: (paths: Set<string>) => Promise<void>,
  ): Promise<void>;
}

const EVERYTHING: Scope = [''];
const BEING_WRITTEN = '';

export async function openPublisher(db: Firestore, name: string): Promise<Publisher> {
  const published = await openStoredMap<string>(db, serverPaths.publishedHashes(name));

  const publishVersions: Publisher['publishVersions'] = async (versions, scope, write) => {
    const changed = [...versions].filter(([path, version]) => version !== published.entries.get(path));
    const gone = [...published.entries.keys()]
      .filter((path) => !versions.has(path) && scope.some((start) => path.startsWith(start)))
      .map((path) => [path, null] as const);
    const all = [...changed, ...gone];
    // Were the old hashes to stay, a run that is cut off and a feed that then goes back would leave wrong documents.
    await published.update(all.map(([path]) => [path, BEING_WRITTEN]));
    await write(new Set(changed.map(([path]) => path)));
    await writeDocs(db, gone);
    await published.update(all);
  };

  return {
    publishVersions,
    publish(docs, scope = EVERYTHING) {
      const versions = new Map(docs.map(([path, doc]) => [path, versionOf(JSON.stringify(doc))]));
      return publishVersions(versions, scope, (changed) =>
        writeDocs(
          db,
          docs.filter(([path]) => changed.has(path)),
        ),
      );
    },
  };
}
