import { keysOf } from '../../../common/collections/records';
import { cachedByText, normaliseCell } from './text';

export type DecimalMark = '.' | ',';

export type Measure = 'yuan' | 'units';

/** A number taken apart, with its separators still in its digits. */
export interface NumberCell {
  digits: string;
  exponent: number;
  isNegative: boolean;
  /** The decimal mark that its form proves. Null for a whole number, and for "1,200" or "1.200". */
  mark: DecimalMark | null;
  /** What the cell itself says that it counts, as in "500份". */
  measure?: Measure;
}

const EXPONENTS = new Map(
  Object.entries({ '': 0, 分: -2, fen: -2, 千: 3, k: 3, thousand: 3, thousands: 3, 万: 4, 百万: 6, 亿: 8 }),
);
const PLAIN_UNITS =
  /人民币|(结算|交易)币种|[原本]币|^含(手续)?费|单位|份额|[¥元份股]|\b(in|per)\b|cny|rmb|yuan|units?|shares?|[\s/:()[\]]/g;

/** Null for anything but yuan, fund units and their multiples: dollars, a percentage, a word. */
export function exponentOfUnit(unit: string): number | null {
  return EXPONENTS.get(normaliseCell(unit).replace(PLAIN_UNITS, '')) ?? null;
}

const MEASURE_WORDS = {
  yuan: /金额|人民币|[¥元]|amount|cny|rmb|yuan/,
  units: /数量|[份股]|unit(?!s?\s*(:|of))|share|quantity|qty/,
};

/** What a cell or a title speaks of. Yuan come first, since "元/份" is a price. */
export function measuresIn(text: string): Measure[] {
  const words = normaliseCell(text);
  return keysOf(MEASURE_WORDS).filter((measure) => MEASURE_WORDS[measure].test(words));
}

const PLAIN = /^\d+(\.\d+)?$/;
const PARTS = /^([-+]?)\s*(?:¥|cny|rmb)?\s*([-+]?)([\d.,](?:[\d.,' ]*[\d.])?)(?:e([-+]?\d{1,2}))?(\D*)$/;
const EITHER_WAY = /^[1-9]\d{0,2}[.,]\d{3}$/;
const FORMS = {
  '.': /^(?=.*\d)(\d*|[1-9]\d{0,2}([,' ]\d{3})+)(\.\d*)?$/,
  ',': /^(?=.*\d)(\d*|[1-9]\d{0,2}([.' ]\d{3})+)(,\d*)?$/,
};

/** No number with its unit is longer, and the patterns are then quick whatever the cell. */
const MAX_NUMBER_LENGTH = 40;

function isReadEitherWay(digits: string): boolean {
  const separator = digits[digits.length - 4];
  return (separator === '.' || separator === ',') && EITHER_WAY.test(digits);
}

function plainNumberOf(cell: string): NumberCell | null {
  if (cell.length > MAX_NUMBER_LENGTH || !PLAIN.test(cell)) return null;
  const mark = cell.includes('.') && !isReadEitherWay(cell) ? '.' : null;
  return { digits: cell, exponent: 0, isNegative: false, mark };
}

/** A number with a sign, group marks, a unit or the like. */
function formattedNumberOf(cell: string): NumberCell | null {
  if (cell.length > MAX_NUMBER_LENGTH) return null;
  const text = normaliseCell(cell)
    .replace('。', '.')
    .replace('−', '-')
    .replace(/^\((.*)\)$/, '-$1');
  const [, sign, innerSign, digits = '', power = '0', unit = ''] = PARTS.exec(text) ?? [];
  const unitExponent = unit === '' ? 0 : exponentOfUnit(unit);
  const [fitsPoint, fitsComma] = [FORMS['.'].test(digits), FORMS[','].test(digits)];
  if (unitExponent === null || !(fitsPoint || fitsComma)) return null;
  const mark = fitsPoint === fitsComma ? null : fitsPoint ? '.' : ',';
  const isNegative = sign === '-' || innerSign === '-';
  return { digits, exponent: Number(power) + unitExponent, isNegative, mark, measure: measuresIn(text).at(0) };
}

/** Null when the cell is not a number. */
export function numberCellOf(cell: string): NumberCell | null {
  return plainNumberOf(cell) ?? formattedNumberOf(cell);
}

/** `numberCellOf` for a whole file. A plain number is quicker to read again than to look up. */
export function numberCellReader(): (cell: string) => NumberCell | null {
  const readFormatted = cachedByText(formattedNumberOf);
  return (cell) => plainNumberOf(cell) ?? readFormatted(cell);
}

export function isZero(cell: NumberCell | null | undefined): boolean {
  return !!cell && !/[1-9]/.test(cell.digits);
}

/** The one separator of "1,200" or "1.200", which could mark decimals or thousands. */
export function ambiguousMarkOf({ digits, mark }: NumberCell): DecimalMark | null {
  return mark === null && isReadEitherWay(digits) ? (digits.at(-4) as DecimalMark) : null;
}

const GROUP_MARKS = { '.': /[,' ]/g, ',': /[.' ]/g };

/** Below this, a float's error is far less than a half, so the nearest whole number is the exact one. */
const MAX_EXACT_SIZE = 1e14;

/** Its size as a whole count of 10^-decimals. Further decimals are rounded half up on its digits, never as a float. */
export function scaledSizeOf({ digits, exponent }: NumberCell, mark: DecimalMark, decimals: number): number {
  const shift = decimals + exponent;
  // Most cells are plain and have nothing to round. One with group marks gives NaN here.
  if (mark === '.') {
    const value = Number(digits);
    const scale = 10 ** shift;
    const size = Math.round(value * scale);
    if (size < MAX_EXACT_SIZE && size / scale === value) return size;
  }
  const ungrouped = digits.replace(GROUP_MARKS[mark], '');
  const all = ungrouped.replace(mark, '');
  const keptCount = (all === ungrouped ? all.length : ungrouped.indexOf(mark)) + shift;
  if (keptCount >= all.length) return Number(all) * 10 ** (keptCount - all.length);
  return keptCount < 0 ? 0 : Number(all.slice(0, keptCount)) + (all[keptCount] >= '5' ? 1 : 0);
}
