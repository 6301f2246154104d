import { groupBy } from '../../common/collections/groupBy';
import { discountedRateE8 } from '../../funds/fees';
import type { FundMarket } from '../../market/dealing';
import type { LedgerAccount } from '../model/account';
import { fundCodesOf, holdingKey, switchLegs, type LedgerTrade } from '../model/trade';
import { foldPositions } from './fold';
import type { Position, PositionTrades } from './position';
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

/** The last replay of each group of positions, by its first trade. */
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

function positionTradesOf({ trades, accounts, markets }: ReplayInputs): PositionTrades[] {
  return [...groupBy(trades, (trade) => trade.fundCode)].flatMap(([code, fundTrades]) => {
    const market = markets.get(code);
    if (!market) return [];
    return [...groupBy(fundTrades, (trade) => trade.accountId)].map(([accountId, own]) => {
      const shareBp = accounts.find(({ id }) => id === accountId)?.buyFeeShareBp;
      return { market, accountId, trades: own, buyRateE8: discountedRateE8(market.fund.terms.buyRateE8 ?? 0, shareBp) };
    });
  });
}

/** Positions that switches link are replayed together. Most are alone. */
function linkedGroups(inputs: ReplayInputs): PositionTrades[][] {
  const groups = new Map(positionTradesOf(inputs).map((own) => [holdingKey(own.trades[0]), [own]]));
  for (const legs of switchLegs(inputs.trades)) {
    const [one, other] = legs.map((leg) => groups.get(holdingKey(leg)));
    if (!one || !other || one === other) continue;
    const joined = [...one, ...other];
    for (const { trades } of joined) groups.set(holdingKey(trades[0]), joined);
  }
  return [...new Set(groups.values())];
}

/** Their order does not matter to a replay, and storing a new trade changes it. */
function areSameTrades(a: readonly LedgerTrade[], b: readonly LedgerTrade[]): boolean {
  if (a.length !== b.length) return false;
  return a.every((trade, place) => trade === b[place]) || new Set([...a, ...b]).size === a.length;
}

function isSame(a: PositionTrades, b: PositionTrades): boolean {
  return (
    a.market.fund === b.market.fund &&
    a.market.calendar === b.market.calendar &&
    a.buyRateE8 === b.buyRateE8 &&
    areSameTrades(a.trades, b.trades)
  );
}

/**
 * One position for each fund in each account, as each platform keeps its own. What any of the caches has is not redone,
 * and the first cache keeps the result.
 */
export function replay(inputs: ReplayInputs, ...caches: ReplayCache[]): Position[] {
  const fold = inputs.trades.some(isLegacy) ? foldUpgraded : foldPositions;
  return linkedGroups(inputs).flatMap((group) => {
    const [key] = group[0].trades;
    const isUnchanged = (last: ReplayedGroup | undefined): boolean =>
      last?.group.length === group.length && group.every((own, place) => isSame(own, last.group[place]));
    const positions = caches.map((cache) => cache.get(key)).find(isUnchanged)?.positions ?? fold(group);
    caches.at(0)?.set(key, { group, positions });
    return positions;
  });
}

/** The stored trades as the replay reads them, which differs only for some that 0.2.1 stored. */
export function upgradedTrades(trades: readonly LedgerTrade[], positions: readonly Position[]): LedgerTrade[] {
  const byId = new Map(positions.flatMap((position) => position.trades.map((trade) => [trade.id, trade] as const)));
  return trades.map((trade) => byId.get(trade.id) ?? trade);
}
