import type { IsoDate } from '../../../common/dates';
import { ACCOUNT_NAME_MAX_LENGTH } from '../../model/account';
import type { TradePosting } from '../../accounting/posting';
import { EARLIEST_TRADE_DATE, type TradeTerms } from '../../model/trade';
import type { Field } from '../cells/columns';
import type { Conventions } from './conventions';
import type { Duplicate } from '../review/duplicates';
import { figuresOf, type FigureError, type Figures } from '../review/figures';
import type { Layout } from './layout';
import type { ParsedLine } from './parsedLines';
import type { Line } from './sheet';
import { isVoidStatus, type RowKind } from '../cells/wordCells';

export type CellErrorReason = FigureError | 'missing' | 'foreign' | 'inFuture' | 'void' | 'tooLong';

export type RowErrorReason =
  | 'extraCells'
  | 'noFigure'
  | 'openingNeedsBoth'
  | 'cashWithUnits'
  | 'feeTakesAll'
  | 'tooSmall'
  | 'overTradeLimit'
  | 'beforeHistory'
  | 'farFromNav'
  | 'tooManyAccounts';

export type RowError =
  | { of: 'cell'; reason: CellErrorReason; field: Field; text: string }
  | { of: 'row'; reason: RowErrorReason }
  | ({ of: 'duplicate' } & Duplicate)
  | { of: 'fund'; code: string }
  | { of: 'sell'; line: TradePosting; isOwn: boolean };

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

function termsOf(
  kind: RowKind,
  order: Pick<TradeTerms, 'fundCode' | 'date' | 'afterCutoff'>,
  figures: Figures,
): TradeTerms | RowErrorReason {
  const { amount, units, nav, fee } = figures;
  if (kind === 'opening' && !(amount && units)) return 'openingNeedsBoth';
  if (!amount && !units) return 'noFigure';
  if (kind === 'cashDividend' && units) return 'cashWithUnits';
  const isDeal = kind === 'buy' || kind === 'sell';
  const isCash = !units && (kind === 'dividend' || kind === 'cashDividend');
  const terms: TradeTerms = {
    fundCode: order.fundCode,
    type: isDeal ? kind : 'dividend',
    date: order.date,
    afterCutoff: isDeal && order.afterCutoff,
    amount: amount || null,
    units: isCash ? 0 : units || null,
    nav: isCash ? null : nav || null,
    fee,
  };
  return kind === 'opening' ? { ...terms, type: 'buy', nav: null, fee: 0, isOpening: true } : terms;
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

  const { seconds } = parsed.date;
  const afterCutoff = type.afterCutoff || (conventions.timesAreOrders && seconds >= CUTOFF_SECONDS);
  const terms = termsOf(type.kind, { fundCode, date, afterCutoff }, figures);
  return typeof terms === 'string'
    ? { line, error: { of: 'row', reason: terms } }
    : { line, terms, accountName, seconds };
}
