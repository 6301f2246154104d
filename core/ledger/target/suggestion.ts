import { shanghaiDate, shanghaiDay, type EpochDay } from '../../common/dates';
import { sum } from '../../common/math/sum';
import { mulDiv, unitsE2For, worthFen, type Fen, type UnitsE2 } from '../../common/money';
import { buyFeeFen, discountedRateE8 } from '../../funds/fees';
import { isTradingDay } from '../../market/calendar';
import type { FundMarket } from '../../market/dealing';
import { splitAmountFen, WHOLE_BP } from '../../portfolios/mix';
import { TRADE_SCHEMA, type LedgerTrade } from '../model/trade';
import { lotStatus, saleQuote, type SaleQuote } from '../reports/saleQuote';
import { driftsOf, type FundDrift } from './drift';
import type { ProjectedHolding, Projection } from './projection';

/** No platform takes a smaller order. */
const MIN_TRADE_FEN = 100;

export interface SuggestionOptions {
  newCashFen: Fen;
  maySell: boolean;
  /** The account's share of list buying rates. */
  buyFeeShareBp?: number;
}

interface Order {
  market: FundMarket;
  /** Cash paid with the fee, or cash received after it. */
  cashFen: Fen;
  feeFen: Fen;
}

export type SuggestedSell = Order & SaleQuote & { type: 'sell'; unitsE2: UnitsE2; isSellAll: boolean };
export type SuggestedTrade = SuggestedSell | (Order & { type: 'buy' });

/** Why a trade that the target calls for is not suggested, or only in part. */
export type Obstacle = { fundCode: string } & (
  { kind: 'closed' | 'noNav' } | { kind: 'locked'; unitsE2: UnitsE2; firstUnlockDay: EpochDay }
);

/** At the latest NAVs. */
export interface Suggestion {
  /** Sells first. */
  trades: SuggestedTrade[];
  obstacles: Obstacle[];
  /** Cash that no fund below its target can take. */
  leftOverFen: Fen;
  driftsAfter: FundDrift[];
}

/** `gapFen` is what the holding lacks of its target, and is negative for an excess. */
type Gap = ProjectedHolding & { gapFen: Fen };

interface Excess {
  holding: Gap;
  market: FundMarket;
  unlockedE2: UnitsE2;
  sellableFen: Fen;
  obstacle: Obstacle | null;
}

function latestNavE4({ fund: { series } }: FundMarket): number {
  return series.navE4[series.navE4.length - 1];
}

function excessOf(holding: Gap, market: FundMarket, sellDay: EpochDay): Excess {
  const { fundCode, lots, gapFen } = holding;
  const locked = lots.map((lot) => lotStatus(market, lot, sellDay)).filter((lot) => lot.unlockDay !== null);
  const unitsE2 = sum(locked, (lot) => lot.unitsE2);
  const unlockedE2 = sum(lots, (lot) => lot.unitsE2) - unitsE2;
  const sellableFen = Math.min(-gapFen, worthFen(unlockedE2, latestNavE4(market)));
  const firstUnlockDay = sellableFen < -gapFen ? (locked.at(0)?.unlockDay ?? null) : null;
  const obstacle = firstUnlockDay === null ? null : ({ kind: 'locked', fundCode, unitsE2, firstUnlockDay } as const);
  return { holding, market, unlockedE2, sellableFen, obstacle };
}

/** Raises up to `neededFen`, from each excess in proportion. */
function sellsOf(excesses: readonly Excess[], neededFen: Fen, projection: Projection): SuggestedSell[] {
  const { holdings, pendingFeesFen, dealingDay } = projection;
  const availableFen = sum(excesses, ({ sellableFen }) => sellableFen);
  const raisedFen = Math.min(neededFen, availableFen);
  // Fees leave a little drift of their own. Closing that would call for new trades as soon as the last were recorded.
  if (raisedFen <= pendingFeesFen) return [];
  // Weights are whole basis points, so a smaller excess is only their rounding.
  const minSoldFen = Math.max(MIN_TRADE_FEN, sum(holdings, ({ valueFen }) => valueFen) / WHOLE_BP);
  return excesses.flatMap(({ holding, market, unlockedE2, sellableFen, obstacle }) => {
    const soldFen = mulDiv(sellableFen, raisedFen, availableFen);
    const isSellAll = soldFen === holding.valueFen && obstacle === null;
    const unitsE2 = isSellAll ? unlockedE2 : Math.min(unlockedE2, unitsE2For(soldFen, latestNavE4(market)));
    if (unitsE2 === 0 || (soldFen < minSoldFen && !isSellAll)) return [];
    return { type: 'sell', market, unitsE2, isSellAll, ...saleQuote(market, holding.lots, unitsE2, dealingDay) };
  });
}

