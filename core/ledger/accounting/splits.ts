import { epochDay } from '../../common/dates';
import { E9, mulDiv, type UnitsE2 } from '../../common/money';
import type { LedgerTrade } from '../model/trade';
import { MATCH_WITHIN_DAYS } from './dividends';
import { inReplayOrder, type SplitEvent } from './events';
import type { Position } from './position';

const SAME_UNITS_SHARE = 0.05;

export function adjustedUnitsE2({ type, units }: LedgerTrade): UnitsE2 {
  return (type === 'sell' ? -1 : 1) * (units ?? 0);
}

export function splitChangeE2(heldE2: UnitsE2, splitE9: number): UnitsE2 {
  return mulDiv(heldE2, splitE9, E9) - heldE2;
}

export function isPosted({ postings }: Position, trade: LedgerTrade): boolean {
  const earliestDay = epochDay(trade.date) - MATCH_WITHIN_DAYS;
  return postings.findLast((posting) => posting.trade === trade || posting.day < earliestDay)?.trade === trade;
}

/** A platform lists a split as an adjustment. One within ten days and 5% of the feed's split is that split. */
export function adjustmentFor(position: Position, { day, splitE9 }: SplitEvent): LedgerTrade | undefined {
  const near = position.trades.filter(
    (trade) => trade.isAdjustment && Math.abs(epochDay(trade.date) - day) <= MATCH_WITHIN_DAYS,
  );
  return inReplayOrder(near).find((trade) => {
    const unitsE2 = adjustedUnitsE2(trade);
    const changeE2 = splitChangeE2(position.unitsE2 - (isPosted(position, trade) ? unitsE2 : 0), splitE9);
    return Math.abs(unitsE2 - changeE2) <= SAME_UNITS_SHARE * Math.abs(changeE2);
  });
}
