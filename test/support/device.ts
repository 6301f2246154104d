import { edited, liveTrades } from '@/core/ledger/merge';
import { openShelf } from '@/lib/ledger/shelf';
import { syncLedger } from '@/lib/ledger/sync';
import { memoryStorage } from './memoryStorage';

let editCount = 0;

/** A phone's ledger, on the app's own storage and sync code. */
export function deviceOn(cloud, { nowMs = Date.now, storage = memoryStorage(), uid = 'user' } = {}) {
  let shelf = openShelf(storage, uid);
  const stored = async () => (await shelf.read()).trades.toSorted((a, b) => a.trade.id.localeCompare(b.trade.id));
  const store = (trades, deleted) =>
    shelf.update(
      trades.map((trade) => ({
        id: trade.id,
        apply: (before) => edited(before, { trade, deleted }, `edit-${++editCount}`, nowMs()),
      })),
    );
  return {
    stored,
    trades: async () => liveTrades(await stored()),
    notices: async () => (await stored()).flatMap((each) => each.lost ?? []),
    save: (...trades) => store(trades, false),
    remove: (trade) => store([trade], true),
    sync: () => syncLedger(shelf, cloud, nowMs),
    restart: () => (shelf = openShelf(storage, uid)),
  };
}
