import { COLLECTIONS } from '@/core/ledger/sync/collections';
import { afterEdit, liveItems } from '@/core/ledger/sync/merge';
import { openLocalStore } from '@/lib/ledger/localStore';
import { syncCollection } from '@/lib/ledger/sync';
import { memoryStorage } from './memoryStorage';

let editCount = 0;

/** A phone's ledger, on the app's own storage and sync code. */
export function deviceOn(
  cloud,
  { nowMs = Date.now, storage = memoryStorage(), uid = 'user', collection = COLLECTIONS.trades } = {},
) {
  let localStore = openLocalStore(storage, uid, collection);
  const stored = async () => (await localStore.read()).versions.toSorted((a, b) => a.item.id.localeCompare(b.item.id));
  const store = (trades, deleted) =>
    localStore.update(
      trades.map((trade) => ({
        id: trade.id,
        apply: (before) => afterEdit(before, { item: trade, deleted }, `edit-${++editCount}`, nowMs()),
      })),
    );
  return {
    stored,
    trades: async () => liveItems(await stored()),
    notices: async () => (await stored()).flatMap((each) => each.lost ?? []),
    save: (...trades) => store(trades, false),
    remove: (trade) => store([trade], true),
    sync: () => syncCollection(localStore, cloud, { nowMs }),
    restart: () => (localStore = openLocalStore(storage, uid, collection)),
  };
}
