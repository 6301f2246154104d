import { E4, mulDiv, type NavE4 } from '../../../common/money';
import { dealingFor, predatesHistory, type FundMarket } from '../../../market/dealing';
import { feeSign, figuresAt, figuresError, MAX_NAV_E4, orderDay, type TradeTerms } from '../../model/trade';
import type { RowErrorReason } from '../read/rows';

/** No rounding, fee or wrong day explains a price this many times off. Cells in the wrong columns do. */
const MAX_PRICE_RATIO = 5;

/** The published NAV if it explains the amount and the units, and otherwise the price that they imply. */
function navBehind(terms: TradeTerms, amountFen: number, unitsE2: number, publishedE4: NavE4 | null): NavE4 {
  const isExplained =
    figuresAt({ ...terms, units: null }, publishedE4)?.unitsE2 === unitsE2 ||
    figuresAt({ ...terms, amount: null }, publishedE4)?.amountFen === amountFen;
  if (isExplained && publishedE4) return publishedE4;
  const impliedE4 = mulDiv(amountFen - feeSign(terms.type) * (terms.fee ?? 0), E4, unitsE2);
  return Math.min(Math.max(impliedE4, 1), MAX_NAV_E4);
}

/** Checks a row's figures against its fund's NAV. What the file left out stays out, for the replay to derive. */
export function checkedTerms(terms: TradeTerms, market: FundMarket): TradeTerms | RowErrorReason {
  const { amount, units, nav } = terms;
  const needsNoNav = units === 0 || terms.isOpening || terms.isAdjustment || terms.dividendChoice;
  if (needsNoNav || (amount && units && nav)) return figuresError(terms, nav) ?? terms;

  const day = orderDay(terms);
  const publishedE4 = dealingFor(market, day)?.navE4 ?? null;
  const checked = amount && units ? { ...terms, nav: navBehind(terms, amount, units, publishedE4) } : terms;
  const navE4 = checked.nav ?? publishedE4;
  if (navE4 === null && predatesHistory(market, day)) return 'beforeHistory';
  const ratio = navE4 && publishedE4 ? Math.max(navE4 / publishedE4, publishedE4 / navE4) : 1;
  return figuresError(checked, navE4) ?? (ratio > MAX_PRICE_RATIO ? 'farFromNav' : checked);
}
