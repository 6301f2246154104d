import { groupBy } from '@/core/groupBy';
import type { DeviceTrade } from '@/core/ledger/merge';
import { chunkOf, LEDGER_CHUNKS, packChunk, unpackChunk } from '@/core/ledger/storedTrades';
import { newQueue } from '../inTurn';
import type { KeyValue } from '../keyValue';

export interface StoredLedger {
  trades: DeviceTrade[];
  /** The last rev pulled from the cloud. Null until a first sync has finished. */
  pulledRev: number | null;
}

export interface TradeUpdate {
  id: string;
  apply(before: DeviceTrade | undefined): DeviceTrade | undefined;
}

/** One user's ledger on the device. Storage is the only copy that counts, so two browser tabs cannot undo each other. */
export interface Shelf {
  read(): Promise<StoredLedger>;
  update(updates: readonly TradeUpdate[]): Promise<void>;
  setPulledRev(rev: number): Promise<void>;
}

const CHUNKS = Array.from({ length: LEDGER_CHUNKS }, (_, chunk) => chunk);

export function openShelf(storage: KeyValue, uid: string): Shelf {
  const inTurn = newQueue();
  const keyOf = (part: number | string): string => `ledger/v1/${uid}/${part}`;
  const revKey = keyOf('pulledRev');
  const decoded = new Map<number, { text: string | null; trades: DeviceTrade[] }>();
  let whole: { parts: DeviceTrade[][]; trades: DeviceTrade[] } | undefined;

  /** A damaged chunk is put aside, never overwritten, and the next sync pulls the whole ledger again. */
  async function readChunk(chunk: number): Promise<DeviceTrade[]> {
    const [text] = await storage.get([keyOf(chunk)]);
    const known = decoded.get(chunk);
    if (known?.text === text) return known.trades;
    try {
      const trades = text === null ? [] : unpackChunk(text);
      decoded.set(chunk, { text, trades });
      return trades;
    } catch {
      await storage.set([[keyOf(`damaged/${chunk}`), text ?? '']]);
      await storage.remove([revKey, keyOf(chunk)]);
      return [];
    }
  }

  async function read(): Promise<StoredLedger> {
    const parts = await Promise.all(CHUNKS.map(readChunk));
    // The same array for the same trades spares the screens a replay.
    if (!whole?.parts.every((part, chunk) => part === parts[chunk])) whole = { parts, trades: parts.flat() };
    const [rev] = await storage.get([revKey]);
    return { trades: whole.trades, pulledRev: /^\d+$/.test(rev ?? '') ? Number(rev) : null };
  }

  async function updatedRow([chunk, updates]: [number, TradeUpdate[]]): Promise<[string, string]> {
    const byId = new Map((await readChunk(chunk)).map((each) => [each.trade.id, each]));
    for (const update of updates) {
      const after = update.apply(byId.get(update.id));
      if (after) byId.set(update.id, after);
    }
    return [keyOf(chunk), packChunk([...byId.values()])];
  }

  async function update(updates: readonly TradeUpdate[]): Promise<void> {
    const rows = await Promise.all([...groupBy(updates, ({ id }) => chunkOf(id))].map(updatedRow));
    if (rows.length > 0) await storage.set(rows);
  }

  return {
    read: () => inTurn(read),
    update: (updates) => inTurn(() => update(updates)),
    setPulledRev: (rev) => inTurn(() => storage.set([[revKey, String(rev)]])),
  };
}
