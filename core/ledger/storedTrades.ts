import type { CloudTrade, DeviceTrade, TradeVersion } from './merge';
import type { LedgerTrade, TradeType } from './trade';

/** `users/{userId}/trades/{id}`. `Instant` is the SDK's Timestamp. */
export interface TradeDoc<Instant> extends Omit<LedgerTrade, 'createdAt'> {
  userId: string;
  createdAt: Instant;
  deleted: boolean;
  editId: string;
  editedAt: Instant;
  overwritten: string[];
  /** Its place in the order of the user's writes, which pulls page by. */
  rev: number;
}

export function toTradeDoc<Instant>(
  { trade, deleted, editId, editedAtMs, overwritten }: CloudTrade,
  place: { userId: string; rev: number },
  instant: (atMs: number) => Instant,
): TradeDoc<Instant> {
  const times = { createdAt: instant(trade.createdAt), editedAt: instant(editedAtMs) };
  return { ...trade, ...place, ...times, deleted, editId, overwritten };
}

export function fromTradeDoc(doc: TradeDoc<{ toMillis(): number }>): CloudTrade {
  const { id, fundCode, type, date, afterCutoff, amount, units, nav, fee, deleted, editId, overwritten } = doc;
  const createdAt = Math.round(doc.createdAt.toMillis());
  const trade = { id, fundCode, type, date, afterCutoff, amount, units, nav, fee, createdAt };
  return { trade, deleted, editId, editedAtMs: Math.round(doc.editedAt.toMillis()), overwritten };
}

type Flag = 0 | 1;

type VersionTuple = [
  id: string,
  fundCode: string,
  type: TradeType,
  date: string,
  afterCutoff: Flag,
  amount: number | null,
  units: number | null,
  nav: number | null,
  fee: number,
  createdAt: number,
  deleted: Flag,
];

type DeviceTuple = [
  version: VersionTuple,
  editId: string,
  madeHere: Flag,
  unsent: [editedAtMs: number, replaces: string[]] | null,
  lost: VersionTuple | null,
];

function flag(value: boolean): Flag {
  return value ? 1 : 0;
}

function toVersionTuple({ trade, deleted }: TradeVersion): VersionTuple {
  const { id, fundCode, type, date, afterCutoff, amount, units, nav, fee, createdAt } = trade;
  return [id, fundCode, type, date, flag(afterCutoff), amount, units, nav, fee, createdAt, flag(deleted)];
}

function fromVersionTuple(tuple: VersionTuple): TradeVersion {
  const [id, fundCode, type, date, afterCutoff, amount, units, nav, fee, createdAt, deleted] = tuple;
  const trade = { id, fundCode, type, date, afterCutoff: afterCutoff === 1, amount, units, nav, fee, createdAt };
  return { trade, deleted: deleted === 1 };
}

/** A row carries its own outbox entry and notice, so that one write stores an edit whole or not at all. */
export function packChunk(trades: readonly DeviceTrade[]): string {
  const tuples = trades.map((each): DeviceTuple => {
    const { editId, madeHere, unsent, lost } = each;
    return [
      toVersionTuple(each),
      editId,
      flag(madeHere),
      unsent && [unsent.editedAtMs, unsent.replaces],
      lost && toVersionTuple(lost),
    ];
  });
  return JSON.stringify(tuples);
}

export function unpackChunk(text: string): DeviceTrade[] {
  return (JSON.parse(text) as DeviceTuple[]).map(([version, editId, madeHere, unsent, lost]) => {
    const { trade, deleted } = fromVersionTuple(version);
    return {
      trade,
      deleted,
      editId,
      madeHere: madeHere === 1,
      unsent: unsent && { editedAtMs: unsent[0], replaces: unsent[1] },
      lost: lost && fromVersionTuple(lost),
    };
  });
}

export const LEDGER_CHUNKS = 16;

/** A trade stays in one chunk for life, so an edit rewrites a sixteenth of the ledger. */
export function chunkOf(tradeId: string): number {
  return [...tradeId].reduce((total, letter) => total + letter.charCodeAt(0), 0) % LEDGER_CHUNKS;
}
