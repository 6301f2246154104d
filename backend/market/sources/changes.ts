import { randomUUID } from 'node:crypto';
import type { Firestore } from 'firebase-admin/firestore';
import { readCollection, readDocs, serverPaths } from '../../common/documents';
import { versionOf } from '../../common/hashes';
import { writeDocs } from '../../common/writeDocs';
import type { FeedTable } from '../feed/tables';

/** Called before a table's rows are written, so that what is derived from them follows even a run that is cut off. */
export async function markTableChanged(db: Firestore, table: FeedTable): Promise<void> {
  await db.doc(serverPaths.tableRevision(table.name)).set({ revision: randomUUID() });
}

/** Null for a table that has not been imported. */
export async function revisionsOf(db: Firestore, tables: readonly FeedTable[]): Promise<(string | null)[]> {
  const docs = await readDocs<{ revision: string }>(
    db,
    tables.map(({ name }) => serverPaths.tableRevision(name)),
  );
  return docs.map((doc) => doc?.revision ?? null);
}

interface ChangedFundsDoc {
  codes: string;
}

/** Called before the funds' sources are written, so that only these funds need measuring again. */
export async function markFundsChanged(db: Firestore, codes: readonly string[]): Promise<void> {
  const doc: ChangedFundsDoc = { codes: codes.join() };
  if (codes.length > 0) await writeDocs(db, [[`${serverPaths.changedFunds}/${versionOf(doc.codes)}`, doc]]);
}

export async function readChangedFunds(db: Firestore): Promise<{ codes: Set<string>; clear: () => Promise<void> }> {
  const [codes, markPaths] = [new Set<string>(), [] as string[]];
  for await (const [id, doc] of readCollection<ChangedFundsDoc>(db, serverPaths.changedFunds)) {
    markPaths.push(`${serverPaths.changedFunds}/${id}`);
    for (const code of doc.codes.split(',')) codes.add(code);
  }
  return {
    codes,
    clear: () =>
      writeDocs(
        db,
        markPaths.map((path) => [path, null]),
      ),
  };
}
