import type { TFunction } from 'i18next';
import { formatTwoDecimals, MISSING } from '@/core/format';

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
