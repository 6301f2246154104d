import { afterFlush, afterPull, flushesOf, isUnsynced, lastWrite, type SyncedItem } from '@/core/ledger/sync/merge';
import type { RemoteStore } from './remoteStore';
import type { LocalStore } from './localStore';

export interface SyncHost {
  nowMs(): number;
  /** Called after each flush, so that a long outbox can be seen to shrink. */
  onFlushed?(): Promise<unknown>;
}

async function flushOutbox<Item extends SyncedItem>(
  localStore: LocalStore<Item>,
  cloud: RemoteStore<Item>,
  host: SyncHost,
): Promise<void> {
  const outbox = (await localStore.read()).versions.filter(isUnsynced);
  if (outbox.length === 0) return;
  const nowMs = await cloud.serverNowMs();
  const clock = { nowMs, offsetMs: nowMs - host.nowMs() };

  for (const sent of flushesOf(outbox)) {
    const { versions, revBefore, revAfter } = await cloud.flush(
      sent.map((mine) => ({ id: mine.item.id, decide: (theirs) => lastWrite(mine, theirs, clock) })),
    );
    await localStore.update(
      sent.map((was, place) => ({
        id: was.item.id,
        apply: (mine = was) => afterFlush(mine, was.editId, versions[place]),
      })),
    );
    // With no other device's writes in between, there is no need to pull our own back.
    if ((await localStore.read()).pulledRev === revBefore) await localStore.setPulledRev(revAfter);
    await host.onFlushed?.();
  }
}

/** The items are stored before the rev, so a pull that is cut off repeats a page and skips none. */
async function pullChanges<Item extends SyncedItem>(
  localStore: LocalStore<Item>,
  cloud: RemoteStore<Item>,
): Promise<void> {
  const { pulledRev } = await localStore.read();
  const { versions, lastRev, hasMore } = await cloud.pull(pulledRev ?? 0);
  await localStore.update(versions.map((theirs) => ({ id: theirs.item.id, apply: (mine) => afterPull(mine, theirs) })));
  if (lastRev !== pulledRev) await localStore.setPulledRev(lastRev);
  if (hasMore) await pullChanges(localStore, cloud);
}

/** Safe to cut off at any point, and to edit during. Two must not run at once on one localStore. */
export async function syncCollection<Item extends SyncedItem>(
  localStore: LocalStore<Item>,
  cloud: RemoteStore<Item>,
  host: SyncHost,
): Promise<void> {
  try {
    await flushOutbox(localStore, cloud, host);
  } finally {
    // A banned user cannot flush, but may still read.
    await pullChanges(localStore, cloud);
  }
}
