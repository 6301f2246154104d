import type { TFunction } from 'i18next';
import { isoDate, shanghaiDate, type EpochDay } from '@/core/common/dates';
import type { PortfolioRecord } from '@/core/portfolios/record/record';
import type { PortfolioView } from '@/hooks/portfolios/usePortfolio';
import type { ChartLine } from '../charts/plot';
import { returnLines } from '../charts/returnLines';
import { percentChange, type Fact } from '../ui/figures';

export function returnFact(t: TFunction, { cumulativeReturn }: PortfolioRecord): Fact {
  return { label: t('portfolio.sinceLive'), ...percentChange(cumulativeReturn) };
}

export function activePeriodText(t: TFunction, { publishedAtMs, isFrozen, effectiveDays }: PortfolioRecord): string {
  if (publishedAtMs === null) return t('portfolio.justPublished');
  const from = shanghaiDate(publishedAtMs);
  return isFrozen
    ? t('portfolio.ran', { from, to: isoDate(effectiveDays[effectiveDays.length - 1]) })
    : t('portfolio.since', { from });
}

export function recordLines(
  t: TFunction,
  { curve, benchmark }: Pick<PortfolioView, 'curve' | 'benchmark'>,
  days: readonly EpochDay[],
): ChartLine[] {
  return returnLines(t('portfolio.title'), curve, days, benchmark);
}
