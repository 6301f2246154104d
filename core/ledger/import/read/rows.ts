import type { IsoDate } from '../../../common/dates';
import { ACCOUNT_NAME_MAX_LENGTH } from '../../model/account';
import type { TradePosting } from '../../accounting/posting';
import { EARLIEST_TRADE_DATE, isOrder, TYPE_OF_KIND, type FiguresError, type TradeTerms } from '../../model/trade';
import type { Field } from '../cells/columns';
import type { Conventions } from './conventions';
import type { Duplicate } from '../review/duplicates';
import { figuresOf, type FigureError, type Figures } from '../review/figures';
import type { Layout } from './layout';
import type { ParsedLine } from './parsedLines';
import type { Line } from './sheet';
import { isVoidStatus, type TypeCell } from '../cells/wordCells';

export type CellErrorReason = FigureError | 'missing' | 'foreign' | 'inFuture' | 'void' | 'tooLong';

export type RowErrorReason =
  | 'extraCells'
  | 'noFigure'
  | 'openingNeedsBoth'
  | 'cashWithUnits'
  | 'adjustmentNeedsUnits'
  | 'boughtAfterOpening'
  | FiguresError
  | 'beforeHistory'
  | 'farFromNav'
  | 'tooManyAccounts';

export type RowError =
  | { of: 'cell'; reason: CellErrorReason; field: Field; text: string }
  | { of: 'row'; reason: RowErrorReason }
  | ({ of: 'duplicate' } & Duplicate)
  | { of: 'fund'; code: string }
  | { of: 'sell'; posting: TradePosting; isOwn: boolean };

export interface RefusedRow {
  line: Line;
  error: RowError;
}

/** A trade as the file gives it, with nothing derived yet. */
export interface FileTrade {
  line: Line;
  terms: TradeTerms;
  /** Empty when the row names none. */
  accountName: string;
  /** The time of day, which orders one day's trades. */
  seconds: number;
}

export const CUTOFF_SECONDS = 15 * 3600;

const FOREIGN_MONEY = /[$€£]|usd|hkd|eur|美元|港[元币]/i;

/** The two legs of a switch get their shared id once they are paired. */
const UNPAIRED = '';

function termsOf(
  parsed: ParsedLine,
  word: TypeCell,
  order: Pick<TradeTerms, 'fundCode' | 'date' | 'afterCutoff' | 'boughtOn'>,
  { amount, units, nav, fee }: Figures,
): TradeTerms | RowErrorReason {
  const kind = word.mayBeReinvested && units ? 'reinvestedDividend' : word.kind;
  const statesFee = !isOrder(kind) || (parsed.fee ?? parsed.sellFee) !== undefined || (amount > 0 && units > 0);
  const terms: TradeTerms = {
    fundCode: order.fundCode,
    type: TYPE_OF_KIND[kind],
    date: order.date,
    afterCutoff: isOrder(kind) && order.afterCutoff,
    amount: amount || null,
    units: units || null,
    nav: nav || null,
    fee: statesFee ? fee : null,
  };
  if (word.isSellAll) terms.isSellAll = true;
  const hasSize = amount > 0 || units > 0 || word.isSellAll;
  switch (kind) {
    case 'buy':
    case 'sell':
    case 'reinvestedDividend':
      return hasSize ? terms : 'noFigure';
    case 'switchOut':
    case 'switchIn':
      return hasSize || kind === 'switchIn' ? { ...terms, switchId: UNPAIRED } : 'noFigure';
    case 'cashDividend':
      if (units) return 'cashWithUnits';
      return amount || parsed.amount ? { ...terms, amount, units: 0, nav: null } : 'noFigure';
    case 'opening':
      if (!amount || !units) return 'openingNeedsBoth';
      return { ...terms, nav: null, fee: 0, isOpening: true, boughtOn: order.boughtOn };
    case 'adjustment': {
      const type = parsed.units?.isNegative ? 'sell' : 'buy';
      return units ? { ...terms, type, amount: null, nav: null, fee: 0, isAdjustment: true } : 'adjustmentNeedsUnits';
    }
    case 'dividendChoice':
      return { ...terms, amount: null, units: null, nav: null, fee: 0, dividendChoice: word.dividendChoice };
  }
}

export function readRow(
  parsed: ParsedLine,
  layout: Layout,
  conventions: Conventions,
  today: IsoDate,
): FileTrade | RefusedRow {
  const { line, fundCode, type } = parsed;
  const textOf = (field: Field): string => line.cells[layout.mapping[field] ?? -1] ?? '';
  const refuse = (field: Field, reason: CellErrorReason = textOf(field) ? 'unreadable' : 'missing'): RefusedRow => ({
    line,
    error: { of: 'cell', reason, field, text: textOf(field) },
  });

  if (parsed.hasExtraCells) return { line, error: { of: 'row', reason: 'extraCells' } };
  if (layout.mapping.status !== null && isVoidStatus(textOf('status'))) return refuse('status', 'void');
  const date = parsed.date?.readings[conventions.dateOrder];
  if (!parsed.date || !date || date < EARLIEST_TRADE_DATE) return refuse('date');
  if (date > today) return refuse('date', 'inFuture');
  if (!fundCode) return refuse('fundCode');
  if (!type) return refuse('type');

  const figures = figuresOf(parsed, layout, conventions);
  if ('reason' in figures)
    return refuse(figures.field, FOREIGN_MONEY.test(textOf(figures.field)) ? 'foreign' : figures.reason);
  const { accountName } = parsed;
  if (accountName.includes('\ufffd')) return refuse('account');
  if (accountName.length > ACCOUNT_NAME_MAX_LENGTH) return refuse('account', 'tooLong');

  const boughtOn = parsed.boughtOn?.readings[conventions.dateOrder];
  if (type.kind === 'opening' && parsed.boughtOn !== undefined) {
    if (!boughtOn || boughtOn < EARLIEST_TRADE_DATE) return refuse('boughtOn');
    if (boughtOn > date) return { line, error: { of: 'row', reason: 'boughtAfterOpening' } };
  }

  const { seconds } = parsed.date;
  const afterCutoff = type.afterCutoff || (conventions.timesAreOrders && seconds >= CUTOFF_SECONDS);
  const terms = termsOf(parsed, type, { fundCode, date, afterCutoff, boughtOn }, figures);
  return typeof terms === 'string'
    ? { line, error: { of: 'row', reason: terms } }
    : { line, terms, accountName, seconds };
}
