import { mixOf, portfolioPath, type Portfolio, type PortfolioRef, type Target } from './portfolio';

export const MAX_REBALANCE_NOTE_LENGTH = 280;

/** Keeps a record within one document. A full log still takes the entry that closes it. */
export const MAX_LOG_ENTRIES = 1000;

/** `users/{ownerId}/portfolios/{portfolioId}/rebalances/{seq}`. Publishing has an empty `before`, closing an empty `after`. */
export interface Rebalance<Instant> {
  id: string;
  portfolioId: string;
  /** Its place in the log, from 1. */
  seq: number;
  at: Instant;
  before: Target;
  after: Target;
  note: string | null;
}

export type TargetChange = Pick<Rebalance<never>, 'before' | 'after'>;

export type LogEntryKind = 'published' | 'rebalanced' | 'closed';

export interface WeightChange {
  fundCode: string;
  beforeBp: number;
  afterBp: number;
}

export function rebalancePath(portfolio: PortfolioRef, seq: number): string {
  return `${portfolioPath(portfolio)}/rebalances/${seq}`;
}

export function logEntryKindOf({ before, after }: TargetChange): LogEntryKind {
  if (Object.keys(after).length === 0) return 'closed';
  return Object.keys(before).length === 0 ? 'published' : 'rebalanced';
}

export function statusAfter(change: TargetChange): 'live' | 'closed' {
  return logEntryKindOf(change) === 'closed' ? 'closed' : 'live';
}

export function nextLogEntry<Instant>(
  { id, seq, target }: Pick<Portfolio<never>, 'id' | 'seq' | 'target'>,
  { after, note }: Pick<Rebalance<never>, 'after' | 'note'>,
  at: Instant,
): Rebalance<Instant> {
  return { id: String(seq + 1), portfolioId: id, seq: seq + 1, at, before: seq === 0 ? {} : target, after, note };
}

/** Every fund on either side: those that are kept, heaviest first, and then those that are sold out. */
export function weightChanges({ before, after }: TargetChange): WeightChange[] {
  const codes = new Set([...mixOf(after), ...mixOf(before)].map(({ fundCode }) => fundCode));
  return [...codes].map((fundCode) => ({ fundCode, beforeBp: before[fundCode] ?? 0, afterBp: after[fundCode] ?? 0 }));
}
