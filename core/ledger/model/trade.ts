import { epochDay, type EpochDay, type IsoDate } from '../../common/dates';
import { unitsE2For, worthFen, type Fen, type NavE4, type UnitsE2 } from '../../common/money';
import { groupBy } from '../../common/collections/groupBy';

export const TRADE_TYPES = ['buy', 'sell', 'dividend'] as const;

export type TradeType = (typeof TRADE_TYPES)[number];

export const MAX_TRADES = 10_000;
export const MAX_TRADE_FEN = 1e12;
export const MAX_TRADE_UNITS_E2 = 1e14;
export const MAX_NAV_E4 = 1e9;
export const EARLIEST_TRADE_DATE = '1990-01-01';

/** The buy of a switch is ordered at most this many days after its sell. */
export const MAX_SWITCH_DAYS = 10;

export const DIVIDEND_CHOICES = ['cash', 'reinvest'] as const;

export type DividendChoice = (typeof DIVIDEND_CHOICES)[number];

/**
 * What a user or a file states of a trade. A figure that is null is derived at each replay, so it follows a NAV that
 * arrives or is corrected later. A cash dividend has 0 units.
 */
export interface TradeTerms {
  fundCode: string;
  type: TradeType;
  date: IsoDate;
  /** Ordered after 15:00, so it counts as the next day's order. */
  afterCutoff: boolean;
  /** Cash paid with the fee, cash received after the fee, or a dividend's payout. */
  amount: Fen | null;
  units: UnitsE2 | null;
  nav: NavE4 | null;
  fee: Fen | null;
  /** A buy that stands for all that came before: the units held at the date's close, and their total cost. */
  isOpening?: true;
  /** When an opening balance's units were bought. Without it, they count as long held. */
  boughtOn?: IsoDate;
  /** A sell of whatever is held at that point. */
  isSellAll?: true;
  /** Units added (a buy) or taken away (a sell), with no cash and no change of cost. */
  isAdjustment?: true;
  /** A dividend with no payout of its own, which says how dividends are taken from its date on. */
  dividendChoice?: DividendChoice;
  /** Shared by a sell and the buy that its cash pays for. It is the sell's id. */
  switchId?: string;
}

export const TRADE_SCHEMA = 2;

export interface LedgerTrade extends TradeTerms {
  id: string;
  /** Milliseconds. It only orders one day's trades of one type. */
  createdAt: number;
  accountId: string;
  /** When the import that brought it ran, in milliseconds. It is how that import is known, and undone. */
  importedAt?: number;
  /** Absent from a trade that 0.2.1 stored, which the replay upgrades. */
  schema?: typeof TRADE_SCHEMA;
}

export interface TradeFigures {
  amountFen: Fen;
  unitsE2: UnitsE2;
  navE4: NavE4 | null;
  feeFen: Fen;
}

/** What a trade means: its stored type, told apart by the added fields. */
export type TradeKind =
  | 'buy'
  | 'sell'
  | 'switchOut'
  | 'switchIn'
  | 'cashDividend'
  | 'reinvestedDividend'
  | 'dividendChoice'
  | 'opening'
  | 'adjustment';

export function tradeKind(terms: TradeTerms): TradeKind {
  if (terms.isOpening) return 'opening';
  if (terms.isAdjustment) return 'adjustment';
  if (terms.switchId !== undefined) return terms.type === 'sell' ? 'switchOut' : 'switchIn';
  if (terms.type !== 'dividend') return terms.type;
  if (terms.dividendChoice) return 'dividendChoice';
  return terms.units === 0 ? 'cashDividend' : 'reinvestedDividend';
}

export const TYPE_OF_KIND: Record<TradeKind, TradeType> = {
  buy: 'buy',
  switchIn: 'buy',
  opening: 'buy',
  adjustment: 'buy',
  sell: 'sell',
  switchOut: 'sell',
  cashDividend: 'dividend',
  reinvestedDividend: 'dividend',
  dividendChoice: 'dividend',
};

/** An order placed with a platform, which has a cut-off time and a fee. */
export function isOrder(kind: TradeKind): boolean {
  return kind === 'buy' || kind === 'sell' || kind === 'switchIn' || kind === 'switchOut';
}

/** With both figures stated, nothing is left to derive. */
export function isFullyStated({ amount, units }: Pick<TradeTerms, 'amount' | 'units'>): boolean {
  return amount !== null && units !== null;
}

export function holdingKey({ accountId, fundCode }: Pick<LedgerTrade, 'accountId' | 'fundCode'>): string {
  return `${fundCode} ${accountId}`;
}

