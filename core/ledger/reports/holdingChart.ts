import type { EpochDay } from '../../common/dates';
import { E9 } from '../../common/money';
import { chartDays } from '../../funds/charts';
import { valuesOn, type Curve } from '../../market/growth';
import type { Position } from '../accounting/position';
import type { Posting } from '../accounting/posting';

export const TRADE_MARKS = ['buys', 'sells', 'dividends'] as const;

export type TradeMark = (typeof TRADE_MARKS)[number];

const MARK_OF_KIND: Partial<Record<Posting['kind'], TradeMark>> = {
  buy: 'buys',
  switchIn: 'buys',
  opening: 'buys',
  sell: 'sells',
  switchOut: 'sells',
  cashDividend: 'dividends',
  reinvestedDividend: 'dividends',
};

/** The chart of a whole holding starts this long before its first trade, so that the trade has a context. */
const LEAD_DAYS = 30;

function markOf({ kind, state, unitsE2, cashFen }: Posting): TradeMark | undefined {
  return state === 'settled' && (unitsE2 !== 0 || cashFen !== 0) ? MARK_OF_KIND[kind] : undefined;
}

/** The days on which something was bought, sold or paid out. A trade counts on the day whose NAV priced it. */
export function markedDays(positions: readonly Position[]): Record<TradeMark, EpochDay[]> {
  const days = { buys: new Set<EpochDay>(), sells: new Set<EpochDay>(), dividends: new Set<EpochDay>() };
  for (const posting of positions.flatMap(({ postings }) => postings)) {
    const mark = markOf(posting);
    if (mark) days[mark].add(posting.day);
  }
  return { buys: [...days.buys], sells: [...days.sells], dividends: [...days.dividends] };
}

/**
 * One fund's NAV over the last `months`, or with null for as long as it has been held. NAVs from before a split are
 * restated in today's units, so that they can be compared with today's cost per unit.
 */
export function heldNavCurve(
  positions: readonly Position[],
  months: number | null,
): (Curve & { isSplitAdjusted: boolean }) | null {
  const { fund, calendar } = positions[0].market;
  const firstBuys = positions.flatMap(({ postings }) => postings.find((posting) => markOf(posting) === 'buys') ?? []);
  const firstBuyDay = Math.min(...firstBuys.map(({ day }) => day), fund.series.days.at(-1) ?? 0);
  const from = months === null ? firstBuyDay - LEAD_DAYS : -Infinity;
  const days = chartDays(fund.series, calendar, months).filter((day) => day >= from);
  if (days.length < 2) return null;
  const splits = fund.series.events.filter(({ day, splitE9 }) => splitE9 !== E9 && day > days[0]);
  const navsE4 = valuesOn({ days: fund.series.days, values: fund.series.navE4 }, days);
  if (splits.length === 0) return { days, values: navsE4, isSplitAdjusted: false };
  const values = Array.from(navsE4, (navE4, index) =>
    Math.round(splits.reduce((nav, split) => (split.day > days[index] ? (nav * E9) / split.splitE9 : nav), navE4)),
  );
  return { days, values, isSplitAdjusted: true };
}
