import type { TFunction } from 'i18next';
import type { Performance } from '@/core/market/risk';
import { riskFacts } from '@/components/funds/riskFacts';
import { percentChange, type Fact } from '@/components/ui/figures/figures';

const UNKNOWN = { annualisedReturn: null, maxDrawdown: null, volatility: null, sharpe: null };

/** Annualised return, max drawdown, volatility and the Sharpe ratio. */
export function performanceFacts(t: TFunction, performance: Performance | null): Fact[] {
  const figures = performance ?? UNKNOWN;
  return [
    {
      label: t('figure.annualisedReturn'),
      note: t('backtest.annualisedNote'),
      ...percentChange(figures.annualisedReturn),
    },
    ...riskFacts(t, figures),
  ];
}
