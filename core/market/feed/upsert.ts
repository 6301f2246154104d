import { shortHash } from '../../common/documents/shortHash';

/** Stands for a file's path in stored rows. */
export type FileId = string;

export function fileIdOf(path: string): FileId {
  return shortHash(path).slice(-10);
}

/** A row as one file gave it. The rows of one key are kept side by side, so that any one file can change or go. */
export interface FileRow {
  /** Null once it has left the feed. It then stays, beneath whatever the feed says of its key later. */
  file: FileId | null;
}

/** One table's files, as an import finds them. */
export interface ListedFiles {
  /** Their order in the manifest. */
  places: ReadonlyMap<FileId, number>;
  /** Those that have just been read, whose new rows replace their old ones. */
  justRead: ReadonlySet<FileId>;
}

export interface UpsertRules<Row> {
  compareKeys: (a: Row, b: Row) => number;
  merge: (earlier: Row, later: Row) => Row;
  /** For quotes and estimates, which a file's next version must not take back in time. */
  keepsReplacedRows?: boolean;
}

/** Where the rows with this one's key end, from a place among rows that are in the order of their keys. */
function endOfKey<Row>(rows: readonly Row[], start: number, row: Row, { compareKeys }: UpsertRules<Row>): number {
  let end = start;
  while (end < rows.length && compareKeys(rows[end], row) === 0) end++;
  return end;
}

export function isInUnchangedFile({ file }: FileRow, { places, justRead }: ListedFiles): boolean {
  return file !== null && places.has(file) && !justRead.has(file);
}

export function placeOf({ file }: FileRow, { places }: ListedFiles): number {
  return places.get(file ?? '') ?? -1;
}

/** A row that has left the feed stays, unless it would override one that the feed still lists. */
function upsertedKey<Row extends FileRow>(
  stored: Row[],
  incoming: Row[],
  files: ListedFiles,
  rules: UpsertRules<Row>,
): Row[] {
  const firstListed = stored.findIndex(
    (row) => isInUnchangedFile(row, files) || incoming.some(({ file }) => file === row.file),
  );
  const staying = firstListed < 0 || rules.keepsReplacedRows ? stored : stored.slice(0, firstListed);
  const listed = stored
    .filter((row) => isInUnchangedFile(row, files))
    .concat(incoming)
    .sort((a, b) => placeOf(a, files) - placeOf(b, files));
  return staying.length === 0 ? listed : [{ ...staying.reduce(rules.merge), file: null }, ...listed];
}

/** The stored rows together with those of the files just read: by key, and within a key in the manifest's order. */
export function upserted<Row extends FileRow>(
  stored: readonly Row[],
  delivered: readonly Row[],
  files: ListedFiles,
  rules: UpsertRules<Row>,
): Row[] {
  const incoming = delivered.slice().sort(rules.compareKeys);
  const rows: Row[] = [];
  let [nextStored, nextIncoming] = [0, 0];
  while (nextStored < stored.length || nextIncoming < incoming.length) {
    const isStored =
      nextIncoming === incoming.length ||
      (nextStored < stored.length && rules.compareKeys(stored[nextStored], incoming[nextIncoming]) <= 0);
    const first = isStored ? stored[nextStored] : incoming[nextIncoming];
    const storedEnd = endOfKey(stored, nextStored, first, rules);
    const incomingEnd = endOfKey(incoming, nextIncoming, first, rules);

    // Nearly all of a market's millions of rows are alone on their key, and stay as they are.
    const isAlone = storedEnd - nextStored + incomingEnd - nextIncoming === 1;
    if (isAlone && (!isStored || first.file === null || isInUnchangedFile(first, files))) rows.push(first);
    else {
      const own = upsertedKey(
        stored.slice(nextStored, storedEnd),
        incoming.slice(nextIncoming, incomingEnd),
        files,
        rules,
      );
      for (const row of own) rows.push(row);
    }
    nextStored = storedEnd;
    nextIncoming = incomingEnd;
  }
  return rows;
}

/** What upserted rows come to: one row for each key. */
export function mergedByKey<Row>(rows: readonly Row[], { compareKeys, merge }: UpsertRules<Row>): Row[] {
  const merged: Row[] = [];
  for (const row of rows) {
    const last = merged.length - 1;
    if (last >= 0 && compareKeys(merged[last], row) === 0) merged[last] = merge(merged[last], row);
    else merged.push(row);
  }
  return merged;
}