/** Shares cash among the shortfalls in proportion. */
function buysOf(shortfalls: readonly Gap[], cashFen: Fen, shareBp: number | undefined): SuggestedTrade[] {
  const amountsFen = splitAmountFen(
    shortfalls.map(({ fundCode, gapFen }) => ({ fundCode, weight: gapFen })),
    cashFen,
  );
  return shortfalls.flatMap(({ market }, place) => {
    const paidFen = amountsFen[place];
    if (!market || paidFen < MIN_TRADE_FEN) return [];
    const feeFen = buyFeeFen(paidFen, discountedRateE8(market.fund.terms.buyRateE8 ?? 0, shareBp));
    return { type: 'buy', market, cashFen: paidFen, feeFen };
  });
}

function obstacleOf({ fundCode, market, gapFen }: Gap): Obstacle | null {
  if (!market) return { fundCode, kind: 'noNav' };
  return gapFen > 0 && market.fund.terms.buyStatus === 'closed' ? { fundCode, kind: 'closed' } : null;
}

function valueChangeFen({ type, cashFen, feeFen }: SuggestedTrade): Fen {
  return (type === 'buy' ? cashFen : -cashFen) - feeFen;
}

/** The trades that bring an account to its target. New cash fills shortfalls before anything is sold. */
export function suggestTrades(projection: Projection, options: SuggestionOptions): Suggestion {
  const { holdings, dealingDay } = projection;
  const { newCashFen, maySell, buyFeeShareBp } = options;
  const targetsFen = splitAmountFen(holdings, sum(holdings, ({ valueFen }) => valueFen) + newCashFen);
  const gaps = holdings.map((holding, place) => ({ ...holding, gapFen: targetsFen[place] - holding.valueFen }));
  const shortfalls = gaps.filter((gap) => gap.gapFen > 0 && !obstacleOf(gap));
  const excesses = gaps.flatMap((gap) =>
    maySell && gap.market && gap.gapFen < 0 ? excessOf(gap, gap.market, dealingDay) : [],
  );

  const shortFen = sum(shortfalls, ({ gapFen }) => gapFen);
  const sells = sellsOf(excesses, shortFen - newCashFen, projection);
  const availableFen = newCashFen + sum(sells, ({ cashFen }) => cashFen);
  const buys = buysOf(shortfalls, Math.min(availableFen, shortFen), buyFeeShareBp);
  const trades = [...sells, ...buys];
  const unspentFen = availableFen - sum(buys, ({ cashFen }) => cashFen);
  const holdingsAfter = holdings.map((holding) => {
    const own = trades.filter(({ market }) => market === holding.market);
    return { ...holding, valueFen: holding.valueFen + sum(own, valueChangeFen) };
  });
  return {
    trades,
    obstacles: [...gaps.map(obstacleOf), ...excesses.map(({ obstacle }) => obstacle)].filter((each) => each !== null),
    leftOverFen: unspentFen < MIN_TRADE_FEN ? 0 : unspentFen,
    driftsAfter: driftsOf(holdingsAfter),
  };
}

/** The suggested trades as orders placed at `createdAt`. They state no NAV or fee, so each is pending until it is dealt. */
export function pendingTradesOf(
  trades: readonly SuggestedTrade[],
  dealingDay: EpochDay,
  { id, accountId, createdAt }: Pick<LedgerTrade, 'id' | 'accountId' | 'createdAt'>,
): LedgerTrade[] {
  const today = shanghaiDay(createdAt);
  return trades.map((trade, place) => ({
    ...{ id: `${id}-${place}`, accountId, createdAt, nav: null, fee: null },
    schema: TRADE_SCHEMA,
    fundCode: trade.market.fund.code,
    type: trade.type,
    date: shanghaiDate(createdAt),
    afterCutoff: dealingDay > today && isTradingDay(trade.market.calendar, today),
    amount: trade.type === 'buy' ? trade.cashFen : null,
    units: trade.type === 'sell' && !trade.isSellAll ? trade.unitsE2 : null,
    isSellAll: (trade.type === 'sell' && trade.isSellAll) || undefined,
  }));
}
