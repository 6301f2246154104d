import type { TFunction } from 'i18next';
import { formatPercent, formatTwoDecimals } from '@/core/common/format';
import type { Fact } from '../ui/figures/figures';

type Risk = Record<'volatility' | 'maxDrawdown' | 'sharpe', number | null>;

export function riskFacts(t: TFunction, { volatility, maxDrawdown, sharpe }: Risk): Fact[] {
  // A curve that never moved has no Sharpe ratio, which is not the same as one that is unknown.
  const isFlat = sharpe === null && volatility !== null;
  return [
    { label: t('figure.maxDrawdown'), text: formatPercent(maxDrawdown) },
    { label: t('figure.volatility'), text: formatPercent(volatility) },
    { label: t('figure.sharpe'), text: isFlat ? t('figure.notApplicable') : formatTwoDecimals(sharpe) },
  ];
}
