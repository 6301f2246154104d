import { groupBy } from '../../common/collections/groupBy';
import type { Call } from '../../common/documents/call';
import {
  isDenied,
  lastWrite,
  type RemoteVersion,
  type ServerClock,
  type SyncedItem,
  type UnsentVersion,
  type Version,
} from './merge';
import type { CollectionName, SyncedCollection } from './stored';

/** `users/{uid}/counters/{collection}`. Every flush writes it, so a flush need guard nothing else against other devices. */
export interface Counter {
  /** The last rev that was given to an item. */
  rev: number;
  /** How many more items may be added. A flush only lowers it, and the server's recount raises it. */
  room?: number;
  /** The items that the last flush added, which the rules check each write against. */
  addedIds?: string[];
  /** The rev at the server's last recount. */
  countedRev?: number;
}

export const NEW_COUNTER: Counter = { rev: 0 };

/** Counts a collection's items, gives back the room that deleted ones took, and replies with the room. */
export const RECOUNT_LEDGER: Call<{ collection: CollectionName }, number> = { name: 'ledger-recount' };

/** A counter that is new, or that 0.2.1 stored, has no `room`. Its rev is at least its number of items. */
export function roomOf({ maxItems }: Pick<SyncedCollection<never>, 'maxItems'>, { rev, room }: Counter): number {
  return room ?? Math.max(0, maxItems - rev);
}

export interface FlushRequest<Item> {
  edits: readonly UnsentVersion<Item>[];
  clock: ServerClock;
  /** The rev up to which the device knows all that the cloud holds, or null to assume nothing. */
  knownRev: number | null;
}

export interface FlushPlan<Item> {
  /** What the cloud then holds, by id. An edit for which there is no room is left out. */
  settled: Map<string, RemoteVersion<Item>>;
  writes: RemoteVersion<Item>[];
  addedIds: string[];
}

/** Edits that must be written together: the two legs of a switch, or one edit alone. */
export function editGroupsOf<Edit extends Version<SyncedItem>>(edits: readonly Edit[]): Edit[][] {
  return [...groupBy(edits, ({ item }) => item.switchId ?? item.id).values()];
}

/** The first groups that together have at most `maxEdits`, and always at least one. */
export function nextFlushOf<Edit>(groups: readonly Edit[][], maxEdits: number): Edit[][] {
  let editCount = 0;
  const firstOver = groups.findIndex((group) => (editCount += group.length) > maxEdits);
  return groups.slice(0, firstOver === -1 ? undefined : Math.max(1, firstOver));
}

/** While the cloud holds nothing that the device has not seen, it cannot hold an item that is new to the device. */
export function idsToRead({ edits, knownRev }: FlushRequest<SyncedItem>, counter: Counter): string[] {
  return edits.filter(({ unsent }) => !unsent.isNew || knownRev !== counter.rev).map(({ item }) => item.id);
}

/** A tombstone keeps its item's fields, so deleting an item that the rules deny is denied too. */
function isDeniedDeletion(edit: UnsentVersion<unknown>): boolean {
  return edit.deleted && isDenied(edit);
}

/** Decides each edit against the cloud's version of its item, and adds no more items than there is room for. */
export function planFlush<Item extends SyncedItem>(
  collection: SyncedCollection<Item>,
  { edits, clock }: FlushRequest<Item>,
  counter: Counter,
  stored: readonly RemoteVersion<Item>[],
): FlushPlan<Item> {
  const storedById = new Map(stored.map((version) => [version.item.id, version]));
  const isAdded = ({ item: { id }, deleted }: Version<Item>): boolean =>
    !deleted && storedById.get(id)?.deleted !== false && id !== collection.uncountedId;
  const plan: FlushPlan<Item> = { settled: new Map(), writes: [], addedIds: [] };

  for (const group of editGroupsOf(edits)) {
    const winners = group.map((mine) => lastWrite(mine, storedById.get(mine.item.id), clock));
    const addedIds = winners.filter(isAdded).map(({ item }) => item.id);
    if (plan.addedIds.length + addedIds.length > roomOf(collection, counter)) continue;
    plan.addedIds.push(...addedIds);
    winners.forEach((winner, place) => {
      const theirs = storedById.get(winner.item.id);
      plan.settled.set(winner.item.id, winner);
      if (winner === theirs) return;
      // A denied deletion takes the cloud's fields instead. If the cloud never had the item, there is nothing to delete.
      const item = isDeniedDeletion(group[place]) ? theirs?.item : winner.item;
      if (item) plan.writes.push({ ...winner, item });
    });
  }
  return plan;
}
