import type { TFunction } from 'i18next';
import { formatTwoDecimals, MISSING } from '@/core/common/format';
import { E2, roundScaled, type Fen } from '@/core/common/money';

/** English counts a fund's size in billions, and Chinese in yi, which is a hundred million. */
export function sizeUnitsPerBn(language: string): number {
  return language === 'zh' ? 10 : 1;
}

export function sizeText(t: TFunction, sizeBn: number | null): string {
  if (sizeBn === null) return MISSING;
  const [billions, millions, yi] = [1, 1000, sizeUnitsPerBn('zh')].map((units) => formatTwoDecimals(sizeBn * units));
  return t(sizeBn < 1 ? 'fund.smallSize' : 'fund.largeSize', { billions, millions, yi });
}

export function yearsText(t: TFunction, years: number | null): string {
  return years === null ? MISSING : t('manager.years', { years: years.toFixed(1) });
}

/** A range of days held, with both ends included. A `toDays` of null means that it has no end. */
export function daysHeldText(t: TFunction, fromDays: number, toDays: number | null): string {
  if (toDays === null) return fromDays <= 1 ? t('costs.held.any') : t('costs.held.from', { fromDays });
  return fromDays <= 1 ? t('costs.held.under', { days: toDays + 1 }) : t('costs.held.between', { fromDays, toDays });
}

const SHORT_UNITS = {
  en: [
    [1e9, 'B'],
    [1e6, 'M'],
    [1e3, 'k'],
  ],
  zh: [
    [1e8, '亿'],
    [1e4, '万'],
  ],
} as const;

/** A change in yuan in at most six letters, for a calendar's cell. */
export function shortYuanChange(fen: Fen, language: string): string {
  const yuan = Math.abs(fen) / E2;
  const units = Math.round(yuan) < 1e4 ? [] : SHORT_UNITS[language === 'zh' ? 'zh' : 'en'];
  const [size, unit] = units.find(([least]) => Number(yuan.toPrecision(3)) >= least) ?? [1, ''];
  const count = yuan / size;
  const scale = count >= 100 ? 1 : count >= 10 || unit ? 10 : E2;
  return `${['-', '', '+'][Math.sign(fen) + 1]}${roundScaled(count, scale) / scale}${unit}`;
}
