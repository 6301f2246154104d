import { fingerprintOf } from '../../common/documents/fingerprint';
import type { SyncedItem, RemoteVersion, LocalVersion, Version } from './merge';

export type CollectionName = 'trades' | 'accounts' | 'plans';

/** One of the collections that make up a ledger, with how a version of its items is packed on the device. */
export interface SyncedCollection<Item> {
  name: CollectionName;
  /** How many items the cloud takes, not counting deleted ones. The rules have the same numbers. */
  maxItems: number;
  /** An item that every ledger has, and that therefore takes no room. */
  uncountedId?: string;
  pack(version: Version<Item>): unknown;
  unpack(packed: unknown): Version<Item>;
  /** True when a device has no use for the item's tombstone once the cloud has it. */
  leavesNoTrace?(item: Item): boolean;
  /** For the fields that an older document may lack. */
  defaults?: Partial<Item>;
}

export const collectionPaths = {
  items: (uid: string, collection: CollectionName): string => `users/${uid}/${collection}`,
  counters: (uid: string): string => `users/${uid}/counters`,
  counter: (uid: string, collection: CollectionName): string => `users/${uid}/counters/${collection}`,
};

interface EditFields<Instant> {
  userId: string;
  createdAt: Instant;
  deleted: boolean;
  editId: string;
  editedAt: Instant;
  overwritten: string[];
  /** Its place in the order of the user's writes to its collection, which pulls page by. */
  rev: number;
}

/** `users/{userId}/{collection}/{id}`. `Instant` is the SDK's Timestamp. */
export type ItemDoc<Item, Instant> = Omit<Item, 'createdAt'> & EditFields<Instant>;

export function toItemDoc<Item extends SyncedItem, Instant>(
  { item, deleted, editId, editedAtMs, overwritten }: RemoteVersion<Item>,
  place: { userId: string; rev: number },
  instant: (atMs: number) => Instant,
): ItemDoc<Item, Instant> {
  // Firestore refuses an undefined field.
  const fields = Object.fromEntries(Object.entries(item).filter(([, value]) => value !== undefined)) as Item;
  const times = { createdAt: instant(item.createdAt), editedAt: instant(editedAtMs) };
  return { ...fields, ...place, ...times, deleted, editId, overwritten };
}

export function fromItemDoc<Item>(
  collection: SyncedCollection<Item>,
  doc: EditFields<{ toMillis(): number }>,
): RemoteVersion<Item> {
  const { userId, rev, createdAt, editedAt, deleted, editId, overwritten, ...fields } = doc;
  const item = { ...collection.defaults, ...fields, createdAt: Math.round(createdAt.toMillis()) } as Item;
  return { item, deleted, editId, editedAtMs: Math.round(editedAt.toMillis()), overwritten };
}

export type Flag = 0 | 1;

type DeviceTuple = [
  version: unknown,
  editId: string,
  madeHere: Flag,
  unsent: [editedAtMs: number, replaces: string[], isNew?: Flag, isDenied?: Flag] | null,
  lost: unknown,
];

export function flag(value: boolean | undefined): Flag {
  return value ? 1 : 0;
}

/** A row carries its own outbox entry and notice, so that one write stores an edit whole or not at all. */
export function packChunk<Item>(collection: SyncedCollection<Item>, rows: readonly LocalVersion<Item>[]): string {
  const tuples = rows.map((row): DeviceTuple => {
    const { editId, madeHere, unsent, lost } = row;
    return [
      collection.pack(row),
      editId,
      flag(madeHere),
      unsent && [unsent.editedAtMs, unsent.replaces, flag(unsent.isNew), flag(unsent.isDenied)],
      lost && collection.pack(lost),
    ];
  });
  const json = JSON.stringify(tuples);
  return `${fingerprintOf(json).checksum}${json}`;
}

function rowsIn<Item>(collection: SyncedCollection<Item>, json: string): LocalVersion<Item>[] {
  return (JSON.parse(json) as DeviceTuple[]).map(([version, editId, madeHere, unsent, lost]) => {
    const { item, deleted } = collection.unpack(version);
    return {
      item,
      deleted,
      editId,
      madeHere: madeHere === 1,
      unsent: unsent && {
        editedAtMs: unsent[0],
        replaces: unsent[1],
        isNew: unsent[2] === 1 || undefined,
        isDenied: unsent[3] === 1 || undefined,
      },
      lost: lost === null ? null : collection.unpack(lost),
    };
  });
}

/** The rows that hold something which the cloud cannot give back. */
export function deviceOnlyRows<Item>(rows: readonly LocalVersion<Item>[]): LocalVersion<Item>[] {
  return rows.filter((row) => row.unsent ?? row.lost);
}

export interface Chunk<Item> {
  /** Of a damaged chunk, only the irreplaceable ones. */
  rows: LocalVersion<Item>[];
  isDamaged: boolean;
}

/** The first two stored formats have no checksum before their rows. */
export function unpackChunk<Item>(collection: SyncedCollection<Item>, text: string): Chunk<Item> {
  const [checksum] = /^-?\d+/.exec(text) ?? [''];
  const json = text.slice(checksum.length);
  const isDamaged = checksum !== '' && Number(checksum) !== fingerprintOf(json).checksum;
  try {
    const rows = rowsIn(collection, json);
    return { rows: isDamaged ? deviceOnlyRows(rows) : rows, isDamaged };
  } catch {
    return { rows: [], isDamaged: true };
  }
}

export const LEDGER_CHUNKS = 16;

/** A trade stays in one chunk for life, so an edit rewrites a sixteenth of the ledger. */
export function chunkOf(id: string): number {
  let total = 0;
  for (let place = 0; place < id.length; place++) total += id.charCodeAt(place);
  return total % LEDGER_CHUNKS;
}