/** The trades of each switch. */
export function switchLegs(trades: readonly LedgerTrade[]): LedgerTrade[][] {
  const legs = trades.filter((trade) => trade.switchId !== undefined);
  return [...groupBy(legs, (leg) => leg.switchId).values()];
}

/** Both legs of a trade's switch, the sell first, or else the trade alone. */
export function legsOf(trade: LedgerTrade, trades: readonly LedgerTrade[]): LedgerTrade[] {
  const other = trade.switchId && trades.find(({ id, switchId }) => switchId === trade.switchId && id !== trade.id);
  if (!other) return [trade];
  return trade.type === 'sell' ? [trade, other] : [other, trade];
}

/** The buys of these switches that state no figure and have lost their sell, so that nothing would ever price them. */
export function unfundedBuys(
  trades: readonly LedgerTrade[],
  switchIds: ReadonlySet<string | undefined>,
): LedgerTrade[] {
  const loneLegs = switchLegs(trades).flatMap((legs) => (legs.length === 1 ? legs : []));
  return loneLegs.filter(
    ({ switchId, type, amount, units }) =>
      switchIds.has(switchId) && type === 'buy' && amount === null && units === null,
  );
}

export function orderDay({ date, afterCutoff }: Pick<TradeTerms, 'date' | 'afterCutoff'>): EpochDay {
  return epochDay(date) + (afterCutoff ? 1 : 0);
}

/** A fee adds to the cash paid for a buy, and comes out of the cash received for a sell. */
export function signedFeeFen(type: TradeType, feeFen: Fen): Fen {
  return type === 'sell' ? 0 - feeFen : feeFen;
}

/** Derives whichever of amount and units is missing. Null when that takes a NAV and there is none. */
export function figuresAt(terms: TradeTerms, navE4: NavE4 | null, feeFen = terms.fee ?? 0): TradeFigures | null {
  const { amount, units } = terms;
  if (amount !== null && units !== null) return { amountFen: amount, unitsE2: units, navE4: terms.nav, feeFen };
  if (navE4 === null) return null;
  const addedFen = signedFeeFen(terms.type, feeFen);
  if (amount !== null) return { amountFen: amount, unitsE2: unitsE2For(amount - addedFen, navE4), navE4, feeFen };
  return units === null ? null : { amountFen: worthFen(units, navE4) + addedFen, unitsE2: units, navE4, feeFen };
}

export type FiguresError = 'feeTakesAll' | 'tooSmall' | 'overTradeLimit';

/** `amountFen` is the trade's own, or the one that the replay derives for it. */
export function feeTakesAll({ type, fee }: TradeTerms, amountFen: Fen): boolean {
  return !!fee && amountFen <= (type === 'buy' ? fee : 0);
}

/** What is wrong with a trade's figures together, derived ones included. */
export function figuresError(terms: TradeTerms, navE4: NavE4 | null): FiguresError | null {
  const { amountFen = terms.amount, unitsE2 = terms.units } = figuresAt(terms, navE4) ?? {};
  if (amountFen !== null && feeTakesAll(terms, amountFen)) return 'feeTakesAll';
  if ((amountFen === 0 || unitsE2 === 0) && tradeKind(terms) !== 'cashDividend') return 'tooSmall';
  return (amountFen ?? 0) > MAX_TRADE_FEN || (unitsE2 ?? 0) > MAX_TRADE_UNITS_E2 ? 'overTradeLimit' : null;
}

/** A forgotten fee explains a few percent between confirmed and derived units. More looks like a typing error. */
const MAX_UNITS_GAP_SHARE = 0.05;

/** The units that the amount would give, when the confirmed ones are far from them. */
export function expectedUnitsE2(terms: TradeTerms): UnitsE2 | null {
  const derivedE2 = isFullyStated(terms) && figuresAt({ ...terms, units: null }, terms.nav)?.unitsE2;
  if (!derivedE2 || Math.abs((terms.units ?? 0) - derivedE2) <= MAX_UNITS_GAP_SHARE * derivedE2) return null;
  return isAmountDerivable(terms) ? null : derivedE2;
}

/** Whether the stated amount is just what the units, the NAV and the fee give. */
export function isAmountDerivable(terms: TradeTerms): boolean {
  return figuresAt({ ...terms, amount: null }, terms.nav)?.amountFen === terms.amount;
}

export function fundCodesOf(trades: readonly { fundCode: string }[]): string[] {
  return [...new Set(trades.map((trade) => trade.fundCode))].sort();
}
