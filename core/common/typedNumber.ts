export type NumberError =
  'required' | 'notANumber' | 'percentForYuan' | 'negative' | 'ambiguousComma' | 'tooManyDecimals' | 'tooLarge';

export type TypedNumber = { scaled: number; error?: undefined } | { scaled?: undefined; error: NumberError };

/** The signs and units allowed around each kind of number. A fee typed as "0.15%" must not be read as ¥0.15. */
const SIGNS = { yuan: /^\s*[¥+]|元\s*$/g, units: /^\s*\+|份\s*$/g, percent: /^\s*\+|%\s*$/g, plain: /^\s*\+/g };

const THOUSANDS = /^[1-9]\d{0,2}([, ]\d{3})+(\.\d*)?$/;
const DECIMAL = /^(?=.*\d)(\d*)(?:[.,](\d*))?$/;
const ONE_COMMA = /^\d*,(\d*)$/;

/** A lone comma separates thousands or is a keypad's decimal point. It is clear when just one reading fits. */
function hasAmbiguousComma(text: string, decimals: number): boolean {
  const digitsAfter = ONE_COMMA.exec(text)?.[1].length;
  return digitsAfter !== undefined && THOUSANDS.test(text) === digitsAfter <= decimals;
}

/** Reads a number as people type or paste it into a whole count of 10^-decimals, without passing through a float. */
export function readTypedNumber(typed: string, decimals: number, unit: keyof typeof SIGNS = 'yuan'): TypedNumber {
  if (typed.trim() === '') return { error: 'required' };
  // A Chinese keyboard gives full-width digits and the ideographic full stop.
  const text = typed.normalize('NFKC').replace('。', '.').replace(SIGNS[unit], '').trim();
  if (/^[-−][\d.]/.test(text)) return { error: 'negative' };
  if (unit === 'yuan' && /\d\s*%$/.test(text)) return { error: 'percentForYuan' };
  if (hasAmbiguousComma(text, decimals)) return { error: 'ambiguousComma' };

  const parts = DECIMAL.exec(THOUSANDS.test(text) ? text.replace(/[, ]/g, '') : text);
  if (!parts) return { error: 'notANumber' };

  const fraction = (parts[2] ?? '').replace(/0+$/, '');
  if (fraction.length > decimals) return { error: 'tooManyDecimals' };
  const scaled = Number(parts[1] + fraction.padEnd(decimals, '0'));
  return Number.isSafeInteger(scaled) ? { scaled } : { error: 'tooLarge' };
}

/** The inverse, for filling a field: 123450 with 2 decimals is "1234.50". */
export function decimalText(scaled: number, decimals: number): string {
  const digits = String(Math.abs(scaled)).padStart(decimals + 1, '0');
  return `${scaled < 0 ? '-' : ''}${digits.slice(0, -decimals)}.${digits.slice(-decimals)}`;
}
