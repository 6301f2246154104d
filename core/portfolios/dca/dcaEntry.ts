import { isIsoDate, isoDate, type IsoDate } from '../../common/dates';
import { readNumber } from '../../ledger/model/entryNumbers';
import type { EntryError } from '../../ledger/model/tradeEntry';
import type { FundMarket } from '../../market/dealing';
import { isFundCode } from '../../funds/fund';
import type { DateRange } from '../backtest/backtest';
import { rangeOfEntry } from '../backtest/backtestEntry';
import { FREQUENCIES, runDca, type DcaOutcome, type DcaPlan, type Frequency } from './dca';

/** The DCA form, as typed. A date is null until the user sets it, and follows the fund's history meanwhile. */
export interface DcaEntry {
  fund: string;
  amount: string;
  every: Frequency;
  from: string | null;
  to: string | null;
}

export type DcaLink = Partial<Record<keyof DcaEntry, string>>;

export interface DcaRun {
  history: DateRange | null;
  range: DateRange;
  errors: Partial<Record<'amount' | 'from' | 'to', EntryError>>;
  /** Null while a field cannot be read, or the fund is not at hand. */
  result: (DcaOutcome & { plan: DcaPlan }) | null;
}

export function dcaEntryOfLink({ fund = '', amount = '1000', every, from, to }: DcaLink): DcaEntry {
  return {
    fund: isFundCode(fund) ? fund : '',
    amount,
    every: FREQUENCIES.find((each) => each === every) ?? 'monthly',
    from: from ?? null,
    to: to ?? null,
  };
}

export function runDcaEntry(entry: DcaEntry, market: FundMarket | undefined, today: IsoDate): DcaRun {
  const days = market?.fund.series.days ?? [];
  const history = days.length === 0 ? null : { from: isoDate(days[0]), to: isoDate(days[days.length - 1]) };
  const range = rangeOfEntry(entry, history, today);
  const amountFen = readNumber('amount', entry.amount) ?? 'required';
  const [from, to] = [range.from, range.to].map((date) => (isIsoDate(date) ? undefined : 'notADate'));
  if (typeof amountFen === 'string') return { history, range, errors: { amount: amountFen, from, to }, result: null };

  const plan = { ...range, amountFen, every: entry.every };
  return {
    history,
    range,
    errors: { from, to },
    result: market && !from && !to ? { plan, ...runDca(plan, market) } : null,
  };
}
