import { isIsoDate, isoDate, type IsoDate } from '../../common/dates';
import { E2 } from '../../common/money';
import { readNumber } from '../../ledger/model/entryNumbers';
import type { EntryError } from '../../ledger/model/tradeEntry';
import type { FundMarket } from '../../market/dealing';
import type { Curve } from '../../market/growth';
import { isFundCode } from '../../funds/fund';
import type { DateRange } from '../backtest/backtest';
import { rangeOfEntry } from '../backtest/backtestEntry';
import { FREQUENCIES, runDca, type DcaOutcome, type DcaPlan, type Frequency } from './dca';

/** What sets the size of each instalment. */
export const DCA_BASES = ['amount', 'valuation'] as const;

/** The DCA form, as typed. A date is null until the user sets it, and follows the fund's history meanwhile. */
export interface DcaEntry {
  fund: string;
  amount: string;
  every: Frequency;
  from: string | null;
  to: string | null;
  by: (typeof DCA_BASES)[number];
  /** The code of the index that a plan by valuation goes by. Null for the fund's own benchmark. */
  index: string | null;
}

export type DcaLink = Partial<Record<keyof DcaEntry, string>>;

export interface DcaRun {
  history: DateRange | null;
  range: DateRange;
  errors: Partial<Record<'amount' | 'from' | 'to', EntryError>>;
  /** The plan is by valuation, and has no index with a PE to go by. */
  lacksIndex: boolean;
  /** Null while a field cannot be read, or the fund or the index is not at hand. */
  result: (DcaOutcome & { plan: DcaPlan }) | null;
}

export function dcaEntryOfLink({ fund = '', amount = '1000', every, from, to, by, index }: DcaLink): DcaEntry {
  return {
    fund: isFundCode(fund) ? fund : '',
    amount,
    every: FREQUENCIES.find((each) => each === every) ?? 'monthly',
    from: from ?? null,
    to: to ?? null,
    by: by === 'valuation' ? by : 'amount',
    index: index ?? null,
  };
}

/** `indexCode` is that of a plan by valuation. */
export function dcaLinkOf({ fund }: DcaEntry, { amountFen, every, from, to }: DcaPlan, indexCode?: string): DcaLink {
  const amount = String(amountFen / E2);
  return { fund, amount, every, from, to, ...(indexCode && { by: 'valuation', index: indexCode }) };
}

export function runDcaEntry(
  entry: DcaEntry,
  market: FundMarket | undefined,
  today: IsoDate,
  pePercentiles?: Curve,
): DcaRun {
  const lacksIndex = entry.by === 'valuation' && !pePercentiles?.days.length;
  const days = market?.fund.series.days ?? [];
  const history = days.length === 0 ? null : { from: isoDate(days[0]), to: isoDate(days[days.length - 1]) };
  const range = rangeOfEntry(entry, history, today);
  const amountFen = readNumber('amount', entry.amount) ?? 'required';
  const [from, to] = [range.from, range.to].map((date) => (isIsoDate(date) ? undefined : 'notADate'));
  if (typeof amountFen === 'string')
    return { history, range, lacksIndex, errors: { amount: amountFen, from, to }, result: null };

  const plan = { ...range, amountFen, every: entry.every };
  return {
    history,
    range,
    errors: { from, to },
    lacksIndex,
    result: market && !from && !to && !lacksIndex ? { plan, ...runDca(plan, market, pePercentiles) } : null,
  };
}
