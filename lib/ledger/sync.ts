import { editGroupsOf, nextFlushOf } from '@/core/ledger/sync/flush';
import {
  afterDenial,
  afterFlush,
  afterPull,
  isDenied,
  isUnsynced,
  MAX_PER_FLUSH,
  type SyncedItem,
  type UnsentVersion,
} from '@/core/ledger/sync/merge';
import { errorKindOf } from '../common/errors';
import type { LocalStore, LocalUpdate } from './localStore';
import type { FlushResult, RemoteStore } from './remoteStore';

export interface SyncProgress {
  sentCount: number;
  totalCount: number;
}

export interface SyncHost {
  nowMs(): number;
  /** Called after each flush. */
  onProgress?(progress: SyncProgress): Promise<unknown>;
}

export interface SyncOutcome {
  /** The collection is at its limit, so some new items stay in the device's outbox. */
  isFull: boolean;
}

/** A server that denies everything must not cost a request for each edit of a long outbox. The next sync goes on. */
const MAX_DENIED_PER_SYNC = 10;

function nullIfDenied(error: unknown): null {
  if (errorKindOf(error) !== 'denied') throw error;
  return null;
}

async function storeFlushed<Item extends SyncedItem>(
  localStore: LocalStore<Item>,
  edits: readonly UnsentVersion<Item>[],
  { settled, revBefore, revAfter }: FlushResult<Item>,
): Promise<void> {
  await localStore.update(
    edits.flatMap((sent): LocalUpdate<Item>[] => {
      const theirs = settled.get(sent.item.id);
      return theirs ? [{ id: sent.item.id, apply: (mine = sent) => afterFlush(mine, sent.editId, theirs) }] : [];
    }),
  );
  // With no other device's writes in between, there is no need to pull our own back.
  if (((await localStore.read()).pulledRev ?? 0) === revBefore) await localStore.setPulledRev(revAfter);
}

async function flushOutbox<Item extends SyncedItem>(
  localStore: LocalStore<Item>,
  remoteStore: RemoteStore<Item>,
  host: SyncHost,
): Promise<SyncOutcome> {
  const { versions, pulledRev } = await localStore.read();
  const outbox = versions.filter(isUnsynced);
  if (outbox.length === 0) return { isFull: false };
  const nowMs = await remoteStore.serverNowMs();
  const clock = { nowMs, offsetMs: nowMs - host.nowMs() };

  // What was denied before goes last, and alone.
  const waiting = editGroupsOf(outbox).sort((a, b) => Number(a.some(isDenied)) - Number(b.some(isDenied)));
  let knownRev: number | null = pulledRev ?? 0;
  let maxEdits = MAX_PER_FLUSH;
  let [sentCount, deniedCount, isFull] = [0, 0, false];
  while (waiting.length > 0 && deniedCount < MAX_DENIED_PER_SYNC) {
    const groups = nextFlushOf(waiting, waiting[0].some(isDenied) ? 1 : maxEdits);
    const edits = groups.flat();
    const result: FlushResult<Item> | null = await remoteStore.flush({ edits, clock, knownRev }).catch(nullIfDenied);
    if (!result && (groups.length > 1 || knownRev !== null)) {
      // This user could write a moment ago. Either one edit is at fault, or Firestore has not cached the rules'
      // look-ups, of which it allows 20 a commit. So try half as many edits, and read every item first.
      maxEdits = Math.ceil(edits.length / 2);
      knownRev = null;
      continue;
    }
    waiting.splice(0, groups.length);
    if (!result) {
      await localStore.update(
        edits.map((sent) => ({ id: sent.item.id, apply: (mine = sent) => afterDenial(mine, sent.editId) })),
      );
      deniedCount += 1;
      maxEdits = MAX_PER_FLUSH;
      continue;
    }
    await storeFlushed(localStore, edits, result);
    if (knownRev === result.revBefore) knownRev = result.revAfter;
    sentCount += result.settled.size;
    isFull ||= result.settled.size < edits.length;
    await host.onProgress?.({ sentCount, totalCount: outbox.length });
  }
  return { isFull };
}

/** The items are stored before the rev, so a pull that is cut off repeats a page and skips none. */
async function pullChanges<Item extends SyncedItem>(
  localStore: LocalStore<Item>,
  remoteStore: RemoteStore<Item>,
): Promise<void> {
  const { pulledRev } = await localStore.read();
  const { versions, lastRev, hasMore } = await remoteStore.pull(pulledRev ?? 0);
  await localStore.update(versions.map((theirs) => ({ id: theirs.item.id, apply: (mine) => afterPull(mine, theirs) })));
  if (lastRev !== pulledRev) await localStore.setPulledRev(lastRev);
  if (hasMore) await pullChanges(localStore, remoteStore);
}

/** Safe to cut off at any point, and to edit during. Two must not run at once on one local store. */
export async function syncCollection<Item extends SyncedItem>(
  localStore: LocalStore<Item>,
  remoteStore: RemoteStore<Item>,
  host: SyncHost,
): Promise<SyncOutcome> {
  // Catching up first spares a long outbox from reading its items. If that fails, the edits must still be sent.
  if ((await localStore.read()).versions.filter(isUnsynced).length > MAX_PER_FLUSH)
    await pullChanges(localStore, remoteStore).catch(() => undefined);
  try {
    const outcome = await flushOutbox(localStore, remoteStore, host);
    const hasRoomAfterAll = outcome.isFull && (await remoteStore.recount()) > 0;
    return hasRoomAfterAll ? await flushOutbox(localStore, remoteStore, host) : outcome;
  } finally {
    // A banned user cannot flush, but may still read.
    await pullChanges(localStore, remoteStore);
  }
}
