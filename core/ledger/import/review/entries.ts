import { epochDay } from '../../../common/dates';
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
  /** The row as it is written, which its id is made from. */
  content: string;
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

/** By date, time and content, so that the order of a file's rows changes nothing. */
function inOwnOrder(rows: readonly FileTrade[]): Pick<Entry, 'row' | 'content'>[] {
  return rows
    .map((row) => {
      const { date, fundCode, afterCutoff, amount, units, nav, fee } = row.terms;
      const content = `${date} ${fundCode} ${kindKey(row.terms)} ${+afterCutoff} ${amount} ${units} ${nav} ${fee ?? 0}`;
      return { row, content, day: orderDay(row.terms), text: `${content} ${row.accountName}` };
    })
    .sort((a, b) => a.day - b.day || a.row.seconds - b.row.seconds || (a.text < b.text ? -1 : Number(a.text > b.text)));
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
  return inOwnOrder(rows).map(({ row, content }, place) => {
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
    const entry: Entry = { row, content, trade, outcome: null };
    if (row.voidError) refuse(entry, row.voidError);
    else if (!market) refuse(entry, { of: 'fund', code: trade.fundCode });
    else if (typeof priced === 'string') refuse(entry, { of: 'row', reason: priced });
    else if (isFeedsSplit(row, market)) entry.outcome = { status: 'passedOver', reason: 'splitInFeed' };
    return entry;
  });
}
