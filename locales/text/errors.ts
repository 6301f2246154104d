import type { TFunction } from 'i18next';
import type { DcaError } from '@/core/portfolios/dca/dca';
import { formatPercent } from '@/core/common/format';
import type { BacktestError } from '@/core/portfolios/backtest/backtest';
import { WHOLE_BP } from '@/core/portfolios/mix';

export function backtestErrorText(t: TFunction, error: BacktestError): string {
  switch (error.kind) {
    case 'weightTotal':
      return t('backtestError.weightTotal', { total: formatPercent(error.totalBp / WHOLE_BP) });
    case 'outsideHistory':
      return t('backtestError.outsideHistory', { ...error.common, start: error.nearest.from, end: error.nearest.to });
    case 'mixedCurrencies':
      return t('backtestError.mixedCurrencies', { ...error });
    default:
      return t(`backtestError.${error.kind}`, { code: 'fundCode' in error ? error.fundCode : '' });
  }
}

export function dcaErrorText(t: TFunction, error: DcaError): string {
  return t(`dcaError.${error.kind}`, { date: 'date' in error ? error.date : '' });
}
