import { readTypedNumber, type NumberError } from '../../common/typedNumber';
import { MAX_NAV_E4, MAX_TRADE_FEN, MAX_TRADE_UNITS_E2 } from './trade';

const MONEY = { unit: 'yuan', decimals: 2, max: MAX_TRADE_FEN } as const;
const UNITS = { unit: 'units', decimals: 2, max: MAX_TRADE_UNITS_E2 } as const;

export const NUMBER_FIELDS = {
  amount: { ...MONEY, optional: false },
  units: { ...UNITS, optional: false },
  confirmedAmount: { ...MONEY, optional: true },
  confirmedUnits: { ...UNITS, optional: true },
  nav: { unit: 'yuan', decimals: 4, max: MAX_NAV_E4, optional: true },
  fee: { ...MONEY, optional: true },
} as const;

export type NumberField = keyof typeof NUMBER_FIELDS;

export type NumberFieldError = NumberError | 'zero' | 'overTradeLimit';

/** Null for an optional field that was left blank. */
export function readNumber(
  field: NumberField,
  text: string,
  mayBeZero = field === 'fee',
): number | null | NumberFieldError {
  const { unit, decimals, max, optional } = NUMBER_FIELDS[field];
  const { scaled, error } = readTypedNumber(text, decimals, unit);
  if (error === 'required' && optional) return null;
  if (error === 'tooLarge' || (scaled ?? 0) > max) return max === MAX_TRADE_FEN ? 'overTradeLimit' : 'tooLarge';
  return error ?? (scaled === 0 && !mayBeZero ? 'zero' : scaled);
}
