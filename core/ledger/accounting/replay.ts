import { groupBy } from '../../common/collections/groupBy';
import { discountedRateE8 } from '../../funds/fees';
import type { FundMarket } from '../../market/dealing';
import { DEFAULT_ACCOUNT_ID, type LedgerAccount } from '../model/account';
import { fundCodesOf, holdingKey, switchLegs, type LedgerTrade } from '../model/trade';
import { byEntry } from './events';
import { foldPositions } from './fold';
import type { Position, PositionTrades } from './position';
import type { Posting } from './posting';
import { foldUpgraded, isLegacy } from './upgrade';

/** All that a ledger's figures follow from. Trades in a fund that has no market here are left out. */
export interface ReplayInputs<Market = FundMarket> {
  trades: readonly LedgerTrade[];
  accounts: readonly LedgerAccount[];
  markets: ReadonlyMap<string, Market>;
}

interface ReplayedGroup {
  group: PositionTrades[];
  positions: Position[];
}

/** The last replay of each group of positions, by one of its trades. */
export type ReplayCache = WeakMap<LedgerTrade, ReplayedGroup>;

/** These funds, and all that switches link them to. A fund's figures can depend on the cash switched into it. */
export function linkedFundCodes(trades: readonly LedgerTrade[], codes: readonly string[]): string[] {
  const linked = new Set(codes);
  const switches = switchLegs(trades).map(fundCodesOf);
  // A set's iterator also visits what is added on the way.
  for (const code of linked)
    for (const pair of switches) if (pair.includes(code)) pair.forEach((each) => linked.add(each));
  return [...linked].sort();
}

function defaultAccountFirst([a]: [string, unknown], [b]: [string, unknown]): number {
  return Number(b === DEFAULT_ACCOUNT_ID) - Number(a === DEFAULT_ACCOUNT_ID) || (a < b ? -1 : 1);
}

/** By fund code and then by account, so that the order in which the trades are stored changes nothing. */
function positionTradesOf({ trades, accounts, markets }: ReplayInputs): PositionTrades[] {
  const byFund = new Map([...markets.keys()].sort().map((code) => [code, new Map<string, LedgerTrade[]>()]));
  for (let place = 0; place < trades.length; place++) {
    const trade = trades[place];
    const byAccount = byFund.get(trade.fundCode);
    const own = byAccount?.get(trade.accountId);
    if (own) own.push(trade);
    else byAccount?.set(trade.accountId, [trade]);
  }
  return [...byFund].flatMap(([code, byAccount]) => {
    const market = markets.get(code);
    if (!market) return [];
    return [...byAccount].sort(defaultAccountFirst).map(([accountId, own]) => {
      const shareBp = accounts.find(({ id }) => id === accountId)?.buyFeeShareBp;
      return { market, accountId, trades: own, buyRateE8: discountedRateE8(market.fund.terms.buyRateE8 ?? 0, shareBp) };
    });
  });
}

/** Positions that switches link are replayed together. Most are alone. */
function linkedGroups(inputs: ReplayInputs): PositionTrades[][] {
  const all = positionTradesOf(inputs);
  const keyOf = ({ trades }: PositionTrades): string => holdingKey(trades[0]);
  const linkedKeys = new Map(all.map(keyOf).map((key) => [key, [key]]));
  for (const legs of switchLegs(inputs.trades)) {
    const [one, other] = legs.map((leg) => linkedKeys.get(holdingKey(leg)));
    if (!one || !other || one === other) continue;
    const joined = [...one, ...other];
    for (const key of joined) linkedKeys.set(key, joined);
  }
  return [...groupBy(all, (own) => linkedKeys.get(keyOf(own))).values()];
}

/** The trade that was entered first, so that neither their order nor a new trade changes it. */
function cacheKeyOf([{ trades }]: readonly PositionTrades[]): LedgerTrade {
  return trades.reduce((first, trade) => (byEntry(trade, first) < 0 ? trade : first));
}

/** Their order does not matter to a replay, and storing a new trade changes it. */
function areSameTrades(a: readonly LedgerTrade[], b: readonly LedgerTrade[]): boolean {
  if (a.length !== b.length) return false;
  return a.every((trade, place) => trade === b[place]) || new Set(a.concat(b)).size === a.length;
}

function isSame(a: PositionTrades, b: PositionTrades): boolean {
  return (
    a.market.fund === b.market.fund &&
    a.market.calendar === b.market.calendar &&
    a.buyRateE8 === b.buyRateE8 &&
    areSameTrades(a.trades, b.trades)
  );
}

/** Beyond its own trades, a position depends only on the cash that switches bring into it. */
function hasSamePostings(a: Position, b: Position): boolean {
  const isSameSwitchIn = ({ kind, day, cashFen }: Posting, place: number): boolean =>
    kind !== 'switchIn' || (day === b.postings[place].day && cashFen === b.postings[place].cashFen);
  return a.postings.length === b.postings.length && isSame(a, b) && a.postings.every(isSameSwitchIn);
}

/** Where a change left a linked position as it was, it stays the same object, so its reports are not redone either. */
function keepingUnchanged(positions: Position[], earlier: readonly ReplayedGroup[]): Position[] {
  const known = earlier.flatMap((last) => last.positions);
  return positions.map((position) => known.find((each) => hasSamePostings(position, each)) ?? position);
}

/**
 * One position for each fund in each account, as each platform keeps its own. What any of the caches has is not redone,
 * and the first cache keeps the result.
 */
export function replay(inputs: ReplayInputs, ...caches: ReplayCache[]): Position[] {
  const fold = inputs.trades.some(isLegacy) ? foldUpgraded : foldPositions;
  return linkedGroups(inputs).flatMap((group) => {
    const key = cacheKeyOf(group);
    const earlier = caches.flatMap((cache) => cache.get(key) ?? []);
    const isUnchanged = (last: ReplayedGroup): boolean =>
      last.group.length === group.length && group.every((own, place) => isSame(own, last.group[place]));
    const positions = earlier.find(isUnchanged)?.positions ?? keepingUnchanged(fold(group), earlier);
    caches.at(0)?.set(key, { group, positions });
    return positions;
  });
}

/** The stored trades as the replay reads them, which differs only for some that 0.2.1 stored. */
export function upgradedTrades(trades: readonly LedgerTrade[], positions: readonly Position[]): LedgerTrade[] {
  const byId = new Map(positions.flatMap((position) => position.trades.map((trade) => [trade.id, trade] as const)));
  return trades.map((trade) => byId.get(trade.id) ?? trade);
}
