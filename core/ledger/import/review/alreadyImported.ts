import { groupBy } from '../../../common/collections/groupBy';
import { dealingFor, type FundMarket } from '../../../market/dealing';
import { DEFAULT_ACCOUNT_ID } from '../../model/account';
import {
  CONFIRMED_WITHIN_DAYS,
  dealingPlace,
  orderDay,
  pricedAt,
  tradeKind,
  type LedgerTrade,
  type TradeTerms,
} from '../../model/trade';
import type { FileTrade } from '../read/rows';

function subjectOf(trade: LedgerTrade): string {
  return `${trade.accountId} ${trade.fundCode} ${tradeKind(trade)}`;
}

/** The ways in which a row can be a trade of the ledger, surest first. Null where a way does not apply. */
const LIKENESSES: ((trade: LedgerTrade) => string | null)[] = [
  (trade) => `${subjectOf(trade)} ${trade.date} ${trade.afterCutoff} ${trade.amount} ${trade.units} ${trade.fee}`,
  // It came from this very row, and has been edited since.
  (trade) => trade.id,
  // It was typed without its fee, or on the evening before the day that the platform gives.
  ...[({ date }: LedgerTrade) => date, orderDay].flatMap((dayOf) =>
    (['amount', 'units'] as const).map(
      (figure) => (trade: LedgerTrade) =>
        trade[figure] ? `${subjectOf(trade)} ${dayOf(trade)} ${trade[figure]}` : null,
    ),
  ),
];

function asReplayed(trade: LedgerTrade, market: FundMarket | undefined): LedgerTrade {
  const isPending = market && (trade.amount === null || trade.units === null);
  return isPending ? pricedAt(trade, dealingFor(market, orderDay(trade))?.navE4 ?? null) : trade;
}

export interface Unmatched {
  rows: LedgerTrade[];
  /** The ledger's trades that no row answers for. */
  free: LedgerTrade[];
}

/** A row is surely its twin's confirmation when both deal on one day, or it has the twin's NAV and not its own date's. */
function withoutConfirmations(
  rows: LedgerTrade[],
  free: LedgerTrade[],
  markets: ReadonlyMap<string, FundMarket>,
): Unmatched {
  const sizeOf = (trade: LedgerTrade): string =>
    `${subjectOf(trade)} ${trade.type === 'sell' ? trade.units : trade.amount}`;
  const entered = groupBy(
    free.filter((trade) => trade.importedAt === undefined),
    sizeOf,
  );
  const confirmed = new Set<LedgerTrade>();
  const isConfirmation = (row: LedgerTrade): boolean => {
    const [alike, market] = [entered.get(sizeOf(row)), markets.get(row.fundCode)];
    if (!alike || !market) return false;
    const day = orderDay(row);
    const place = alike.findIndex(
      (trade) =>
        orderDay(trade) < day &&
        dealingPlace(row, market.calendar) - dealingPlace(trade, market.calendar) <= CONFIRMED_WITHIN_DAYS,
    );
    if (place < 0) return false;
    const [twin] = alike.splice(place, 1);
    const [dealt, twinDealt] = [day, orderDay(twin)].map((each) => dealingFor(market, each));
    const isSure =
      (!!dealt && dealt.day === twinDealt?.day) ||
      (row.nav === twin.nav && row.nav !== dealt?.navE4 && (row.nav !== null || row.units === 0));
    if (isSure) confirmed.add(twin);
    return isSure;
  };
  const left = entered.size === 0 ? rows : rows.filter((row) => !isConfirmation(row));
  return { rows: left, free: free.filter((trade) => !confirmed.has(trade)) };
}

/** The file's trades that the ledger lacks. Each of its trades answers for one row, so two alike rows stay two. */
export function withoutAlreadyImported(
  fromFile: readonly LedgerTrade[],
  ledger: readonly LedgerTrade[],
  markets: ReadonlyMap<string, FundMarket>,
): Unmatched {
  let rows = [...fromFile];
  let free = ledger.map((trade) => asReplayed(trade, markets.get(trade.fundCode)));
  for (const likenessOf of LIKENESSES) {
    if (rows.length === 0 || free.length === 0) break;
    const alike = groupBy(free, likenessOf);
    rows = rows.filter((row) => {
      const likeness = likenessOf(row);
      return likeness === null || !alike.get(likeness)?.pop();
    });
    free = [...alike.values()].flat();
  }
  return withoutConfirmations(rows, free, markets);
}

/**
 * Where the rows with no account belong, if the file shows it. Beside rows that name theirs, as in an export, it is the
 * default one. Otherwise it is the one that has most of them already, so that a file is not imported beside itself.
 */
export function accountHolding(rows: readonly FileTrade[], ledger: readonly LedgerTrade[]): string | undefined {
  if (rows.some((row) => row.accountName)) return DEFAULT_ACCOUNT_ID;
  if (ledger.length === 0) return undefined;
  const keyOf = (terms: TradeTerms, size: number | null): string =>
    `${terms.fundCode} ${terms.type} ${terms.date} ${size}`;
  const inFile = new Set(rows.map(({ terms }) => keyOf(terms, terms.amount ?? terms.units)));
  const found = ledger.filter(
    (trade) => inFile.has(keyOf(trade, trade.amount)) || inFile.has(keyOf(trade, trade.units)),
  );
  const [most] = [...groupBy(found, (trade) => trade.accountId).values()].sort((a, b) => b.length - a.length);
  const accountId = most?.[0].accountId;
  const heldCount = ledger.filter((trade) => trade.accountId === accountId).length;
  return 2 * most?.length >= Math.min(rows.length, heldCount) ? accountId : undefined;
}
