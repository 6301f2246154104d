import { groupBy } from '../../common/collections/groupBy';
import { epochDay, isoDate, plusMonths, type EpochDay, type IsoDate } from '../../common/dates';
import type { Fen } from '../../common/money';
import { buyFeeFen, discountedRateE8 } from '../../funds/fees';
import type { Position } from '../accounting/position';
import { chooseDividends } from '../model/dividendChoice';
import {
  DIVIDEND_CHOICES,
  EARLIEST_TRADE_DATE,
  TRADE_SCHEMA,
  tradeKind,
  type DividendChoice,
  type LedgerTrade,
} from '../model/trade';
import { savedVersion, type Version } from '../sync/merge';

/** What a ledger may have got wrong about a holding. A `since` of null is from the start. */
export type Cause =
  | { about: 'dividends'; choice: DividendChoice; since: IsoDate | null }
  | { about: 'instalments'; count: number; amountFen: Fen; date: IsoDate }
  | { about: 'fee'; rateE8: number };

export interface Explanation {
  cause: Cause;
  /** The changes that correct it. */
  changes: Version<LedgerTrade>[];
}

/** Each one is tried by a replay, so only so many of a sort are, the latest. */
const MAX_TRIES = 24;

/** The shares of the list buying rate that platforms are known to charge. */
const BUY_FEE_SHARES_BP = [0, 100, 1000, 4000, 5000, 6000, 8000, 10_000];

const MIN_REGULAR_BUYS = 3;

/** The dividends went the other way, from the start or from one of them on. */
function otherDividendChoices({ trades, payouts }: Position, nowMs: number): Explanation[] {
  const exDates = payouts
    .filter(({ earnedFen, record }) => earnedFen > 0 && !record)
    .map(({ exDay }) => isoDate(exDay));
  const starts = exDates.length === 0 ? [] : [null, ...exDates.slice(1).slice(-MAX_TRIES)];
  return starts.flatMap((since) =>
    DIVIDEND_CHOICES.map((choice): Explanation => ({
      cause: { about: 'dividends', choice, since },
      changes: chooseDividends(trades, choice, since ?? EARLIEST_TRADE_DATE, nowMs),
    })),
  );
}

/** The buys that a holding's own rhythm suggests and it lacks: those of its commonest amount, at their usual interval. */
function gapsInRegularBuys({ trades, accountId }: Position, lastDay: EpochDay, nowMs: number): LedgerTrade[] {
  const byAmount = groupBy(
    trades.filter((trade) => tradeKind(trade) === 'buy' && trade.amount),
    ({ amount }) => amount,
  );
  const [buys = []] = [...byAmount.values()].sort((a, b) => b.length - a.length);
  const days = [...new Set(buys.map(({ date }) => epochDay(date)))].sort((a, b) => a - b);
  if (days.length < MIN_REGULAR_BUYS) return [];
  const intervals = days
    .slice(1)
    .map((day, place) => day - days[place])
    .sort((a, b) => a - b);
  const usualDays = intervals[Math.floor((intervals.length - 1) / 2)];
  const isMonthly = usualDays >= 26 && usualDays <= 35;
  const nextAfter = (day: EpochDay): EpochDay => (isMonthly ? epochDay(plusMonths(isoDate(day), 1)) : day + usualDays);

  const [{ fundCode, amount }] = buys;
  const missing: LedgerTrade[] = [];
  days.forEach((from, place) => {
    // A holiday delays an instalment by a few days, which is no gap.
    const until = place + 1 < days.length ? days[place + 1] - Math.max(usualDays / 2, 3) : lastDay;
    for (let day = nextAfter(from); day <= until; day = nextAfter(day)) {
      const identity = { id: `mend-${fundCode}-${isoDate(day)}-${accountId}`, createdAt: nowMs, accountId };
      const figures = { amount, units: null, nav: null, fee: null };
      missing.push({
        ...identity,
        ...figures,
        schema: TRADE_SCHEMA,
        fundCode,
        type: 'buy',
        date: isoDate(day),
        afterCutoff: false,
      });
    }
  });
  return missing;
}

/** Any one of the buys is missing, or the first so many, or all. */
function missingInstalments(buys: readonly LedgerTrade[]): Explanation[] {
  const singles = buys.slice(0, MAX_TRIES).map((buy) => [buy]);
  const runs = singles.slice(1).map((_, place) => buys.slice(0, place + 2));
  return [...singles, ...runs, ...(buys.length > MAX_TRIES ? [buys] : [])].map((own) => ({
    cause: { about: 'instalments', count: own.length, amountFen: own[0].amount ?? 0, date: own[0].date },
    changes: own.map(savedVersion),
  }));
}

/** The buys whose fee was estimated, or left at 0, paid another share of the list rate. */
function otherBuyFees({ trades, market }: Position): Explanation[] {
  const { buyRateE8 } = market.fund.terms;
  const estimated = trades.filter(({ type, amount, units, fee }) => type === 'buy' && amount && units === null && !fee);
  if (!buyRateE8 || estimated.length === 0) return [];
  return BUY_FEE_SHARES_BP.map((shareBp) => discountedRateE8(buyRateE8, shareBp)).map((rateE8) => ({
    cause: { about: 'fee', rateE8 },
    changes: estimated.map((buy) => savedVersion({ ...buy, fee: buyFeeFen(buy.amount ?? 0, rateE8) })),
  }));
}

/** All that could explain a difference in a holding's units, the likeliest first. `due` are its plans' unconfirmed instalments. */
export function possibleExplanations(
  position: Position,
  due: readonly LedgerTrade[],
  day: EpochDay,
  nowMs: number,
): Explanation[] {
  return [
    ...otherDividendChoices(position, nowMs),
    ...missingInstalments(due.length > 0 ? due : gapsInRegularBuys(position, day, nowMs)),
    ...otherBuyFees(position),
  ];
}
