import { dayIndexAtOrAfter } from '../../common/collections/dayIndex';
import { epochDay, type EpochDay } from '../../common/dates';
import type { Fen, UnitsE2 } from '../../common/money';
import type { FundMarket } from '../../market/dealing';
import type { DividendChoice, LedgerTrade } from '../model/trade';
import { addLot, addToNewestLot, LONG_HELD, scaledLots, takeOldestUnits, type Lot } from './lots';
import { incomeChangesOn, type UnitsInTransit } from './moneyFund';
import { isDividend, type Payout, type Posting } from './posting';

/** One fund's trades in one account. */
export interface PositionTrades {
  market: FundMarket;
  accountId: string;
  trades: readonly LedgerTrade[];
  /** After the account's discount. */
  buyRateE8: number;
}

/** Those trades' postings, and what they add up to. */
export interface Position extends PositionTrades {
  /** Both are oldest first. */
  postings: Posting[];
  lots: Lot[];
  payouts: Payout[];
  dividendChoice: DividendChoice;
  counts: Record<'pending' | 'oversold', number>;
  unitsE2: UnitsE2;
  /** The average cost of the units held, fees included. */
  costFen: Fen;
  /** Cash received less cash paid. */
  cashFen: Fen;
  cashDividendsFen: Fen;
  feesFen: Fen;
  /** Units that pending sells will take. */
  reservedE2: UnitsE2;
  /** All that a money fund has paid as units, and the part of it that no recorded dividend has replaced. */
  incomeE2: UnitsE2;
  unrecordedIncomeE2: UnitsE2;
  /** Such unrecorded income that "Sell all" has since turned into cash. */
  soldIncomeFen: Fen;
  inTransit: UnitsInTransit[];
}

export function emptyPosition({ market, accountId, trades, buyRateE8 }: PositionTrades, payouts: Payout[]): Position {
  return {
    market,
    accountId,
    trades,
    buyRateE8,
    postings: [],
    lots: [],
    payouts,
    dividendChoice: 'cash',
    counts: { pending: 0, oversold: 0 },
    unitsE2: 0,
    costFen: 0,
    cashFen: 0,
    cashDividendsFen: 0,
    feesFen: 0,
    reservedE2: 0,
    incomeE2: 0,
    unrecordedIncomeE2: 0,
    soldIncomeFen: 0,
    inTransit: [],
  };
}

function addToMoneyFund(position: Position, posting: Posting): void {
  const { kind, day, unitsE2, figures } = posting;
  if (kind === 'income') {
    position.incomeE2 += unitsE2;
    position.unrecordedIncomeE2 += unitsE2;
  } else if (posting.trade?.isSellAll) {
    // A sell whose own figures are less than the holding has left that much of the income out.
    const leftOutE2 = Math.max(0, -unitsE2 - (figures ? figures.amountFen + figures.feeFen : 0));
    position.soldIncomeFen += Math.max(0, position.unrecordedIncomeE2 - leftOutE2);
    position.inTransit = [];
    position.unrecordedIncomeE2 = 0;
  } else if (kind !== 'opening' && kind !== 'split' && kind !== 'adjustment') {
    position.inTransit.push({ unitsE2, until: incomeChangesOn(position.market.calendar, day) });
    if (figures && isDividend(posting)) position.unrecordedIncomeE2 -= figures.unitsE2 - unitsE2;
  }
}

function addToLots(position: Position, posting: Posting, kind: Posting['kind'], unitsE2: UnitsE2): void {
  const { lots } = position;
  if (kind === 'split') position.lots = scaledLots(lots, position.unitsE2, position.unitsE2 + unitsE2);
  else if (unitsE2 < 0) posting.takenLots = takeOldestUnits(lots, -unitsE2);
  else if (kind === 'income' || kind === 'adjustment') addToNewestLot(lots, unitsE2);
  else addLot(lots, { day: kind === 'opening' ? boughtDay(posting.trade) : posting.day, unitsE2 });
}

function boughtDay(opening: LedgerTrade | null): EpochDay {
  return opening?.boughtOn ? epochDay(opening.boughtOn) : LONG_HELD;
}

export function addPosting(position: Position, posting: Posting): void {
  const { kind, state, unitsE2, figures } = posting;
  position.postings.push(posting);
  if (state !== 'settled') {
    position.counts[state] += 1;
    return;
  }
  if (unitsE2 !== 0) addToLots(position, posting, kind, unitsE2);
  if (figures) position.feesFen += figures.feeFen;
  position.unitsE2 += unitsE2;
  position.costFen += posting.costFen;
  position.cashFen += posting.cashFen;
  if (kind === 'cashDividend') position.cashDividendsFen += posting.cashFen;
  if (position.market.fund.type === 'money') addToMoneyFund(position, posting);
}

/** The postings after a day, with a money fund's income as one posting for each of its rows. */
export function postingsAfter({ postings, market }: Pick<Position, 'postings' | 'market'>, day: EpochDay): Posting[] {
  const later = postings.slice(postings.findLastIndex((posting) => posting.day <= day) + 1);
  if (market.fund.type !== 'money') return later;
  const { days } = market.fund.series;
  const byRow = later.flatMap((posting) => {
    const firstRow = firstIncomeRow(posting, days);
    return (
      posting.unitsByRowE2?.map((unitsE2, place) => ({ ...posting, unitsE2, day: days[firstRow + place] })) ?? posting
    );
  });
  return byRow.filter((posting) => posting.day > day);
}

function firstIncomeRow({ day, unitsByRowE2 }: Posting, days: readonly EpochDay[]): number {
  return dayIndexAtOrAfter(days, day) + 1 - (unitsByRowE2?.length ?? 0);
}

/** The units that a money fund's income added, for each row of its series. */
export function incomeByRowE2({ postings, market }: Position): Float64Array {
  const { days } = market.fund.series;
  const incomeE2 = new Float64Array(days.length);
  for (const posting of postings) {
    if (!posting.unitsByRowE2) continue;
    const firstRow = firstIncomeRow(posting, days);
    posting.unitsByRowE2.forEach((unitsE2, place) => (incomeE2[firstRow + place] += unitsE2));
  }
  return incomeE2;
}

export function unitsAtCloseE2(position: Position, day: EpochDay): UnitsE2 {
  return postingsAfter(position, day).reduce((heldE2, later) => heldE2 - later.unitsE2, position.unitsE2);
}
