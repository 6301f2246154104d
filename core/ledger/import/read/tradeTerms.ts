import { worthFen, type Fen } from '../../../common/money';
import {
  isOrder,
  signedFeeFen,
  TYPE_OF_KIND,
  type TradeKind,
  type TradeTerms,
  type TradeType,
} from '../../model/trade';
import type { TypeCell } from '../cells/typeWords';
import type { Figures } from './figures';
import type { Layout } from './layout';
import type { ParsedLine } from './parsedLines';

export type TermsError = 'noFigure' | 'noSwitchDirection' | 'openingNeedsBoth' | 'adjustmentNeedsUnits';

type OrderFigures = Pick<Figures, 'amount' | 'units' | 'nav' | 'fee'>;

/** Stamp duty and other charges beside a file's fee come to less than this share of a trade, or to a minimum commission. */
const MAX_OTHER_CHARGES = { share: 0.02, fen: 1000 };

/** The two legs of a switch get their shared id once they are paired. */
const UNPAIRED = '';

/** The amount is units × NAV as nearly as they round, so its fee is not in it. */
export function leavesOutFee({ amount, units, nav, fee }: OrderFigures): boolean {
  const roundingFen = 1 + worthFen(1, nav);
  return fee > 2 * roundingFen && Math.abs(worthFen(units, nav) - amount) <= roundingFen;
}

function withCharges({ amount, units, nav }: Figures, type: TradeType, feeFen: Fen): OrderFigures {
  return { amount: amount + signedFeeFen(type, feeFen), units, nav, fee: feeFen };
}

/** A trade's amount is the cash that moved, which a statement may give beside the sum that was dealt. */
function withCashMoved(figures: Figures, type: TradeType, isTurnover: boolean): OrderFigures {
  const { amount, fee, cash, appliedAmount } = figures;
  const chargesFen = signedFeeFen(type, cash - amount);
  if (chargesFen === 0) return figures;
  const maxChargesFen = fee + Math.max(MAX_OTHER_CHARGES.share * amount, MAX_OTHER_CHARGES.fen);
  if (cash && chargesFen > 0 && chargesFen <= maxChargesFen) return withCharges(figures, type, chargesFen);
  const isNetOfFee =
    fee > 0 && (signedFeeFen(type, appliedAmount - amount) === fee || (isTurnover && leavesOutFee(figures)));
  return isNetOfFee ? withCharges(figures, type, fee) : figures;
}

/** The confirmed figures, or else what was applied for: a sum for a buy, and units for a sell. */
function orderFiguresOf(figures: Figures, kind: TradeKind, { columns, mapping }: Layout): OrderFigures {
  const type = TYPE_OF_KIND[kind];
  const dealt = figures.amount ? withCashMoved(figures, type, !!columns[mapping.amount ?? -1]?.isTurnover) : figures;
  const isBuy = type !== 'sell';
  const confirmedFen = dealt.amount || figures.cash;
  const { units, appliedUnits, nav } = figures;
  const appliedFen = figures.appliedAmount || (isBuy && mapping.amount === null ? figures.cost : 0);
  return {
    amount: confirmedFen || (isBuy || !(units || appliedUnits) ? appliedFen : 0),
    units: units || (!isBuy || !(confirmedFen || appliedFen) ? appliedUnits : 0),
    nav,
    fee: dealt.fee,
  };
}

/** A switch goes out of a fund in units, and into one as a sum. */
function switchKindOf(
  { numbers }: ParsedLine,
  { appliedUnits, appliedAmount, amount, units }: Figures,
): TradeKind | null {
  if (appliedUnits || appliedAmount) return appliedUnits ? 'switchOut' : 'switchIn';
  if (numbers.units?.isNegative || (units && !amount)) return 'switchOut';
  return units && !numbers.cash?.isNegative ? null : 'switchIn';
}

function kindOf(parsed: ParsedLine, { kind }: TypeCell, figures: Figures): TradeKind | null {
  if (kind === 'switch') return switchKindOf(parsed, figures);
  if (kind !== 'dividend') return kind === 'notTrade' ? null : kind;
  return figures.units ? 'reinvestedDividend' : 'cashDividend';
}

/** A platform writes a fee of 0 for an order whose fee it does not know yet. */
function statesFee(parsed: ParsedLine, figures: Figures, { mapping }: Layout): boolean {
  if (figures.fee) return true;
  const isUnconfirmed =
    parsed.status === 'pending' || (mapping.amount !== null && !figures.amount && !figures.units && !figures.cash);
  return (parsed.numbers.fee ?? parsed.numbers.sellFee) !== undefined && (!isUnconfirmed || !hasSize(figures));
}

function hasSize({ amount, units, cash, appliedAmount, appliedUnits }: Figures): boolean {
  return amount + units + cash + appliedAmount + appliedUnits > 0;
}

/**
 * A row's trade as it is written. What takes the fund's prices comes later: its dealing day, whether a dividend's units
 * are new ones, and what a holding cost.
 */
export function tradeTermsOf(
  parsed: ParsedLine,
  word: TypeCell,
  order: Pick<TradeTerms, 'fundCode' | 'date' | 'afterCutoff' | 'boughtOn'>,
  cells: Figures,
  layout: Layout,
): TradeTerms | TermsError {
  const figures = cells.sellFee && !cells.fee ? { ...cells, fee: cells.sellFee } : cells;
  const kind = kindOf(parsed, word, figures);
  if (!kind) return 'noSwitchDirection';
  const { amount, units, nav, fee } = isOrder(kind)
    ? orderFiguresOf(figures, kind, layout)
    : { ...figures, amount: figures.amount || figures.cash };
  const terms: TradeTerms = {
    fundCode: order.fundCode,
    type: TYPE_OF_KIND[kind],
    date: order.date,
    afterCutoff: isOrder(kind) && order.afterCutoff,
    amount: amount || null,
    units: units || null,
    nav: nav || null,
    fee: !isOrder(kind) || (amount > 0 && units > 0) || statesFee(parsed, figures, layout) ? fee : null,
  };
  if (word.isSellAll) terms.isSellAll = true;
  const isSized = amount > 0 || units > 0 || word.isSellAll;
  switch (kind) {
    case 'buy':
    case 'sell':
    case 'reinvestedDividend':
      return isSized ? terms : 'noFigure';
    case 'switchOut':
    case 'switchIn':
      return isSized || kind === 'switchIn' ? { ...terms, switchId: UNPAIRED } : 'noFigure';
    case 'cashDividend':
      return isSized || parsed.numbers.amount ? { ...terms, amount, units } : 'noFigure';
    case 'opening': {
      const heldE2 = figures.heldUnits || units;
      const hasCost = amount || figures.cost || figures.unitCost;
      if (layout.content !== 'holdings' && !(heldE2 && hasCost)) return 'openingNeedsBoth';
      return { ...terms, units: heldE2 || null, nav: null, fee: 0, isOpening: true, boughtOn: order.boughtOn };
    }
    case 'adjustment': {
      const type = word.removesUnits || parsed.numbers.units?.isNegative ? 'sell' : 'buy';
      return units ? { ...terms, type, amount: null, nav: null, fee: 0, isAdjustment: true } : 'adjustmentNeedsUnits';
    }
    case 'dividendChoice':
      return { ...terms, amount: null, units: null, nav: null, fee: 0, dividendChoice: word.dividendChoice };
  }
}
