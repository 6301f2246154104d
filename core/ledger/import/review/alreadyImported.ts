import { groupBy } from '../../../common/collections/groupBy';
import { dealingFor, type FundMarket } from '../../../market/dealing';
import { isTradePosting, type TradePosting } from '../../accounting/posting';
import { replay, type ReplayInputs } from '../../accounting/replay';
import { DEFAULT_ACCOUNT_ID } from '../../model/account';
import {
  CONFIRMED_WITHIN_DAYS,
  dealingPlace,
  orderDay,
  holdingKey,
  tradeKind,
  type LedgerTrade,
  type TradeTerms,
} from '../../model/trade';
import type { FileTrade } from '../read/rows';

/** What a trade does, whether or not it is part of a switch, since a file may list only one leg. */
export function kindKey(terms: TradeTerms): string {
  if (terms.isAdjustment) return `adjustment-${terms.type}`;
  return terms.dividendChoice ?? (terms.switchId === undefined ? tradeKind(terms) : terms.type);
}

function subjectOf(trade: LedgerTrade): string {
  return `${holdingKey(trade)} ${kindKey(trade)}`;
}

/** A row is a trade of the ledger if they have the same key. Null where a key does not apply. */
type MatchKey = (trade: LedgerTrade) => string | null;

const EXACT_KEY: MatchKey = (trade) =>
  `${subjectOf(trade)} ${trade.date} ${trade.afterCutoff} ${trade.dividendChoice ?? [trade.amount, trade.units, trade.fee].join()}`;

/** It came from this very row, and has been edited since. */
const ID_KEY: MatchKey = (trade) => trade.id;

/** It was typed without its fee, or on the evening before the day that the platform gives. */
const FIGURE_KEYS = [({ date }: LedgerTrade) => date, orderDay].flatMap((dayOf) =>
  (['amount', 'units'] as const).map(
    (figure): MatchKey =>
      (trade) =>
        trade[figure] ? `${subjectOf(trade)} ${dayOf(trade)} ${trade[figure]}` : null,
  ),
);

function withDerivedFigures({ trade, figures }: TradePosting): LedgerTrade {
  return figures ? { ...trade, amount: figures.amountFen, units: figures.unitsE2, nav: figures.navE4 } : trade;
}

export interface Unmatched {
  rows: LedgerTrade[];
  /** The ledger's trades that no row matches. */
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

function withoutMatches({ rows, free }: Unmatched, keyOf: MatchKey): Unmatched {
  if (rows.length === 0 || free.length === 0) return { rows, free };
  const alike = groupBy(free, keyOf);
  const left = rows.filter((row) => {
    const key = keyOf(row);
    return key === null || !alike.get(key)?.pop();
  });
  return { rows: left, free: [...alike.values()].flat() };
}

/** The file's trades that the ledger lacks. A trade matches at most one row, so two identical rows stay two trades. */
export function withoutAlreadyImported(fromFile: readonly LedgerTrade[], ledger: ReplayInputs): Unmatched {
  let unmatched = [EXACT_KEY, ID_KEY].reduce(withoutMatches, { rows: [...fromFile], free: [...ledger.trades] });
  if (unmatched.rows.length === 0 || unmatched.free.length === 0) return unmatched;

  const postings = replay(ledger).flatMap((position) => position.postings.filter(isTradePosting));
  const asReplayed = (tradeOf: (posting: TradePosting) => LedgerTrade): Unmatched => {
    const freeIds = new Set(unmatched.free.map(({ id }) => id));
    return { ...unmatched, free: postings.filter(({ trade }) => freeIds.has(trade.id)).map(tradeOf) };
  };
  unmatched = withoutMatches(
    asReplayed(({ trade }) => trade),
    EXACT_KEY,
  );
  unmatched = FIGURE_KEYS.reduce(withoutMatches, asReplayed(withDerivedFigures));
  return withoutConfirmations(unmatched.rows, unmatched.free, ledger.markets);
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
