import { isIsoDate, type IsoDate } from '../../common/dates';
import { decimalText } from '../../common/typedNumber';
import { dealingFor, predatesHistory, type Dealing, type FundMarket } from '../../market/dealing';
import { DEFAULT_ACCOUNT_ID } from './account';
import { readNumber, type NumberField, type NumberFieldError } from './entryNumbers';
import {
  EARLIEST_TRADE_DATE,
  figuresAt,
  figuresError,
  isAmountDerivable,
  isFullyStated,
  isOrder,
  orderDay,
  tradeKind,
  TYPE_OF_KIND,
  type DividendChoice,
  type FiguresError,
  type LedgerTrade,
  type TradeKind,
  type TradeTerms,
} from './trade';

/** One trade in the form, as typed. */
export interface TradeEntry {
  kind: TradeKind;
  fundCode: string;
  accountId: string;
  date: string;
  afterCutoff: boolean;
  by: 'amount' | 'units' | 'all';
  amount: string;
  units: string;
  /** The platform's own figures, where the form would otherwise derive them. */
  confirmedAmount: string;
  confirmedUnits: string;
  /** Null until the user types over the published NAV, or the estimated fee. */
  nav: string | null;
  fee: string | null;
  /** Null for an opening balance that counts as long held. */
  boughtOn: string | null;
  removesUnits: boolean;
  dividendChoice: DividendChoice;
}

export type EntryField = 'fundCode' | 'date' | 'boughtOn' | NumberField;

export type EntryError =
  | NumberFieldError
  | FiguresError
  | 'noFund'
  | 'notADate'
  | 'inFuture'
  | 'beforeHistory'
  | 'afterOpening'
  | 'sameFund'
  | 'otherCurrency'
  | 'outsideSwitch';

export type EntryErrors = Partial<Record<EntryField, EntryError>>;

export interface ReadEntry {
  /** Null while anything is wrong. */
  terms: TradeTerms | null;
  errors: EntryErrors;
  /** The published NAV that the entry's date is dealt at. */
  dealing: Dealing | null;
}

type TypedNumbers = Partial<Record<NumberField, number | null>>;

/** The ways to say how large an order is. People buy with a sum of money and sell units, so those come first. */
export function basesOf(kind: TradeKind): TradeEntry['by'][] {
  if (kind === 'buy') return ['amount', 'units'];
  return TYPE_OF_KIND[kind] === 'sell' ? ['units', 'amount', 'all'] : ['amount'];
}

/** The kinds that the form offers. A switch starts with its sell, and a dividend as cash. */
export const FORM_KINDS = [
  'buy',
  'sell',
  'switchOut',
  'cashDividend',
  'opening',
  'adjustment',
] as const satisfies TradeKind[];

/** Changes an entry's kind. A size that was typed stays in view if the new kind can take it. */
export function asKind({ by, ...typed }: TradeEntry, kind: TradeKind): Partial<TradeEntry> {
  const keepsBasis = basesOf(kind).includes(by) && (by === 'all' || typed[by] !== '');
  return { kind, by: keepsBasis ? by : basesOf(kind)[0] };
}

const FIELDS_BY_BASIS: Record<TradeEntry['by'], NumberField[]> = {
  amount: ['amount', 'nav', 'fee', 'confirmedUnits'],
  units: ['units', 'nav', 'fee'],
  all: ['nav', 'fee', 'confirmedAmount'],
};

/** The number fields that this kind of trade has. What was typed in the others is kept, but does not count. */
export function fieldsOf({ kind, by }: TradeEntry): NumberField[] {
  switch (kind) {
    case 'buy':
    case 'sell':
    case 'switchOut':
      return FIELDS_BY_BASIS[by];
    case 'switchIn':
      return ['nav', 'fee', 'confirmedAmount', 'confirmedUnits'];
    case 'cashDividend':
      return ['amount'];
    case 'reinvestedDividend':
      return by === 'units' ? ['units', 'nav'] : ['amount', 'nav', 'confirmedUnits'];
    case 'opening':
      return ['units', 'amount'];
    case 'adjustment':
      return ['units'];
    case 'dividendChoice':
      return [];
  }
}

export function blankEntry(
  fundCode: string,
  kind: TradeKind,
  date: IsoDate,
  accountId = DEFAULT_ACCOUNT_ID,
): TradeEntry {
  return {
    kind,
    fundCode,
    accountId,
    date,
    afterCutoff: false,
    by: basesOf(kind)[0],
    amount: '',
    units: '',
    confirmedAmount: '',
    confirmedUnits: '',
    nav: null,
    fee: null,
    boughtOn: null,
    removesUnits: false,
    dividendChoice: 'cash',
  };
}

function dateError(date: string, latest: IsoDate, tooLate: EntryError): EntryError | undefined {
  if (!isIsoDate(date) || date < EARLIEST_TRADE_DATE) return 'notADate';
  return date > latest ? tooLate : undefined;
}

