import { epochDay, type IsoDate } from '../../../common/dates';
import { E4, E8, mulDiv, unitsE2For, worthFen, type Fen, type NavE4, type UnitsE2 } from '../../../common/money';
import { dealingFor, lastDealingBy, predatesHistory, type FundMarket } from '../../../market/dealing';
import { figuresError, MAX_NAV_E4, orderDay, signedFeeFen, type TradeTerms } from '../../model/trade';
import type { FigureField } from '../cells/columnTitles';
import type { FileTrade } from '../read/rows';
import type { RowErrorReason } from '../rowOutcomes';
import { isOwnNav, onDealingDay } from './dealingDays';

/** No rounding, fee or wrong day explains a price this many times off. Cells in the wrong columns do. */
const MAX_PRICE_RATIO = 5;

const SAME_AMOUNT_SHARE = 0.05;

export interface PricingContext {
  /** The date of holdings that have none. */
  marketDate: IsoDate | null;
  /** Our own export says exactly what it means. */
  isExport: boolean;
}

function timesApart(one: number, other: number): number {
  return Math.max(one / other, other / one);
}

function nearestNavE4(market: FundMarket, { date }: TradeTerms): NavE4 | undefined {
  return lastDealingBy(market, epochDay(date))?.navE4 ?? market.fund.series.navE4.at(0);
}

/** A dividend's units are new ones if they are worth its amount. Otherwise they are the units held, and it is cash. */
function dividendTerms(row: FileTrade, market: FundMarket, { isExport }: PricingContext): TradeTerms | RowErrorReason {
  const { terms, type } = row;
  if (!terms.units || type.kind === 'reinvestedDividend') return terms;
  const amountFen = terms.amount || mulDiv(terms.units, row.priceE8('nav'), E8);
  const unitsFen = worthFen(terms.units, (isExport ? terms.nav : null) ?? nearestNavE4(market, terms) ?? E4);
  const areWorthIt = Math.abs(unitsFen - amountFen) <= Math.max(1, SAME_AMOUNT_SHARE * amountFen);
  if (type.kind === 'dividend' && (areWorthIt || !amountFen || (isExport && terms.nav))) return terms;
  return terms.amount || (amountFen && !areWorthIt) ? { ...terms, amount: amountFen, units: 0, nav: null } : 'noFigure';
}

/** A total cost, unless only as the price of one unit does it come near the NAV. Titles such as 成本 are used for both. */
function costFenOf(row: FileTrade, field: FigureField, unitsE2: UnitsE2, valueFen: Fen): Fen {
  const [totalFen, byUnitFen] = [row.figures[field], mulDiv(unitsE2, row.priceE8(field), E8)];
  const isPerUnit =
    timesApart(totalFen, valueFen) > MAX_PRICE_RATIO && timesApart(byUnitFen, valueFen) <= MAX_PRICE_RATIO;
  return isPerUnit ? byUnitFen : totalFen;
}

/** An opening's cost is its stated total, or units × unit cost, or else its value less its P/L. */
function openingTerms(
  row: FileTrade,
  market: FundMarket,
  { marketDate, isExport }: PricingContext,
): TradeTerms | RowErrorReason {
  if (isExport) return row.terms;
  const terms = row.dateOf === 'none' && marketDate ? { ...row.terms, date: marketDate } : row.terms;
  const { figures } = row;
  const amountIsValue = !figures.value && !!(figures.profit || figures.cost || figures.unitCost || !terms.units);
  const statedValueFen = amountIsValue ? (terms.amount ?? 0) : figures.value;
  const navE4 = figures.nav || nearestNavE4(market, terms) || E4;
  const units = terms.units ?? unitsE2For(statedValueFen, navE4);
  if (!units) return 'noFigure';

  const valueFen = statedValueFen || worthFen(units, navE4);
  const costFields: FigureField[] = amountIsValue
    ? ['cost', 'appliedAmount']
    : ['cost', 'appliedAmount', 'amount', 'cash'];
  const costField = costFields.find((field) => figures[field]);
  const amount = costField
    ? costFenOf(row, costField, units, valueFen)
    : mulDiv(units, row.priceE8('unitCost'), E8) || valueFen - (row.isLoss ? -1 : 1) * figures.profit;
  return amount > 0 ? { ...terms, amount, units } : 'profitOverValue';
}

/** The published NAV if it explains the amount and the units, and otherwise the price that they imply. */
function navBehind(terms: TradeTerms, amountFen: Fen, unitsE2: UnitsE2, publishedE4: NavE4 | undefined): NavE4 {
  if (publishedE4 && isOwnNav(terms, publishedE4)) return publishedE4;
  const impliedE4 = mulDiv(amountFen - signedFeeFen(terms.type, terms.fee ?? 0), E4, unitsE2);
  return Math.min(Math.max(impliedE4, 1), MAX_NAV_E4);
}

/** Checks a row's figures against its fund's NAV. What the file left out stays out, for the replay to derive. */
function checkedTerms(terms: TradeTerms, market: FundMarket): TradeTerms | RowErrorReason {
  const { amount, units, nav } = terms;
  const needsNoNav = units === 0 || terms.isOpening || terms.isAdjustment || terms.dividendChoice;
  if (needsNoNav || (amount && units && nav)) return figuresError(terms, nav) ?? terms;

  const day = orderDay(terms);
  const publishedE4 = dealingFor(market, day)?.navE4;
  const checked = amount && units ? { ...terms, nav: navBehind(terms, amount, units, publishedE4) } : terms;
  const navE4 = checked.nav ?? publishedE4 ?? null;
  if (navE4 === null && predatesHistory(market, day)) return 'beforeHistory';
  const isFarOff = !!navE4 && !!publishedE4 && timesApart(navE4, publishedE4) > MAX_PRICE_RATIO;
  return figuresError(checked, navE4) ?? (isFarOff ? 'farFromNav' : checked);
}

function meantTerms(row: FileTrade, market: FundMarket, context: PricingContext): TradeTerms | RowErrorReason {
  const { terms, dateOf } = row;
  if (terms.isOpening) return openingTerms(row, market, context);
  if (dateOf === 'none') return { ...terms, date: context.marketDate ?? terms.date };
  return terms.type === 'dividend' ? dividendTerms(row, market, context) : terms;
}

/** What a row means in the light of its fund's prices, as it would be stored. */
export function pricedTerms(row: FileTrade, market: FundMarket, context: PricingContext): TradeTerms | RowErrorReason {
  const terms = meantTerms(row, market, context);
  return typeof terms === 'string' ? terms : checkedTerms(onDealingDay(row, terms, market), market);
}
