import { epochDay, type EpochDay } from '../../../common/dates';
import { E9 } from '../../../common/money';
import type { FundMarket } from '../../../market/dealing';
import { MATCH_WITHIN_DAYS } from '../../accounting/dividends';
import { kindKey } from '../../matching/sameTrade';
import { DEFAULT_ACCOUNT_ID } from '../../model/account';
import { orderDay, type LedgerTrade } from '../../model/trade';
import type { FileTrade } from '../read/rows';
import type { Outcome, RowError } from '../rowOutcomes';
import { pricedTerms, type PricingContext } from './pricing';

/** A row on its way through the review. Each step settles some rows, and those that none settles are new. */
export interface Entry {
  row: FileTrade;
  trade: LedgerTrade;
  outcome: Outcome | null;
}

export function unsettled(entries: readonly Entry[]): Entry[] {
  return entries.filter(({ outcome }) => outcome === null);
}

export function tradesOf(entries: readonly Entry[]): LedgerTrade[] {
  return entries.map(({ trade }) => trade);
}

export function refuse(entry: Entry, error: RowError): void {
  entry.outcome = { status: 'refused', error };
}

/** The row as it is written, which its id is made from. Stored ids depend on every character of it. */
export function contentOf({ terms }: FileTrade): string {
  const { date, fundCode, afterCutoff, amount, units, nav, fee } = terms;
  return `${date} ${fundCode} ${kindKey(terms)} ${+afterCutoff} ${amount} ${units} ${nav} ${fee ?? 0}`;
}

interface SortedRow {
  row: FileTrade;
  day: EpochDay;
  /** Made only for a row that shares its day and time with another. */
  text?: string;
}

/** By date, time and content, so that the order of a file's rows changes nothing. */
function inOwnOrder(rows: readonly FileTrade[]): SortedRow[] {
  const textOf = (sorted: SortedRow): string => (sorted.text ??= `${contentOf(sorted.row)} ${sorted.row.accountName}`);
  const byText = (a: SortedRow, b: SortedRow): number => (textOf(a) < textOf(b) ? -1 : Number(textOf(a) > textOf(b)));
  return rows
    .map((row) => ({ row, day: orderDay(row.terms) }))
    .sort((a, b) => a.day - b.day || a.row.seconds - b.row.seconds || byText(a, b));
}

function isFeedsSplit({ type, terms }: FileTrade, { fund }: FundMarket): boolean {
  const isNear = (day: number): boolean => Math.abs(day - epochDay(terms.date)) <= MATCH_WITHIN_DAYS;
  return !!type.isSplit && fund.series.events.some(({ day, splitE9 }) => splitE9 !== E9 && isNear(day));
}

/** Each row as a trade on its dealing day, still without its account and id. */
export function entriesOf(
  rows: readonly FileTrade[],
  markets: ReadonlyMap<string, FundMarket>,
  context: PricingContext & { nowMs: number; schema: LedgerTrade['schema'] },
): Entry[] {
  const { nowMs, schema } = context;
  return inOwnOrder(rows).map(({ row }, place) => {
    const market = markets.get(row.terms.fundCode);
    const priced = market && pricedTerms(row, market, context);
    const terms = typeof priced === 'object' ? priced : row.terms;
    const trade = {
      id: '',
      accountId: DEFAULT_ACCOUNT_ID,
      createdAt: nowMs + place,
      importedAt: nowMs,
      schema,
      ...terms,
    };
    const entry: Entry = { row, trade, outcome: null };
    if (row.voidError) refuse(entry, row.voidError);
    else if (!market) refuse(entry, { of: 'fund', code: trade.fundCode });
    else if (typeof priced === 'string') refuse(entry, { of: 'row', reason: priced });
    else if (isFeedsSplit(row, market)) entry.outcome = { status: 'passedOver', reason: 'splitInFeed' };
    return entry;
  });
}
