import type { Firestore } from 'firebase-admin/firestore';

/** Documents that no client reads or writes, but for moderators reading the reports. */
export const serverPaths = {
  lease: (job: string): string => `jobs/${job}`,
  checkpoint: (name: string): string => `importCheckpoints/${name}/shards`,
  staleMark: (set: string): string => `jobs/stale-${set}`,
  source: (table: string): string => `tableSources/${table}/shards`,
  fundSources: 'fundSources',
  fundSource: (code: string): string => `fundSources/${code}`,
  reports: 'importReports',
} as const;

export async function readDocs<Doc>(db: Firestore, paths: readonly string[]): Promise<(Doc | undefined)[]> {
  if (paths.length === 0) return [];
  const snapshots = await db.getAll(...paths.map((path) => db.doc(path)));
  return snapshots.map((snapshot) => snapshot.data() as Doc | undefined);
}

export async function readDoc<Doc>(db: Firestore, path: string): Promise<Doc | undefined> {
  return (await readDocs<Doc>(db, [path]))[0];
}
