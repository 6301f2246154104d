import { groupBy } from '../../common/collections/groupBy';
import { decimalText } from '../../common/typedNumber';
import type { LedgerAccount } from '../model/account';
import type { Layout } from './read/layout';
import { AFTER_CUTOFF } from './cells/typeWords';
import { inReplayOrder } from '../accounting/events';
import { holdingKey, orderDay, switchLegs, tradeKind, type LedgerTrade, type TradeKind } from '../model/trade';

const LEGACY_HEADER = 'date,fundCode,type,amount,units,nav,fee,account';
const HEADER = `${LEGACY_HEADER},boughtOn`;

/** Without it Excel reads the file in the system's own encoding. */
const BYTE_ORDER_MARK = '\ufeff';

// Where Excel splits lines at semicolons, it starts a cell after one too, quoted or not.
const FORMULA_START = /(^|;)(?=[ "]*[-=+@－＝＋＠'–—/／]|(无|n\/a)$)/gi;

/** An apostrophe keeps a text from being a formula, or from reading as an empty cell. */
function guarded(text: string): string {
  return text.replace(FORMULA_START, "$1'");
}

export function withoutFormulaEscape(cell: string): string {
  return cell.replace(/(^|;)'/g, '$1');
}

/** A tab after digits keeps them text in Excel, leading zeros and all, with no formula. */
function textCell(text: string): string {
  const cell = /^\d/.test(text) ? `${guarded(text)}\t` : guarded(text);
  return /[",;\t]/.test(cell) ? `"${cell.replaceAll('"', '""')}"` : cell;
}

function typeWord(trade: LedgerTrade): string {
  const all = trade.isSellAll ? ' all' : '';
  const words: Record<TradeKind, string> = {
    buy: 'buy',
    sell: `sell${all}`,
    switchOut: `switch out${all}`,
    switchIn: 'switch in',
    cashDividend: 'dividend',
    reinvestedDividend: trade.units === null ? 'reinvested dividend' : 'dividend',
    dividendChoice: `dividends ${trade.dividendChoice}`,
    opening: 'opening',
    adjustment: 'adjust',
  };
  return words[tradeKind(trade)];
}

function figureCells(trade: LedgerTrade): string[] {
  const cell = (scaled: number | null, decimals = 2): string =>
    scaled === null || trade.dividendChoice ? '' : decimalText(scaled, decimals);
  const sign = trade.isAdjustment && trade.type === 'sell' ? '-' : '';
  return [cell(trade.amount), sign + cell(trade.units), cell(trade.nav, 4), cell(trade.fee)];
}

const SECONDS_A_MINUTE = 60;

/**
 * Rows have no order, so a time of day keeps what depends on one. Its minutes order one day's sells or
 * dividends, since each changes the next. Its seconds pair the two legs of a switch.
 */
function timesOf(trades: readonly LedgerTrade[]): Map<LedgerTrade, string> {
  const seconds = new Map<LedgerTrade, number>();
  const ordered = trades.filter((trade) => trade.type !== 'buy' || trade.isAdjustment);
  for (const own of groupBy(ordered, (trade) => `${holdingKey(trade)} ${orderDay(trade)}`).values())
    if (own.length > 1) own.forEach((trade, place) => seconds.set(trade, (place + 1) * SECONDS_A_MINUTE));
  switchLegs(trades).forEach((legs, place) => {
    const shared = Math.max(...legs.map((leg) => seconds.get(leg) ?? 0)) + 1 + (place % (SECONDS_A_MINUTE - 1));
    for (const leg of legs) seconds.set(leg, shared);
  });
  const timeOf = (count: number): string => new Date(count * 1000).toISOString().slice(11, 19).replace(/:00$/, '');
  return new Map([...seconds].map(([trade, count]) => [trade, ` ${timeOf(count)}`]));
}

/** An export has our own header, and every fee to the fen, as nobody types it. 0.2.1 wrote a fee on every row. */
export function exportFormatOf({ columns, mapping, body }: Layout): 'current' | 'legacy' | null {
  const header = columns.map(({ title }) => title).join();
  const hasFees = (pattern: RegExp): boolean => body.every(({ cells }) => pattern.test(cells[mapping.fee ?? -1] ?? ''));
  if (header === HEADER && hasFees(/^(\d+\.\d\d)?$/)) return 'current';
  return header === LEGACY_HEADER && hasFees(/^\d+\.\d\d$/) ? 'legacy' : null;
}

/** The ledger as a file that imports back to the same ledger. What the replay derives is left blank. */
export function ledgerCsv(trades: readonly LedgerTrade[], accounts: readonly LedgerAccount[]): string {
  const ordered = inReplayOrder(trades);
  const times = timesOf(ordered);
  const names = new Map(accounts.map(({ id, name }) => [id, textCell(name)]));
  const lines = ordered.map((trade) =>
    [
      trade.date + (times.get(trade) ?? ''),
      textCell(trade.fundCode),
      typeWord(trade) + (trade.afterCutoff ? AFTER_CUTOFF : ''),
      ...figureCells(trade),
      names.get(trade.accountId),
      trade.boughtOn,
    ].join(),
  );
  return `${BYTE_ORDER_MARK}${[HEADER, ...lines].join('\r\n')}\r\n`;
}
