import { chunksOf } from '@/core/common/collections/chunks';
import type { IsoDate } from '@/core/common/dates';
import type { RowsDoc } from '@/core/common/documents/packedRows';
import { fileIdOf, type ListedFiles } from '@/core/market/feed/upsert';
import { readDocs, serverPaths } from '../../common/documents';
import { versionOf } from '../../common/hashes';
import { openStoredMap } from '../../common/storedMap';
import { writeDocs, type DocWrite } from '../../common/writeDocs';
import { filesOf, type ManifestEntry } from '../feed/feed';
import type { ImportContext, Importer } from './importer';

interface FileState {
  /** Of its content and the columns read. Null while its rows are being written, since a run may be cut off there. */
  version: string | null;
  /** Among its table's files in the manifest. */
  place: number;
  /** Set when it had rows dated in the future, which a later day may accept. */
  validOn?: IsoDate;
}

export interface ImportedFile extends ManifestEntry, Pick<FileState, 'validOn'> {
  /** The hash of its rows in each source document that it reaches. */
  hashesByDoc: Map<string, string>;
}

/** Which of a table's files have been imported, and where their rows went. */
export interface Checkpoint {
  places: ListedFiles['places'];
  /** In the order to read them. */
  unread(): ManifestEntry[];
  /**
   * Has `write` bring up to date the source documents in which these files' rows differ from before, and those that
   * hold rows of files that have left the manifest.
   */
  apply(files: readonly ImportedFile[], write: (docIds: Set<string>) => Promise<void>): Promise<void>;
  markAllUnread(): Promise<void>;
}

/** Stands for the hash of a document that may still hold rows which the file no longer has. */
const NO_ROWS = '';

const FILES_AT_A_TIME = 50;

/** Of every two files that have changed order, the one that is now later. */
function movedPaths(listed: readonly ManifestEntry[], states: ReadonlyMap<string, FileState>): Set<string> {
  const moved = new Set<string>();
  let furthestPlace = -1;
  for (const { path } of listed) {
    const place = states.get(path)?.place ?? furthestPlace;
    if (place < furthestPlace) moved.add(path);
    else furthestPlace = place;
  }
  return moved;
}

export async function openCheckpoint(
  { set, table }: Pick<Importer, 'set' | 'table'>,
  { db, manifest, today }: ImportContext,
): Promise<Checkpoint> {
  const listed = filesOf(manifest, table.name);
  const placesByPath = new Map(listed.map(({ path }, place) => [path, place]));
  const states = await openStoredMap<FileState>(db, serverPaths.fileStates(table.name));
  const earlierHashes = await openStoredMap<string>(db, serverPaths.earlierFileHashes(set));
  const versionOfFile = ({ sha256 }: ManifestEntry): string => versionOf(sha256 + table.columns.join());
  const contentsPathOf = (path: string): string => serverPaths.fileContents(table.name, fileIdOf(path));
  const stateOf = (path: string, state: Omit<FileState, 'place'>): [string, FileState] => [
    path,
    { ...state, place: placesByPath.get(path) ?? -1 },
  ];
  const markUnread = (paths: string[]): Promise<void> =>
    states.update(paths.map((path) => stateOf(path, { version: null })));

  const moved = movedPaths(listed, states.entries);
  await states.update(
    [...states.entries].map(([path, state]) =>
      stateOf(path, moved.has(path) || !placesByPath.has(path) ? { version: null } : state),
    ),
  );

  /** Notes where the files' rows are about to go, and returns the documents to visit. */
  async function begin(files: readonly Pick<ImportedFile, 'path' | 'hashesByDoc'>[]): Promise<string[]> {
    const stored = await readDocs<RowsDoc>(
      db,
      files.map(({ path }) => contentsPathOf(path)),
    );
    const changes = files.map(({ path, hashesByDoc }, place) => {
      const before = new Map(JSON.parse(stored[place]?.packed ?? '[]') as [string, string][]);
      const wasWrittenWhole = !!states.entries.get(path)?.version;
      const docIds = [...new Set([...before.keys(), ...hashesByDoc.keys()])].filter(
        (id) => !wasWrittenWhole || before.get(id) !== (hashesByDoc.get(id) ?? NO_ROWS),
      );
      const contents = [...hashesByDoc, ...docIds.filter((id) => !hashesByDoc.has(id)).map((id) => [id, NO_ROWS])];
      return { docIds, write: [contentsPathOf(path), { packed: JSON.stringify(contents) }] satisfies DocWrite };
    });
    await markUnread(files.map(({ path }) => path));
    await writeDocs(
      db,
      changes.map(({ write }) => write),
    );
    return changes.flatMap(({ docIds }) => docIds);
  }

  return {
    places: new Map(listed.map(({ path }, place) => [fileIdOf(path), place])),
    unread() {
      const files = listed.filter((entry) => {
        const { version, validOn = today } = states.entries.get(entry.path) ?? {};
        return version !== versionOfFile(entry) || validOn !== today;
      });
      // The rows that 0.2.1 stored name no file, so any file overrides them. Reading its files again from the last to the
      // first keeps each correction in force meanwhile, and new days do not wait for the whole history.
      return files.some(({ path }) => earlierHashes.entries.has(path)) ? files.reverse() : files;
    },
    markAllUnread: () => markUnread([...states.entries.keys()]),

    async apply(files, write) {
      const gonePaths = [...states.entries.keys()].filter((path) => !placesByPath.has(path));
      const changed = [...files, ...gonePaths.map((path) => ({ path, hashesByDoc: new Map<string, string>() }))];
      if (changed.length === 0) return;

      const docIds = new Set<string>();
      for (const some of chunksOf(changed, FILES_AT_A_TIME)) for (const id of await begin(some)) docIds.add(id);
      await write(docIds);
      await writeDocs(
        db,
        gonePaths.map((path) => [contentsPathOf(path), null]),
      );
      await earlierHashes.update(files.map(({ path }) => [path, null]));
      await states.update([
        ...files.map((file) => stateOf(file.path, { version: versionOfFile(file), validOn: file.validOn })),
        ...gonePaths.map((path) => [path, null] as const),
      ]);
    },
  };
}
