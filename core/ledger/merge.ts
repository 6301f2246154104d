import type { LedgerTrade } from './trade';

export const MOST_TRADES_PER_FLUSH = 200;

/** Enough for each of a person's devices to learn that it lost, however long it stayed offline. */
const MOST_OVERWRITTEN_IDS = 10;

/** A trade as one edit left it. A delete keeps the trade as a tombstone. */
export interface TradeVersion {
  trade: LedgerTrade;
  deleted: boolean;
}

/** A trade in the cloud. */
export interface CloudTrade extends TradeVersion {
  editId: string;
  /** On the server's clock. */
  editedAtMs: number;
  /** Edits that were replaced by a device that had not seen them. */
  overwritten: string[];
}

/** An edit that waits in the outbox. */
export interface Unsent {
  /** On the device's clock, which may be wrong. */
  editedAtMs: number;
  /** The edits that this one knowingly replaces. More than one when an earlier flush may or may not have landed. */
  replaces: string[];
}

/** A trade on a device. */
export interface DeviceTrade extends TradeVersion {
  editId: string;
  madeHere: boolean;
  unsent: Unsent | null;
  /** This device's version that another device's later edit overwrote, until the user has dealt with the notice. */
  lost: TradeVersion | null;
}

/** A reading of the server's clock, taken just before a flush. */
export interface ServerClock {
  nowMs: number;
  /** Server time minus device time. */
  offsetMs: number;
}

export function edited(
  before: DeviceTrade | undefined,
  version: TradeVersion,
  editId: string,
  nowMs: number,
): DeviceTrade {
  const replaces = before ? [...(before.unsent?.replaces ?? []), before.editId] : [];
  return { ...version, editId, madeHere: true, unsent: { editedAtMs: nowMs, replaces }, lost: null };
}

/** What the cloud should hold once it has met a device's edit: its own trade, unchanged, if the edit loses. */
export function lastWrite(
  mine: DeviceTrade & { unsent: Unsent },
  theirs: CloudTrade | undefined,
  clock: ServerClock,
): CloudTrade {
  const { trade, deleted, editId, unsent } = mine;
  const editedAtMs = Math.min(unsent.editedAtMs + clock.offsetMs, clock.nowMs);
  if (!theirs) return { trade, deleted, editId, editedAtMs, overwritten: [] };
  // A flush that landed but was never acknowledged comes again.
  if (theirs.editId === editId || theirs.overwritten.includes(editId)) return theirs;
  // An edit made in sight of the cloud's version is later than it, whatever the clocks say.
  if (unsent.replaces.includes(theirs.editId)) {
    return {
      trade,
      deleted,
      editId,
      editedAtMs: Math.max(editedAtMs, theirs.editedAtMs),
      overwritten: theirs.overwritten,
    };
  }
  if (editedAtMs <= theirs.editedAtMs) return theirs;
  const overwritten = [...theirs.overwritten, theirs.editId].slice(-MOST_OVERWRITTEN_IDS);
  return { trade, deleted, editId, editedAtMs, overwritten };
}

function isSameVersion(a: TradeVersion, b: TradeVersion): boolean {
  if (a.deleted || b.deleted) return a.deleted === b.deleted;
  return (Object.keys(a.trade) as (keyof LedgerTrade)[]).every((key) => a.trade[key] === b.trade[key]);
}

function adopted(mine: DeviceTrade | undefined, theirs: CloudTrade, mineLost: boolean): DeviceTrade {
  const { trade, deleted, editId } = theirs;
  const lost = mine && mineLost ? { trade: mine.trade, deleted: mine.deleted } : (mine?.lost ?? null);
  return {
    trade,
    deleted,
    editId,
    madeHere: false,
    unsent: null,
    lost: lost && !isSameVersion(lost, theirs) ? lost : null,
  };
}

/** The device's trade once a flush of the edit `sentEditId` has left `theirs` in the cloud. */
export function afterFlush(mine: DeviceTrade, sentEditId: string, theirs: CloudTrade): DeviceTrade {
  // The user edited it again while the flush was under way, so the next flush decides.
  if (mine.editId !== sentEditId) return mine;
  return theirs.editId === sentEditId ? { ...mine, unsent: null } : adopted(mine, theirs, true);
}

export function afterPull(mine: DeviceTrade | undefined, theirs: CloudTrade): DeviceTrade {
  if (mine && (mine.unsent || mine.editId === theirs.editId)) return mine;
  return adopted(mine, theirs, mine !== undefined && mine.madeHere && theirs.overwritten.includes(mine.editId));
}

export function isUnsent(mine: DeviceTrade): mine is DeviceTrade & { unsent: Unsent } {
  return mine.unsent !== null;
}

export function liveTrades(versions: readonly TradeVersion[]): LedgerTrade[] {
  return versions.filter((version) => !version.deleted).map((version) => version.trade);
}
