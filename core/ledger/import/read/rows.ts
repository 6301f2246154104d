import type { IsoDate } from '../../../common/dates';
import { MAX_ACCOUNT_NAME_LENGTH } from '../../model/account';
import { EARLIEST_TRADE_DATE, type TradeTerms } from '../../model/trade';
import type { Field, FigureField } from '../cells/columnTitles';
import { isZero } from '../cells/numberCells';
import type { TypeCell } from '../cells/typeWords';
import type { CellErrorReason, PassedRow, RefusedRow, RowError } from '../rowOutcomes';
import { cellAt, type Line } from '../sheet';
import type { Conventions } from './conventions';
import { figuresOf, sizeOf, type Figures } from './figures';
import type { Layout } from './layout';
import type { ParsedLine } from './parsedLines';
import type { RowSubject } from './subjects';
import { tradeTermsOf } from './tradeTerms';

/** A trade as the file gives it, with nothing derived yet. */
export interface FileTrade {
  line: Line;
  terms: TradeTerms;
  subject: RowSubject;
  type: TypeCell;
  figures: Figures;
  /** Reads a cell as the price of one unit, with more decimals than a NAV has. It is 0 for an empty one. */
  priceE8: (field: FigureField) => number;
  /** The holding P/L has a minus. */
  isLoss: boolean;
  /** The sum of money has a minus, as a payment has in a bank's bill. */
  hasMinus: boolean;
  /** What its date is of. A holding may have none. */
  dateOf: 'order' | 'confirmation' | 'none';
  /** The time of day, which orders one day's trades. */
  seconds: number;
  isPending: boolean;
  /** Set for an order that failed or was cancelled. */
  voidError: RowError | null;
  /** Empty when the row names none. */
  accountName: string;
}

export type FileRow = FileTrade | RefusedRow | PassedRow;

export const CUTOFF_SECONDS = 15 * 3600;

const FOREIGN_MONEY = /[$€£]|usd|hkd|eur|美元|港[元币]/i;

interface RowContext {
  layout: Layout;
  conventions: Conventions;
  today: IsoDate;
}

function cellError({ line }: ParsedLine, { mapping }: Layout, field: Field, reason?: CellErrorReason): RowError {
  const text = cellAt(line, mapping[field]);
  const isForeign = reason === 'unreadable' && FOREIGN_MONEY.test(text);
  return { of: 'cell', field, text, reason: isForeign ? 'foreign' : (reason ?? (text ? 'unreadable' : 'missing')) };
}

/** A column of dividend choices says what the type word leaves open. */
function typeOf({ subject: { type }, dividendChoice }: ParsedLine): TypeCell | null | undefined {
  if (!type || !dividendChoice) return type;
  if (type.kind === 'dividendChoice') return { dividendChoice, ...type };
  return type.kind === 'dividend' && dividendChoice === 'reinvest' ? { ...type, kind: 'reinvestedDividend' } : type;
}

