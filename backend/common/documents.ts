import type { DocumentSnapshot, Firestore } from 'firebase-admin/firestore';
import { joinParts, type PartDoc } from '@/core/common/documents/parts';

/** Documents that no client reads or writes, but for moderators reading the reports. */
export const serverPaths = {
  lease: (job: string): string => `jobs/${job}`,
  tableRevision: (table: string): string => `jobs/revision-${table}`,
  lastInputs: (work: string): string => `jobs/inputs-${work}`,
  fileStates: (table: string): string => `importedFiles/${table}/shards`,
  fileContents: (table: string, fileId: string): string => `importedFiles/${table}/fileContents/${fileId}`,
  /** Releases up to 0.2.1 kept these for each data set. A file's hash is removed once it has been read again. */
  earlierFileHashes: (set: string): string => `importCheckpoints/${set}/shards`,
  publishedHashes: (name: string): string => `importCheckpoints/${name}/shards`,
  source: (table: string): string => `tableSources/${table}/shards`,
  fundSources: 'fundSources',
  fundSource: (code: string): string => `fundSources/${code}`,
  changedFunds: 'measuredFunds/changed/shards',
  measuredFunds: 'measuredFunds/all/shards',
  reports: 'importReports',
} as const;

function dataOf<Doc>(db: Firestore, snapshot: DocumentSnapshot): Promise<Doc> {
  return joinParts(snapshot.ref.path, snapshot.data() as Doc, (path) => readDoc<PartDoc>(db, path));
}

export async function readDocs<Doc>(db: Firestore, paths: readonly string[]): Promise<(Doc | undefined)[]> {
  if (paths.length === 0) return [];
  const snapshots = await db.getAll(...paths.map((path) => db.doc(path)));
  return Promise.all(snapshots.map((snapshot) => dataOf<Doc | undefined>(db, snapshot)));
}

export async function readDoc<Doc>(db: Firestore, path: string): Promise<Doc | undefined> {
  return (await readDocs<Doc>(db, [path]))[0];
}

/** One at a time, since a whole collection may not fit in memory. */
export async function* readCollection<Doc>(db: Firestore, path: string): AsyncGenerator<[id: string, doc: Doc]> {
  const snapshots: AsyncIterable<unknown> = db.collection(path).stream();
  for await (const snapshot of snapshots as AsyncIterable<DocumentSnapshot>)
    yield [snapshot.id, await dataOf<Doc>(db, snapshot)];
}
