import type { Firestore } from 'firebase-admin/firestore';
import { version as release } from '../package.json';
import { readDoc, serverPaths } from './documents';
import { versionOf } from './hashes';

/** Does the work, unless this release has already finished it for these inputs. Returns whether it did. */
export async function runIfChanged(
  db: Firestore,
  name: string,
  inputs: unknown,
  work: () => Promise<void>,
): Promise<boolean> {
  const [path, version] = [serverPaths.lastInputs(name), versionOf(JSON.stringify([release, inputs]))];
  const last = await readDoc<{ version: string }>(db, path);
  if (last?.version === version) return false;
  // Work that is cut off must be done again, even if its inputs then go back to what they were.
  if (last) await db.doc(path).delete();
  await work();
  await db.doc(path).set({ version });
  return true;
}
