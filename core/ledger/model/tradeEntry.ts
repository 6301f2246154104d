import { isIsoDate, type IsoDate } from '../../common/dates';
import { dealingFor, predatesHistory, type Dealing, type FundMarket } from '../../market/dealing';
import { decimalText, readTypedNumber, type NumberError } from '../../common/typedNumber';
import { DEFAULT_ACCOUNT_ID } from './account';
import {
  EARLIEST_TRADE_DATE,
  figuresAt,
  MAX_NAV_E4,
  MAX_TRADE_FEN,
  MAX_TRADE_UNITS_E2,
  orderDay,
  pricedAt,
  TRADE_TYPES,
  type LedgerTrade,
  type TradeTerms,
} from './trade';

export const ENTRY_TYPES = [...TRADE_TYPES, 'opening'] as const;

export type EntryType = (typeof ENTRY_TYPES)[number];

/** The trade form, as typed. */
export interface TradeEntry {
  fundCode: string;
  accountId: string;
  type: EntryType;
  reinvested: boolean;
  date: string;
  afterCutoff: boolean;
  by: 'amount' | 'units';
  amount: string;
  units: string;
  /** With an amount: the units on the platform's confirmation, if the user gives them. */
  confirmedUnits: string;
  /** Null until the user types over the published NAV. */
  nav: string | null;
  fee: string;
}

export type EntryField = 'fundCode' | 'date' | NumberField;

export type EntryError =
  NumberError | 'zero' | 'notADate' | 'inFuture' | 'beforeHistory' | 'feeTakesAll' | 'tooSmall' | 'overTradeLimit';

export type EntryErrors = Partial<Record<EntryField, EntryError>>;

export interface ReadEntry {
  /** Null while anything is wrong. */
  terms: TradeTerms | null;
  errors: EntryErrors;
  /** The published NAV that the entry's date is dealt at. */
  dealing: Dealing | null;
}

export const NUMBER_FIELDS = {
  amount: { unit: 'yuan', decimals: 2, most: MAX_TRADE_FEN, optional: false },
  units: { unit: 'units', decimals: 2, most: MAX_TRADE_UNITS_E2, optional: false },
  confirmedUnits: { unit: 'units', decimals: 2, most: MAX_TRADE_UNITS_E2, optional: true },
  nav: { unit: 'yuan', decimals: 4, most: MAX_NAV_E4, optional: true },
  fee: { unit: 'yuan', decimals: 2, most: MAX_TRADE_FEN, optional: true },
} as const;

export type NumberField = keyof typeof NUMBER_FIELDS;

/** The number fields that this kind of trade has. What was typed in the others is kept, but does not count. */
export function fieldsOf({ type, reinvested, by }: TradeEntry): NumberField[] {
  if (type === 'opening') return ['units', 'amount'];
  if (type === 'dividend') return reinvested ? ['amount', 'nav', 'confirmedUnits'] : ['amount'];
  return by === 'amount' ? ['amount', 'nav', 'fee', 'confirmedUnits'] : ['units', 'nav', 'fee'];
}

/** People buy with a sum of money and sell a number of units. */
export function usualBasis(type: EntryType): TradeEntry['by'] {
  return type === 'sell' ? 'units' : 'amount';
}

export function blankEntry(
  fundCode: string,
  type: EntryType,
  today: IsoDate,
  accountId = DEFAULT_ACCOUNT_ID,
): TradeEntry {
  const untyped = {
    reinvested: false,
    afterCutoff: false,
    amount: '',
    units: '',
    confirmedUnits: '',
    nav: null,
    fee: '',
  };
  return { fundCode, accountId, type, date: today, by: usualBasis(type), ...untyped };
}

function dateError(date: string, today: IsoDate): EntryError | undefined {
  if (!isIsoDate(date) || date < EARLIEST_TRADE_DATE) return 'notADate';
  return date > today ? 'inFuture' : undefined;
}

export function readNumber(field: NumberField, text: string): number | null | EntryError {
  const { unit, decimals, most, optional } = NUMBER_FIELDS[field];
  const { scaled, error } = readTypedNumber(text, decimals, unit);
  if (error === 'required' && optional) return null;
  if (error === 'tooLarge' || (scaled ?? 0) > most) return most === MAX_TRADE_FEN ? 'overTradeLimit' : 'tooLarge';
  return error ?? (scaled === 0 && field !== 'fee' ? 'zero' : scaled);
}

