import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { idsToRead, planFlush, roomOf } from '@/core/ledger/sync/flush';
import { liveItems } from '@/core/ledger/sync/merge';

/**
 * One user's ledger on a server. `checkWrite` stands for its rules, and may throw. Each device connects with an `onStep`
 * that runs on the way there and back.
 */
export function memoryRemoteStore(nowMs, collection = COLLECTIONS.trades, checkWrite = () => {}) {
  const docs = new Map();
  const counter = { rev: 0 };
  const trades = () => [...docs.values()].map((doc) => doc.trade);

  const flush = (request) => {
    const revBefore = counter.rev;
    const stored = idsToRead(request, counter).flatMap((id) => docs.get(id)?.trade ?? []);
    const { settled, writes, addedIds } = planFlush(collection, request, counter, stored);
    writes.forEach(checkWrite);
    counter.room = roomOf(collection, counter) - addedIds.length;
    for (const trade of writes) docs.set(trade.item.id, { trade, rev: ++counter.rev });
    return { settled, revBefore, revAfter: counter.rev };
  };
  const recount = () => (counter.room = collection.maxItems - liveItems(trades()).length);
  // Pages of two, so that small tests page too.
  const pull = (afterRev) => {
    const page = [...docs.values()]
      .filter((doc) => doc.rev > afterRev)
      .sort((a, b) => a.rev - b.rev)
      .slice(0, 2);
    return {
      versions: page.map((doc) => doc.trade),
      lastRev: page.at(-1)?.rev ?? afterRev,
      hasMore: page.length === 2,
    };
  };

  return {
    trades,
    connect(onStep = async () => {}) {
      const remote = (answer) => async (request) => {
        await onStep();
        const reply = answer(request);
        await onStep();
        return reply;
      };
      return { serverNowMs: remote(nowMs), flush: remote(flush), recount: remote(recount), pull: remote(pull) };
    },
  };
}
