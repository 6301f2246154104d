import { keysOf } from '../../../common/collections/records';
import { normaliseCell } from './text';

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

/** Null when the cell is not a number. */
export function numberCellOf(cell: string): NumberCell | null {
  if (cell.length > MAX_NUMBER_LENGTH) return null;
  if (PLAIN.test(cell)) {
    const mark = cell.includes('.') && !EITHER_WAY.test(cell) ? '.' : null;
    return { digits: cell, exponent: 0, isNegative: false, mark };
  }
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

export function isZero(cell: NumberCell | null | undefined): boolean {
  return !!cell && !/[1-9]/.test(cell.digits);
}

/** The one separator of "1,200" or "1.200", which could mark decimals or thousands. */
export function ambiguousMarkOf({ digits, mark }: NumberCell): DecimalMark | null {
  return mark === null && EITHER_WAY.test(digits) ? (digits.at(-4) as DecimalMark) : null;
}

const GROUP_MARKS = { '.': /[,' ]/g, ',': /[.' ]/g };

/** Its size as a whole count of 10^-decimals, rounded half up on its digits and never through a float. */
export function scaledSizeOf({ digits, exponent }: NumberCell, mark: DecimalMark, decimals: number): number {
  const ungrouped = digits.replace(GROUP_MARKS[mark], '');
  const all = ungrouped.replace(mark, '');
  const keptCount = (all === ungrouped ? all.length : ungrouped.indexOf(mark)) + decimals + exponent;
  if (keptCount >= all.length) return Number(all) * 10 ** (keptCount - all.length);
  return keptCount < 0 ? 0 : Number(all.slice(0, keptCount)) + (all[keptCount] >= '5' ? 1 : 0);
}