/** What is wrong with the figures together, derived ones included. */
export function figureError(
  { type, amount, units, fee }: TradeTerms,
  isCash: boolean,
): 'feeTakesAll' | 'tooSmall' | 'overTradeLimit' | null {
  if (amount !== null && fee > 0 && amount <= (type === 'buy' ? fee : 0)) return 'feeTakesAll';
  if (amount === 0 || (units === 0 && !isCash)) return 'tooSmall';
  return (amount ?? 0) > MAX_TRADE_FEN || (units ?? 0) > MAX_TRADE_UNITS_E2 ? 'overTradeLimit' : null;
}

export function readEntry(entry: TradeEntry, market: FundMarket | undefined, today: IsoDate): ReadEntry {
  const { fundCode, type, date } = entry;
  const afterCutoff = entry.afterCutoff && (type === 'buy' || type === 'sell');
  const day = orderDay({ date, afterCutoff });
  const fields = fieldsOf(entry);
  const isCash = type === 'dividend' && !entry.reinvested;

  const errors: EntryErrors = { fundCode: fundCode ? undefined : 'required', date: dateError(date, today) };
  const typed: Partial<Record<NumberField, number | null>> = {};
  for (const field of fields) {
    const result = readNumber(field, entry[field] ?? '');
    if (typeof result === 'string') errors[field] = result;
    else typed[field] = result;
  }

  const canDeal = market !== undefined && !errors.date && fields.includes('nav');
  const dealing = canDeal ? dealingFor(market, day) : null;
  if (canDeal && typed.nav === null && predatesHistory(market, day)) errors.nav = 'beforeHistory';
  if (!market || Object.values(errors).some(Boolean)) return { terms: null, errors, dealing };

  const units = isCash ? 0 : (typed.units ?? typed.confirmedUnits ?? null);
  const given: TradeTerms = {
    fundCode,
    ...(type === 'opening' ? { type: 'buy', isOpening: true } : { type }),
    date,
    afterCutoff,
    amount: typed.amount ?? null,
    units,
    nav: null,
    fee: typed.fee ?? 0,
  };
  const terms = pricedAt(given, typed.nav ?? dealing?.navE4 ?? null);
  const reason = figureError(terms, isCash);
  if (!reason) return { terms, errors: {}, dealing };
  return { terms: null, errors: { [reason === 'feeTakesAll' ? 'fee' : fields[0]]: reason }, dealing };
}

function unitsFromAmountE2(terms: TradeTerms): number | null {
  return figuresAt({ ...terms, units: null }, terms.nav)?.unitsE2 ?? null;
}

/** A forgotten fee explains a few percent between confirmed and derived units. More looks like a slip. */
const MAX_UNITS_GAP_SHARE = 0.05;

/** The units that the amount would give, when the confirmed ones are far from them. */
export function expectedUnitsE2(terms: TradeTerms): number | null {
  const derivedE2 = unitsFromAmountE2(terms);
  const isFar = derivedE2 !== null && Math.abs((terms.units ?? 0) - derivedE2) > MAX_UNITS_GAP_SHARE * derivedE2;
  return isFar && basisOf(terms) === null ? derivedE2 : null;
}

/** Which figure the other can be derived from, or null when the units were confirmed separately. */
function basisOf(terms: TradeTerms): TradeEntry['by'] | null {
  const { type, amount, units, nav } = terms;
  if (amount === null) return 'units';
  if (units === null || units === 0) return 'amount';
  const follows = {
    amount: unitsFromAmountE2(terms) === units,
    units: type !== 'dividend' && figuresAt({ ...terms, amount: null }, nav)?.amountFen === amount,
  };
  return [usualBasis(type), 'amount' as const, 'units' as const].find((basis) => follows[basis]) ?? null;
}

/** The form for editing a trade. Derived figures are left blank, so that they follow the edit. */
export function entryOf(terms: LedgerTrade, market: FundMarket): TradeEntry {
  const { fundCode, accountId, type, date, afterCutoff, amount, units, nav, fee } = terms;
  const basis = basisOf(terms);
  const text = (scaled: number | null): string => (scaled ? decimalText(scaled, 2) : '');
  if (terms.isOpening)
    return { ...blankEntry(fundCode, 'opening', date, accountId), amount: text(amount), units: text(units) };
  const isPublishedNav = nav === null || nav === dealingFor(market, orderDay(terms))?.navE4;
  return {
    fundCode,
    accountId,
    type,
    reinvested: type === 'dividend' && units !== 0,
    date,
    afterCutoff,
    by: basis ?? 'amount',
    amount: basis === 'units' ? '' : text(amount),
    units: basis === 'units' ? text(units) : '',
    confirmedUnits: basis === null ? text(units) : '',
    nav: isPublishedNav ? null : decimalText(nav, 4),
    fee: text(fee),
  };
}
