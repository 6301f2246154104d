import { chunksOf } from '@/core/chunks';
import { afterFlush, afterPull, isUnsent, lastWrite, MOST_TRADES_PER_FLUSH } from '@/core/ledger/merge';
import type { Cloud } from './cloud';
import type { Shelf } from './shelf';

async function flushOutbox(shelf: Shelf, cloud: Cloud, deviceNowMs: () => number): Promise<void> {
  const outbox = (await shelf.read()).trades.filter(isUnsent);
  if (outbox.length === 0) return;
  const nowMs = await cloud.serverNowMs();
  const clock = { nowMs, offsetMs: nowMs - deviceNowMs() };

  for (const sent of chunksOf(outbox, MOST_TRADES_PER_FLUSH)) {
    const { trades, revBefore, revAfter } = await cloud.flush(
      sent.map((mine) => ({ id: mine.trade.id, decide: (theirs) => lastWrite(mine, theirs, clock) })),
    );
    await shelf.update(
      sent.map((was, place) => ({
        id: was.trade.id,
        apply: (mine = was) => afterFlush(mine, was.editId, trades[place]),
      })),
    );
    // With no other device's writes in between, there is no need to pull our own back.
    if ((await shelf.read()).pulledRev === revBefore) await shelf.setPulledRev(revAfter);
  }
}

/** The trades are stored before the rev, so a pull that is cut off repeats a page and skips none. */
async function pullNews(shelf: Shelf, cloud: Cloud): Promise<void> {
  const { pulledRev } = await shelf.read();
  const { trades, lastRev, hasMore } = await cloud.pull(pulledRev ?? 0);
  await shelf.update(trades.map((theirs) => ({ id: theirs.trade.id, apply: (mine) => afterPull(mine, theirs) })));
  if (lastRev !== pulledRev) await shelf.setPulledRev(lastRev);
  if (hasMore) await pullNews(shelf, cloud);
}

/** Safe to cut off at any point, and to edit during. Two must not run at once on one shelf. */
export async function syncLedger(shelf: Shelf, cloud: Cloud, deviceNowMs: () => number): Promise<void> {
  try {
    await flushOutbox(shelf, cloud, deviceNowMs);
  } finally {
    // A banned user cannot flush, but may still read.
    await pullNews(shelf, cloud);
  }
}
