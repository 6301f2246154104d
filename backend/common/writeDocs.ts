import type { Firestore } from 'firebase-admin/firestore';
import pMap from 'p-map';
import { partPaths, type PartDoc, type PartedDoc } from '@/core/common/documents/parts';
import { sum } from '@/core/common/math/sum';
import { versionOf } from './hashes';

/** Null deletes the document. */
export type DocWrite = readonly [path: string, doc: object | null];

interface SizedWrite {
  write: DocWrite;
  bytes: number;
}

/** Firestore takes 1 MiB a document and 10 MiB a commit, and its emulator 4 MiB a commit. */
const MAX_DOC_BYTES = 800_000;
const MAX_COMMIT_BYTES = 3_000_000;
const MAX_COMMIT_WRITES = 400;
const PARALLEL_COMMITS = 8;

/** `encodeInto` stops at a whole character, so no part ends in half of one. */
function cutIntoParts(text: string): PartDoc[] {
  const [encoder, buffer] = [new TextEncoder(), new Uint8Array(MAX_DOC_BYTES)];
  const parts: PartDoc[] = [];
  for (let start = 0; start < text.length;) {
    const end = start + encoder.encodeInto(text.slice(start), buffer).read;
    parts.push({ text: text.slice(start, end) });
    start = end;
  }
  return parts;
}

function fitted([path, doc]: DocWrite): SizedWrite & { parts: SizedWrite[] } {
  const text = JSON.stringify(doc);
  const bytes = Buffer.byteLength(text);
  if (bytes <= MAX_DOC_BYTES) return { write: [path, doc], bytes, parts: [] };
  const parts = cutIntoParts(text);
  const parted: PartedDoc = { partsHash: versionOf(text), partCount: parts.length };
  return {
    ...fitted([path, parted]),
    parts: partPaths(path, parted).map((partPath, place) => ({
      write: [partPath, parts[place]],
      bytes: MAX_DOC_BYTES,
    })),
  };
}

function* commitsOf(groups: readonly SizedWrite[][]): Generator<DocWrite[]> {
  let commit = { writes: [] as DocWrite[], bytes: 0 };
  for (const group of groups) {
    const bytes = sum(group, (each) => each.bytes);
    if (commit.bytes + bytes > MAX_COMMIT_BYTES || commit.writes.length + group.length > MAX_COMMIT_WRITES) {
      yield commit.writes;
      commit = { writes: [], bytes: 0 };
    }
    commit.writes.push(...group.map(({ write }) => write));
    commit.bytes += bytes;
  }
  if (commit.writes.length > 0) yield commit.writes;
}

async function commitAll(db: Firestore, groups: readonly SizedWrite[][]): Promise<void> {
  const commit = async (writes: DocWrite[]): Promise<void> => {
    const batch = db.batch();
    for (const [path, doc] of writes) {
      if (doc) batch.set(db.doc(path), doc);
      else batch.delete(db.doc(path));
    }
    await batch.commit();
  };
  await pMap(commitsOf(groups), commit, { concurrency: PARALLEL_COMMITS });
}

/** Writes plain JSON documents of any size and number. Those of one group, at most three, change together. */
export async function writeGroups(db: Firestore, groups: readonly (readonly DocWrite[])[]): Promise<void> {
  const sized = groups.map((group) => group.map(fitted));
  // Parts go first, so that a document never names one that is missing.
  await commitAll(
    db,
    sized.flat().flatMap(({ parts }) => parts.map((part) => [part])),
  );
  await commitAll(db, sized);
}

export function writeDocs(db: Firestore, writes: readonly DocWrite[]): Promise<void> {
  return writeGroups(
    db,
    writes.map((write) => [write]),
  );
}