function fileTradeOf(parsed: ParsedLine, { layout, conventions, today }: RowContext): FileTrade | RowError {
  const { line, subject, dateField, seconds, accountName } = parsed;
  const { fundCode, fundName, typeWord } = subject;
  if (parsed.hasExtraCells) return { of: 'row', reason: 'extraCells' };

  const isUndated = parsed.date === undefined && layout.content === 'holdings';
  const date = isUndated ? today : parsed.date?.readings[conventions.dateOrder];
  if (parsed.date === undefined && parsed.status === 'pending') return { of: 'row', reason: 'pendingWithoutDate' };
  if (!date || date < EARLIEST_TRADE_DATE) return cellError(parsed, layout, dateField);
  if (date > today) return cellError(parsed, layout, dateField, 'inFuture');
  if (!fundCode) return fundName ? { of: 'fundName', text: fundName } : cellError(parsed, layout, 'fundCode');
  const type = typeOf(parsed);
  if (!type) return typeWord ? { of: 'typeWord', text: typeWord } : cellError(parsed, layout, 'type');

  const figures = figuresOf(parsed, layout, conventions);
  if ('reason' in figures) return cellError(parsed, layout, figures.field, figures.reason);
  if (accountName.includes('\ufffd')) return cellError(parsed, layout, 'account');
  if (accountName.length > MAX_ACCOUNT_NAME_LENGTH) return cellError(parsed, layout, 'account', 'tooLong');

  const boughtOn = parsed.boughtOn?.readings[conventions.dateOrder];
  if (type.kind === 'opening' && parsed.boughtOn !== undefined) {
    if (!boughtOn || boughtOn < EARLIEST_TRADE_DATE) return cellError(parsed, layout, 'boughtOn');
    if (boughtOn > date) return { of: 'row', reason: 'boughtAfterOpening' };
  }

  const isLate = conventions.timesAreOrders && dateField === 'date' && seconds >= CUTOFF_SECONDS;
  const terms = tradeTermsOf(
    parsed,
    type,
    { fundCode, date, afterCutoff: !!type.afterCutoff || isLate, boughtOn },
    figures,
    layout,
  );
  if (typeof terms === 'string') return { of: 'row', reason: terms };
  return {
    line,
    terms,
    subject,
    type,
    figures,
    priceE8: (field) => sizeOf(parsed, field, 8, layout, conventions) ?? 0,
    isLoss: !!parsed.numbers.profit?.isNegative,
    hasMinus: !!(parsed.numbers.cash ?? parsed.numbers.amount)?.isNegative,
    dateOf: isUndated ? 'none' : dateField === 'date' ? 'order' : 'confirmation',
    seconds,
    isPending: parsed.status === 'pending' || type.stage === 'order',
    voidError: null,
    accountName,
  };
}

/** A list of holdings keeps the funds that were sold out, and a statement notes a change of settings. */
function changesNothing(parsed: ParsedLine, { content, mapping }: Layout): boolean {
  const type = typeOf(parsed);
  if (type?.kind === 'dividendChoice') return !type.dividendChoice;
  // A platform may note a dividend and give no figure, which must not count as one that was not received.
  if (type?.kind === 'dividend' && (mapping.confirmDate ?? mapping.appliedAmount ?? mapping.cash) !== null)
    return [parsed.numbers.amount, parsed.numbers.units, parsed.numbers.cash].every(
      (cell) => cell === undefined || isZero(cell),
    );
  if (content !== 'holdings') return false;
  const { heldUnits, units, value, amount } = parsed.numbers;
  return isZero(heldUnits ?? units ?? value ?? amount);
}

/** A holding whose dividends are reinvested is two entries: its balance, and that choice. */
function withReinvestment(opening: FileTrade): FileTrade[] {
  const { fundCode, date } = opening.terms;
  const figures = { amount: null, units: null, nav: null, fee: 0 };
  const terms: TradeTerms = {
    fundCode,
    type: 'dividend',
    date,
    afterCutoff: false,
    ...figures,
    dividendChoice: 'reinvest',
  };
  return [opening, { ...opening, terms, type: { kind: 'dividendChoice' } }];
}

export function readRow(parsed: ParsedLine, context: RowContext): FileRow | FileRow[] {
  const { line, status, subject } = parsed;
  if (changesNothing(parsed, context.layout)) return { line, reason: 'notFundTrade' };
  const read = fileTradeOf(parsed, context);
  if (status === 'void' || subject.type?.isVoid) {
    const voidError = cellError(parsed, context.layout, 'status', 'void');
    const error: RowError =
      status === 'void' ? voidError : { of: 'cell', field: 'type', text: subject.typeWord, reason: 'void' };
    return 'of' in read ? { line, error } : { ...read, voidError: error };
  }
  if ('of' in read) return { line, error: read };
  return read.terms.isOpening && parsed.dividendChoice === 'reinvest' ? withReinvestment(read) : read;
}
