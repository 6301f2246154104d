import { MINUTE_MS } from '../../common/dates';
import { groupBy } from '../../common/collections/groupBy';
import { decimalText } from '../../common/typedNumber';
import type { LedgerAccount } from '../model/account';
import type { Layout } from './read/layout';
import { AFTER_CUTOFF } from './cells/wordCells';
import { inReplayOrder } from '../accounting/events';
import { orderDay, type LedgerTrade } from '../model/trade';

const HEADER = 'date,fundCode,type,amount,units,nav,fee,account';

/** Without it Excel reads the file in the system's own encoding. */
const BYTE_ORDER_MARK = '\ufeff';

// Where Excel splits lines at semicolons, it starts a cell after one too, quoted or not.
const FORMULA_START = /(^|;)(?=[ "]*[-=+@－＝＋＠'–—/／]|(无|n\/a)$)/gi;

/** An apostrophe keeps a text from being a formula, or from reading as an empty cell. */
function guarded(text: string): string {
  return text.replace(FORMULA_START, "$1'");
}

export function unguarded(cell: string): string {
  return cell.replace(/(^|;)'/g, '$1');
}

/** A tab after digits keeps them text in Excel, leading zeros and all, with no formula. */
function textCell(text: string): string {
  const cell = /^\d/.test(text) ? `${guarded(text)}\t` : guarded(text);
  return /[",;\t]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}

function typeCell({ type, units, isOpening, afterCutoff }: LedgerTrade): string {
  if (isOpening) return 'opening';
  return type === 'dividend' && units === null ? 'reinvested dividend' : type + (afterCutoff ? AFTER_CUTOFF : '');
}

/** The order of one day's sells decides how their cost rounds, and rows have no order, so such sells get a time. */
function sellTimes(trades: readonly LedgerTrade[]): Map<LedgerTrade, string> {
  const sells = trades.filter((trade) => trade.type === 'sell');
  const days = groupBy(sells, (sell) => `${sell.accountId} ${sell.fundCode} ${orderDay(sell)}`);
  const timeOf = (place: number): string => ` ${new Date((place + 1) * MINUTE_MS).toISOString().slice(11, 16)}`;
  return new Map(
    [...days.values()].flatMap((own) => (own.length > 1 ? own.map((sell, place) => [sell, timeOf(place)]) : [])),
  );
}

/** Our own header, and on every row a fee to the fen, as nobody types it. */
export function isExport({ columns, mapping, body }: Layout): boolean {
  return (
    columns.map(({ title }) => title).join() === HEADER &&
    body.every(({ cells }) => /^\d+\.\d\d$/.test(cells[mapping.fee ?? -1]))
  );
}

/** The ledger as a file that imports back to the same ledger. */
export function ledgerCsv(trades: readonly LedgerTrade[], accounts: readonly LedgerAccount[]): string {
  const ordered = inReplayOrder(trades);
  const times = sellTimes(ordered);
  const names = new Map(accounts.map(({ id, name }) => [id, textCell(name)]));
  const figure = (scaled: number | null, decimals = 2): string =>
    scaled === null ? '' : decimalText(scaled, decimals);
  const lines = ordered.map((trade) =>
    [
      trade.date + (times.get(trade) ?? ''),
      textCell(trade.fundCode),
      typeCell(trade),
      figure(trade.amount),
      figure(trade.units),
      figure(trade.nav, 4),
      figure(trade.fee),
      names.get(trade.accountId),
    ].join(),
  );
  return `${BYTE_ORDER_MARK}${[HEADER, ...lines].join('\r\n')}\r\n`;
}
