import { dealingFor, predatesHistory, type FundMarket } from '../../../market/dealing';
import { E4, mulDiv, type NavE4 } from '../../../common/money';
import { figuresAt, MAX_NAV_E4, orderDay, pricedAt, type TradeTerms } from '../../model/trade';
import { figureError } from '../../model/tradeEntry';
import type { RowErrorReason } from '../read/rows';

/** No rounding, fee or wrong day explains a price this many times off. Cells in the wrong columns do. */
const ABSURD_RATIO = 5;

/** The published NAV if it explains the amount and the units, and otherwise the price that they imply. */
function navBehind(terms: TradeTerms, amountFen: number, unitsE2: number, publishedE4: NavE4 | null): NavE4 {
  const isExplained =
    figuresAt({ ...terms, units: null }, publishedE4)?.unitsE2 === unitsE2 ||
    figuresAt({ ...terms, amount: null }, publishedE4)?.amountFen === amountFen;
  if (isExplained && publishedE4) return publishedE4;
  const impliedE4 = mulDiv(amountFen + (terms.type === 'sell' ? terms.fee : -terms.fee), E4, unitsE2);
  return Math.min(Math.max(impliedE4, 1), MAX_NAV_E4);
}

/** Derives what the file left out. Its own amount, units and NAV always stand. */
export function pricedFromFile(terms: TradeTerms, market: FundMarket): TradeTerms | RowErrorReason {
  const { amount, units, nav } = terms;
  const isCash = units === 0;
  if (isCash || terms.isOpening || (amount && units && nav)) return figureError(terms, isCash) ?? terms;

  const day = orderDay(terms);
  const publishedE4 = dealingFor(market, day)?.navE4 ?? null;
  const navE4 = nav ?? (amount && units ? navBehind(terms, amount, units, publishedE4) : publishedE4);
  if (navE4 === null && predatesHistory(market, day)) return 'beforeHistory';
  const priced = pricedAt(terms, navE4);
  const ratio = navE4 && publishedE4 ? Math.max(navE4 / publishedE4, publishedE4 / navE4) : 1;
  return figureError(priced, false) ?? (ratio > ABSURD_RATIO ? 'farFromNav' : priced);
}
