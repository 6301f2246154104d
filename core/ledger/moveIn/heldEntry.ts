import { epochDay, isoDate, type IsoDate } from '../../common/dates';
import { unitsE2For, type Fen, type UnitsE2 } from '../../common/money';
import { lastDealingBy, type Dealing, type FundMarket } from '../../market/dealing';
import { readNumber, type NumberFieldError } from '../model/entryNumbers';
import { figuresError, type FiguresError, type TradeTerms } from '../model/trade';

export const MAX_HELD_ENTRIES = 100;

/** One fund in "Add what I hold", as typed. */
export interface HeldEntry {
  id: string;
  /** Empty while a pasted name is not the name of exactly one fund. */
  fundCode: string;
  name: string;
  value: string;
  profit: string;
  /** The user says that these units are not those that the account already has of the fund. */
  isSeparate?: boolean;
}

export type HeldError = NumberFieldError | FiguresError | 'noFund' | 'noPrices' | 'noNavYet' | 'profitOverValue';

export interface ReadHolding {
  /** Null while anything is wrong. */
  terms: TradeTerms | null;
  valueFen: Fen;
  /** The NAV that turns the value into units. */
  dealing: Dealing | null;
  errors: Partial<Record<'fundCode' | 'value' | 'profit', HeldError>>;
}

/** An opening balance is dated by its NAV, so that a dividend or a split after that NAV still applies to it. */
export function openingAt({ day }: Dealing, fundCode: string, units: UnitsE2, costFen: Fen): TradeTerms {
  return {
    fundCode,
    type: 'buy',
    date: isoDate(day),
    afterCutoff: false,
    amount: costFen,
    units,
    nav: null,
    fee: 0,
    isOpening: true,
  };
}

function readProfitFen(text: string): Fen | NumberFieldError {
  const unsigned = text.normalize('NFKC').trim().replace(/^[-−]/, '');
  const size = readNumber('amount', unsigned, true) ?? 0;
  return typeof size === 'number' && /^\s*[-−－]/.test(text) ? -size : size;
}

/** Units are the value over the NAV of that date, or the last before it. Cost is the value less the holding P/L. */
export function readHolding(entry: HeldEntry, market: FundMarket | undefined, date: IsoDate): ReadHolding {
  const [value, profit] = [readNumber('amount', entry.value) ?? 0, readProfitFen(entry.profit)];
  const dealing = market ? lastDealingBy(market, epochDay(date)) : null;
  const wrong = (errors: ReadHolding['errors']): ReadHolding => ({ terms: null, valueFen: 0, dealing, errors });
  if (!dealing || typeof value === 'string' || typeof profit === 'string')
    return wrong({
      ...(!dealing && { fundCode: !entry.fundCode ? 'noFund' : market ? 'noNavYet' : 'noPrices' }),
      ...(typeof value === 'string' && { value }),
      ...(typeof profit === 'string' && { profit }),
    });
  if (profit >= value) return wrong({ profit: 'profitOverValue' });
  const terms = openingAt(dealing, entry.fundCode, unitsE2For(value, dealing.navE4), value - profit);
  const error = figuresError(terms, null);
  return error ? wrong({ value: error }) : { terms, valueFen: value, dealing, errors: {} };
}
