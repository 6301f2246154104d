import { E8, mulDiv, worthFen, type NavE4 } from '../../common/money';
import type { EpochDay } from '../../common/dates';
import { buyFeeFen } from '../../funds/fees';
import type { FundTerms } from '../../funds/terms';
import { figuresAt, isFullyStated, type TradeFigures, type TradeTerms } from '../model/trade';
import { oldestUnits, sellFeeFen } from './lots';
import type { Position } from './position';

export function hasFeeRate({ buyRateE8, sellSchedule }: FundTerms, { type }: Pick<TradeTerms, 'type'>): boolean {
  return (type === 'sell' ? sellSchedule : buyRateE8) !== null;
}

/** A stated fee always wins, and a trade that states both its amount and its units already has its fee in them. */
export function isFeeEstimated(fundTerms: FundTerms, terms: TradeTerms): boolean {
  return terms.fee === null && !isFullyStated(terms) && hasFeeRate(fundTerms, terms);
}

export function buyFigures(
  { market, buyRateE8 }: Position,
  terms: TradeTerms,
  navE4: NavE4 | null,
): TradeFigures | null {
  if (navE4 === null || !isFeeEstimated(market.fund.terms, terms)) return figuresAt(terms, navE4);
  const { amount, units } = terms;
  const feeFen = amount === null ? mulDiv(worthFen(units ?? 0, navE4), buyRateE8, E8) : buyFeeFen(amount, buyRateE8);
  return figuresAt(terms, navE4, feeFen);
}

/** A sell by amount must sell more units to cover its fee, which raises the fee, so it is repeated until that stops. */
export function sellFigures(
  { market, lots }: Position,
  terms: TradeTerms,
  navE4: NavE4 | null,
  day: EpochDay,
): TradeFigures | null {
  let figures = figuresAt(terms, navE4);
  if (navE4 === null || !isFeeEstimated(market.fund.terms, terms)) return figures;
  while (figures) {
    const feeFen = sellFeeFen(market, oldestUnits(lots, figures.unitsE2), day, navE4);
    if (feeFen <= figures.feeFen) break;
    figures = figuresAt(terms, navE4, feeFen);
    if (terms.amount === null) break;
  }
  return figures;
}
