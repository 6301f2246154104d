import type { TFunction } from 'i18next';
import { isoDate, shanghaiDate } from '@/core/common/dates';
import { formatPercentChange, formatTwoDecimals, formatWhole, MISSING } from '@/core/common/format';
import type { PortfolioRecord } from '@/core/portfolios/record/record';
import { percentChange, type Fact, type Figure } from '../ui/figures/figures';

export function portfolioName(t: TFunction, { name }: { name: string }): string {
  return name || t('portfolio.hidden.name');
}

export function returnFact(t: TFunction, { returnAfterFees }: PortfolioRecord): Fact {
  return { label: t('fees.returnAfter'), ...percentChange(returnAfterFees) };
}

export function beforeFeesFact(t: TFunction, { cumulativeReturn }: PortfolioRecord): Fact {
  return { label: t('fees.before'), ...percentChange(cumulativeReturn) };
}

export function afterFeesFact(t: TFunction, fraction: number | null): Fact {
  return { label: t('fees.after'), ...percentChange(fraction) };
}

export function afterFeesText(t: TFunction, fraction: number | null): string {
  return t('fees.afterFigure', { figure: formatPercentChange(fraction) });
}

export function beforeFeesText(t: TFunction, fraction: number | null): string {
  return t('fees.beforeFigure', { figure: formatPercentChange(fraction) });
}

export function missingFeesText(t: TFunction, names: readonly string[]): string | null {
  return names.length === 0 ? null : t('fees.missing', { names: names.join(t('fees.listSeparator')) });
}

export function daysText(t: TFunction, count: number): string {
  return t('portfolio.days', { count, days: formatWhole(count) });
}

export function ageFact(t: TFunction, { ageDays, returnAfterFees }: PortfolioRecord): Fact {
  return { label: t('portfolio.age'), text: returnAfterFees === null ? MISSING : daysText(t, ageDays) };
}

/** A difference between two percentages, without its unit. */
export function pointsChange(fraction: number | null): Figure {
  const { text, tone } = percentChange(fraction);
  return { text: text.replace('%', ''), tone };
}

export function pointsFigure(t: TFunction, fraction: number): Figure {
  const { text: points, tone } = pointsChange(fraction);
  return { text: t('portfolio.points', { points }), tone };
}

export function pointsText(t: TFunction, size: number | null): string {
  return size === null ? MISSING : t('portfolio.points', { points: formatTwoDecimals(100 * size) });
}

export function activePeriodText(t: TFunction, { publishedAtMs, isFrozen, effectiveDays }: PortfolioRecord): string {
  if (publishedAtMs === null) return t('portfolio.justPublished');
  const from = shanghaiDate(publishedAtMs);
  return isFrozen
    ? t('portfolio.ran', { from, to: isoDate(effectiveDays[effectiveDays.length - 1]) })
    : t('portfolio.since', { from });
}
