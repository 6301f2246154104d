import { keysOf } from '../../common/collections/records';

export const MAX_PER_FLUSH = 200;

/** Enough for each of a person's devices to learn that it lost, however long it stayed offline. */
const MAX_OVERWRITTEN_IDS = 10;

/** A trade, an account or a plan. */
export interface SyncedItem {
  id: string;
  /** Milliseconds. */
  createdAt: number;
  /** The two trades that share one are always written together. */
  switchId?: string;
}

/** An item as one edit left it. A delete keeps the item as a tombstone. */
export interface Version<Item> {
  item: Item;
  deleted: boolean;
}

export interface RemoteVersion<Item> extends Version<Item> {
  editId: string;
  /** On the server's clock. */
  editedAtMs: number;
  /** Edits that were replaced by a device that had not seen them. */
  overwritten: string[];
}

/** An edit that waits in the outbox. */
export interface PendingEdit {
  /** On the device's clock, which may be wrong. */
  editedAtMs: number;
  /** The edits that this one knowingly replaces. More than one when an earlier flush may or may not have landed. */
  replaces: string[];
  /** The device has seen no other version of this item, here or in the cloud. */
  isNew?: true;
  /** The rules denied it. It stays in the outbox, behind the other edits. */
  isDenied?: true;
}

export interface LocalVersion<Item> extends Version<Item> {
  editId: string;
  madeHere: boolean;
  unsent: PendingEdit | null;
  /** This device's version that another device's later edit overwrote, until the user has dealt with the notice. */
  lost: Version<Item> | null;
}

export type UnsentVersion<Item> = LocalVersion<Item> & { unsent: PendingEdit };

/** A reading of the server's clock, taken just before a flush. */
export interface ServerClock {
  nowMs: number;
  /** Server time minus device time. */
  offsetMs: number;
}

export function afterEdit<Item>(
  before: LocalVersion<Item> | undefined,
  { item, deleted }: Version<Item>,
  editId: string,
  nowMs: number,
): LocalVersion<Item> {
  const unsent: PendingEdit = before
    ? { editedAtMs: nowMs, replaces: [...(before.unsent?.replaces ?? []), before.editId] }
    : { editedAtMs: nowMs, replaces: [], isNew: true };
  return { item, deleted, editId, madeHere: true, unsent, lost: null };
}

/** What the cloud should hold once it has met a device's edit: its own version, unchanged, if the edit loses. */
export function lastWrite<Item>(
  mine: UnsentVersion<Item>,
  theirs: RemoteVersion<Item> | undefined,
  clock: ServerClock,
): RemoteVersion<Item> {
  const { item, deleted, editId, unsent } = mine;
  const editedAtMs = Math.min(unsent.editedAtMs + clock.offsetMs, clock.nowMs);
  if (!theirs) return { item, deleted, editId, editedAtMs, overwritten: [] };
  // A flush that landed but was never acknowledged comes again.
  if (theirs.editId === editId || theirs.overwritten.includes(editId)) return theirs;
  // The device already had the server's version when the user edited, so the edit is later, whatever the clocks say.
  if (unsent.replaces.includes(theirs.editId)) {
    return {
      item,
      deleted,
      editId,
      editedAtMs: Math.max(editedAtMs, theirs.editedAtMs),
      overwritten: theirs.overwritten,
    };
  }
  if (editedAtMs <= theirs.editedAtMs) return theirs;
  const overwritten = [...theirs.overwritten, theirs.editId].slice(-MAX_OVERWRITTEN_IDS);
  return { item, deleted, editId, editedAtMs, overwritten };
}

/** Two devices that import one file, or name one account, differ only in these, and neither has lost anything. */
const ENTRY_TIMES = ['createdAt', 'importedAt'];

export function isSameVersion<Item extends SyncedItem>(a: Version<Item>, b: Version<Item>): boolean {
  if (a.deleted || b.deleted) return a.deleted === b.deleted;
  const fields = keysOf<keyof Item & string>({ ...a.item, ...b.item });
  return fields.every((field) => ENTRY_TIMES.includes(field) || a.item[field] === b.item[field]);
}

function adopted<Item extends SyncedItem>(
  mine: LocalVersion<Item> | undefined,
  theirs: RemoteVersion<Item>,
  mineLost: boolean,
): LocalVersion<Item> {
  const { item, deleted, editId } = theirs;
  const lost = mine && mineLost ? { item: mine.item, deleted: mine.deleted } : (mine?.lost ?? null);
  return {
    item,
    deleted,
    editId,
    madeHere: false,
    unsent: null,
    lost: lost && !isSameVersion(lost, theirs) ? lost : null,
  };
}

/** The device's item once a flush of the edit `sentEditId` has left `theirs` in the cloud. */
export function afterFlush<Item extends SyncedItem>(
  mine: LocalVersion<Item>,
  sentEditId: string,
  theirs: RemoteVersion<Item>,
): LocalVersion<Item> {
  // The user edited it again while the flush was under way, so the next flush decides.
  if (mine.editId !== sentEditId) return mine;
  return theirs.editId === sentEditId ? { ...mine, unsent: null } : adopted(mine, theirs, true);
}

export function afterDenial<Item>(mine: LocalVersion<Item>, sentEditId: string): LocalVersion<Item> {
  return mine.unsent && mine.editId === sentEditId ? { ...mine, unsent: { ...mine.unsent, isDenied: true } } : mine;
}

export function afterPull<Item extends SyncedItem>(
  mine: LocalVersion<Item> | undefined,
  theirs: RemoteVersion<Item>,
): LocalVersion<Item> {
  // The next flush decides between the two, and must read the cloud's version for that.
  if (mine?.unsent) return { ...mine, unsent: { ...mine.unsent, isNew: undefined } };
  // The same edit can come with fields that an older release dropped when it stored it.
  if (mine?.editId === theirs.editId) return isSameVersion(mine, theirs) ? mine : { ...mine, item: theirs.item };
  return adopted(mine, theirs, mine !== undefined && mine.madeHere && theirs.overwritten.includes(mine.editId));
}

export function isUnsynced<Item>(mine: LocalVersion<Item>): mine is UnsentVersion<Item> {
  return mine.unsent !== null;
}

export function isDenied({ unsent }: LocalVersion<unknown>): boolean {
  return unsent?.isDenied === true;
}

export function liveItems<Item>(versions: readonly Version<Item>[]): Item[] {
  return versions.filter((version) => !version.deleted).map((version) => version.item);
}

export function withChanges<Item extends SyncedItem>(
  items: readonly Item[],
  changes: readonly Version<Item>[],
): Item[] {
  const changed = new Set(changes.map(({ item }) => item.id));
  return items.filter(({ id }) => !changed.has(id)).concat(liveItems(changes));
}

export function savedVersion<Item>(item: Item): Version<Item> {
  return { item, deleted: false };
}

export function deletedVersion<Item>(item: Item): Version<Item> {
  return { item, deleted: true };
}
