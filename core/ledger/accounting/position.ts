import type { EpochDay } from '../../common/dates';
import type { Fen, UnitsE2 } from '../../common/money';
import type { FundMarket } from '../../market/dealing';
import { incomeChangesOn, type UnitsInTransit } from './moneyFund';
import { isDividend, type Payout, type Posting } from './posting';

/** One fund in one account: its postings, and what they add up to. */
export interface Position {
  market: FundMarket;
  accountId: string;
  /** Oldest first. */
  postings: Posting[];
  payouts: Payout[];
  unitsE2: UnitsE2;
  /** The average cost of the units held, fees included. */
  costFen: Fen;
  /** Cash received less cash paid. */
  cashFen: Fen;
  cashDividendsFen: Fen;
  /** Units that pending sells will take. */
  reservedE2: UnitsE2;
  /** All that a money fund has paid as units, and the part of it that no recorded dividend has replaced. */
  incomeE2: UnitsE2;
  unrecordedIncomeE2: UnitsE2;
  inTransit: UnitsInTransit[];
}

export function emptyPosition(market: FundMarket, accountId: string, payouts: Payout[]): Position {
  return {
    market,
    accountId,
    postings: [],
    payouts,
    unitsE2: 0,
    costFen: 0,
    cashFen: 0,
    cashDividendsFen: 0,
    reservedE2: 0,
    incomeE2: 0,
    unrecordedIncomeE2: 0,
    inTransit: [],
  };
}

function addToMoneyFund(position: Position, posting: Posting): void {
  const { kind, day, unitsE2, figures } = posting;
  if (kind === 'income') {
    position.incomeE2 += unitsE2;
    position.unrecordedIncomeE2 += unitsE2;
  } else if (kind !== 'opening' && kind !== 'split') {
    position.inTransit.push({ unitsE2, until: incomeChangesOn(position.market.calendar, day) });
    if (figures && isDividend(posting)) position.unrecordedIncomeE2 -= figures.unitsE2 - unitsE2;
  }
}

export function addPosting(position: Position, posting: Posting): void {
  position.postings.push(posting);
  position.unitsE2 += posting.unitsE2;
  position.costFen += posting.costFen;
  position.cashFen += posting.cashFen;
  if (posting.kind === 'cashDividend') position.cashDividendsFen += posting.cashFen;
  if (position.market.fund.type === 'money') addToMoneyFund(position, posting);
}

export function postingsAfter({ postings }: Position, day: EpochDay): Posting[] {
  return postings.slice(postings.findLastIndex((posting) => posting.day <= day) + 1);
}

export function unitsAtCloseE2(position: Position, day: EpochDay): UnitsE2 {
  return postingsAfter(position, day).reduce((heldE2, later) => heldE2 - later.unitsE2, position.unitsE2);
}
