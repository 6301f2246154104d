import type { TFunction } from 'i18next';
import type { DcaError } from '@/core/portfolios/dca/dca';
import { formatPercent, formatUnits } from '@/core/common/format';
import type { TradePosting } from '@/core/ledger/accounting/posting';
import type { BacktestError } from '@/core/portfolios/backtest/backtest';
import { WHOLE_BP } from '@/core/portfolios/mix';
import { tradeSizeText } from './trades';

export function backtestErrorText(t: TFunction, error: BacktestError): string {
  switch (error.kind) {
    case 'weightTotal':
      return t('backtestError.weightTotal', { total: formatPercent(error.totalBp / WHOLE_BP) });
    case 'outsideHistory':
      return t('backtestError.outsideHistory', { ...error.common });
    default:
      return t(`backtestError.${error.kind}`, { code: 'fundCode' in error ? error.fundCode : '' });
  }
}

/** Names the sell that a change to the trade `changedId` would push past the units held. */
export function oversellText(t: TFunction, { trade, sellableE2 }: TradePosting, changedId: string): string {
  const facts = { size: tradeSizeText(t, trade), date: trade.date, held: formatUnits(sellableE2) };
  return t(trade.id === changedId ? 'error.oversell' : 'error.breaksSell', facts);
}

export function dcaErrorText(t: TFunction, error: DcaError): string {
  return t(`dcaError.${error.kind}`, { date: 'date' in error ? error.date : '' });
}
