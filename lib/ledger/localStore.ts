import { groupBy } from '@/core/common/collections/groupBy';
import { TRADE_SCHEMA } from '@/core/ledger/model/trade';
import type { SyncedItem, LocalVersion } from '@/core/ledger/sync/merge';
import {
  chunkOf,
  deviceOnlyRows,
  LEDGER_CHUNKS,
  packChunk,
  unpackChunk,
  type SyncedCollection,
} from '@/core/ledger/sync/stored';
import { newQueue } from '../common/taskQueue';
import type { KeyValue } from '../common/device/keyValue';

export interface StoredCollection<Item> {
  versions: LocalVersion<Item>[];
  /** The last rev pulled from the cloud. Null until a first sync has finished. */
  pulledRev: number | null;
}

export interface LocalUpdate<Item> {
  id: string;
  apply(before: LocalVersion<Item> | undefined): LocalVersion<Item> | undefined;
}

/** A collection on the device. Storage is the only copy that counts, so two browser tabs cannot undo each other. */
export interface LocalStore<Item> {
  read(): Promise<StoredCollection<Item>>;
  update(updates: readonly LocalUpdate<Item>[]): Promise<void>;
  setPulledRev(rev: number): Promise<void>;
  clear(): Promise<void>;
}

/** An older release dropped the fields that it did not know, so all that it pulled is pulled again. */
function pulledRevIn(text: string): number | null {
  const [rev, schema] = text.split('/');
  if (!/^\d+$/.test(rev)) return null;
  return Number(schema) === TRADE_SCHEMA ? Number(rev) : 0;
}

export function openLocalStore<Item extends SyncedItem>(
  storage: KeyValue,
  uid: string,
  collection: SyncedCollection<Item>,
): LocalStore<Item> {
  const [folder, chunkCount] = collection.name === 'trades' ? [uid, LEDGER_CHUNKS] : [`${uid}/${collection.name}`, 1];
  const chunks = Array.from({ length: chunkCount }, (_, chunk) => chunk);
  const enqueue = newQueue();
  const keyOf = (part: number | string): string => `ledger/v1/${folder}/${part}`;
  const revKey = keyOf('pulledRev');
  const backupKeyOf = (chunk: number): string => keyOf(`spare/${chunk}`);
  const damagedKeyOf = (chunk: number): string => keyOf(`damaged/${chunk}`);
  const decoded = new Map<number, { text: string | null; versions: LocalVersion<Item>[] }>();
  let whole: { parts: LocalVersion<Item>[][]; versions: LocalVersion<Item>[] } | undefined;

  /** A second copy of what only this device has. A full device goes without it, since an old copy would undo edits. */
  async function keepBackup(chunk: number, rows: readonly LocalVersion<Item>[]): Promise<void> {
    const [key, backedUp] = [backupKeyOf(chunk), deviceOnlyRows(rows)];
    if (backedUp.length > 0)
      await storage.set([[key, packChunk(collection, backedUp)]]).catch(() => storage.remove([key]));
    else await storage.remove([key]);
  }

  /** A damaged chunk is put aside, never overwritten, and the next sync pulls the whole collection again. */
  async function repair(chunk: number, text: string, salvaged: LocalVersion<Item>[]): Promise<LocalVersion<Item>[]> {
    const [backupText] = await storage.get([backupKeyOf(chunk)]);
    const backup = unpackChunk(collection, backupText ?? '');
    const rows = backup.isDamaged ? salvaged : backup.rows;
    await storage.set([[damagedKeyOf(chunk), text]]);
    await storage.remove([revKey]);
    await storage.set([[keyOf(chunk), packChunk(collection, rows)]]);
    return rows;
  }

  async function readChunk(chunk: number): Promise<LocalVersion<Item>[]> {
    const [text] = await storage.get([keyOf(chunk)]);
    const known = decoded.get(chunk);
    if (known?.text === text) return known.versions;
    const { rows, isDamaged } = unpackChunk(collection, text ?? '[]');
    if (isDamaged) return repair(chunk, text ?? '', rows);
    decoded.set(chunk, { text, versions: rows });
    return rows;
  }

  async function read(): Promise<StoredCollection<Item>> {
    const parts = await Promise.all(chunks.map(readChunk));
    // The same array for the same trades spares the screens a replay.
    if (!whole?.parts.every((part, chunk) => part === parts[chunk])) whole = { parts, versions: parts.flat() };
    const [rev] = await storage.get([revKey]);
    return { versions: whole.versions, pulledRev: pulledRevIn(rev ?? '') };
  }

  function isNeeded({ item, deleted, unsent, lost }: LocalVersion<Item>): boolean {
    return !deleted || unsent !== null || lost !== null || !collection.leavesNoTrace?.(item);
  }

  async function updatedChunk([chunk, updates]: [number, LocalUpdate<Item>[]]): Promise<
    [number, LocalVersion<Item>[]]
  > {
    const byId = new Map((await readChunk(chunk)).map((each) => [each.item.id, each]));
    for (const update of updates) {
      const after = update.apply(byId.get(update.id));
      if (after) byId.set(update.id, after);
    }
    return [chunk, [...byId.values()].filter(isNeeded)];
  }

  async function update(updates: readonly LocalUpdate<Item>[]): Promise<void> {
    if (updates.length === 0) return;
    const updated = await Promise.all([...groupBy(updates, ({ id }) => chunkOf(id) % chunkCount)].map(updatedChunk));
    const packed = updated.map(([chunk, rows]) => [keyOf(chunk), packChunk(collection, rows)] as const);
    // On a full device, the backups are removed to make room.
    await storage.set(packed).catch(() => storage.remove(chunks.map(backupKeyOf)).then(() => storage.set(packed)));
    // Unchanged items stay the same objects, so that their funds are not replayed.
    updated.forEach(([chunk, rows], place) => decoded.set(chunk, { text: packed[place][1], versions: rows }));
    for (const [chunk, rows] of updated) await keepBackup(chunk, rows);
  }

  return {
    read: () => enqueue(read),
    update: (updates) => enqueue(() => update(updates)),
    setPulledRev: (rev) => enqueue(() => storage.set([[revKey, `${rev}/${TRADE_SCHEMA}`]])),
    clear: () =>
      enqueue(() => storage.remove([revKey, ...[keyOf, backupKeyOf, damagedKeyOf].flatMap((key) => chunks.map(key))])),
  };
}