function termsOf(entry: TradeEntry, typed: TypedNumbers): TradeTerms {
  const { kind, fundCode, date, boughtOn } = entry;
  return {
    fundCode,
    type: TYPE_OF_KIND[kind],
    date,
    afterCutoff: entry.afterCutoff && isOrder(kind),
    amount: typed.amount ?? typed.confirmedAmount ?? null,
    units: kind === 'cashDividend' || typed.amount === 0 ? 0 : (typed.units ?? typed.confirmedUnits ?? null),
    nav: typed.nav ?? null,
    fee: isOrder(kind) ? (typed.fee ?? null) : 0,
    ...(kind === 'opening' && { isOpening: true, ...(boughtOn !== null && { boughtOn }) }),
    ...(kind === 'adjustment' && { isAdjustment: true, type: entry.removesUnits ? 'sell' : 'buy' }),
    ...(kind === 'dividendChoice' && { dividendChoice: entry.dividendChoice }),
    ...(TYPE_OF_KIND[kind] === 'sell' && entry.by === 'all' && { isSellAll: true }),
  };
}

/** Without the fund's market, as when offline, the trade is read all the same and priced later. */
export function readEntry(entry: TradeEntry, market: FundMarket | undefined, today: IsoDate): ReadEntry {
  const { kind, date, boughtOn } = entry;
  const fields = fieldsOf(entry);
  const errors: EntryErrors = {
    fundCode: entry.fundCode ? undefined : 'noFund',
    date: dateError(date, today, 'inFuture'),
    boughtOn: kind === 'opening' && boughtOn !== null ? dateError(boughtOn, date, 'afterOpening') : undefined,
  };
  const typed: TypedNumbers = {};
  for (const field of fields) {
    const mayBeZero = field === 'fee' || (field === 'amount' && TYPE_OF_KIND[kind] === 'dividend');
    const result = readNumber(field, entry[field] ?? '', mayBeZero);
    if (typeof result === 'string') errors[field] = result;
    else typed[field] = result;
  }

  const terms = termsOf(entry, typed);
  const canDeal = market !== undefined && !errors.date && fields.includes('nav');
  const dealing = canDeal ? dealingFor(market, orderDay(terms)) : null;
  if (canDeal && typed.nav === null && predatesHistory(market, orderDay(terms))) errors.nav = 'beforeHistory';
  if (Object.values(errors).some(Boolean)) return { terms: null, errors, dealing };

  const navE4 = terms.nav ?? dealing?.navE4 ?? null;
  const error = figuresError(terms, navE4);
  if (error) return { terms: null, errors: { [error === 'feeTakesAll' ? 'fee' : fields[0]]: error }, dealing };
  // The published NAV is stored only beside confirmed units. Otherwise the trade follows a correction of it.
  const storesNav = isFullyStated(terms) ? terms.units !== 0 : navE4 !== dealing?.navE4;
  return { terms: { ...terms, nav: storesNav ? navE4 : null }, errors: {}, dealing };
}

/** The figure that the user gave, or null if they gave both. 0.2.1 stored the derived one too, so it is worked out. */
function basisOf(trade: LedgerTrade): TradeEntry['by'] | null {
  const { amount, units, nav } = trade;
  if (trade.isSellAll) return 'all';
  if (!units) return 'amount';
  if (amount === null) return 'units';
  const explains = {
    amount: figuresAt({ ...trade, units: null }, nav)?.unitsE2 === units,
    units: isAmountDerivable(trade),
    all: false,
  };
  return basesOf(tradeKind(trade)).find((basis) => !trade.schema && explains[basis]) ?? null;
}

/** The form for editing a trade. Derived figures are left blank, so that they follow the edit. */
export function entryOf(trade: LedgerTrade, market: FundMarket | undefined): TradeEntry {
  const { fundCode, accountId, date, afterCutoff, nav, fee } = trade;
  const [kind, basis] = [tradeKind(trade), basisOf(trade)];
  const [amount, units] = [trade.amount, trade.units || null].map((each) =>
    each === null ? '' : decimalText(each, 2),
  );
  const isPublishedNav = nav === null || nav === (market && dealingFor(market, orderDay(trade)))?.navE4;
  return {
    kind,
    fundCode,
    accountId,
    date,
    afterCutoff,
    by: basis ?? 'amount',
    amount: basis === 'units' ? '' : amount,
    units: basis === 'units' || kind === 'opening' ? units : '',
    confirmedAmount: basis === 'all' || kind === 'switchIn' ? amount : '',
    confirmedUnits: basis === null || kind === 'switchIn' ? units : '',
    nav: isPublishedNav ? null : decimalText(nav, 4),
    fee: fee === null || !isOrder(kind) ? null : decimalText(fee, 2),
    boughtOn: trade.boughtOn ?? null,
    removesUnits: trade.type === 'sell',
    dividendChoice: trade.dividendChoice ?? 'cash',
  };
}
