import { withChanges, type Version } from '../sync/merge';
import type { LedgerTrade } from '../model/trade';
import type { TradePosting } from './posting';
import { replay, type ReplayInputs } from './replay';

export function oversoldPostings(inputs: ReplayInputs, replayOf = replay): TradePosting[] {
  return replayOf(inputs).flatMap(({ postings }) =>
    postings.filter((posting): posting is TradePosting => posting.state === 'oversold'),
  );
}

/**
 * The first sell that the changes would push past the units held in its account. A sell that a merge left oversold does
 * not stand in the way of other changes, or its owner could never repair the history around it.
 */
export function sellBrokenBy(
  changes: readonly Version<LedgerTrade>[],
  before: ReplayInputs,
  accounts = before.accounts,
  { replayBefore = replay, replayAfter = replay } = {},
): TradePosting | null {
  const broken = oversoldPostings({ ...before, accounts, trades: withChanges(before.trades, changes) }, replayAfter);
  if (broken.length === 0) return null;
  const brokenBefore = new Set(oversoldPostings(before, replayBefore).map(({ trade }) => trade.id));
  for (const { item } of changes) brokenBefore.delete(item.id);
  return broken.find(({ trade }) => !brokenBefore.has(trade.id)) ?? null;
}
