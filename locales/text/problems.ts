import type { TFunction } from 'i18next';
import type { DcaProblem } from '@/core/portfolios/dca/dca';
import { formatPercent, formatUnits } from '@/core/common/format';
import type { TradeLine } from '@/core/ledger/accounting/replay';
import type { BacktestProblem } from '@/core/portfolios/backtest/backtest';
import { WHOLE_BP } from '@/core/portfolios/mix';
import { tradeSizeText } from './trades';

export function backtestProblemText(t: TFunction, problem: BacktestProblem): string {
  switch (problem.kind) {
    case 'weightTotal':
      return t('backtestProblem.weightTotal', { total: formatPercent(problem.totalBp / WHOLE_BP) });
    case 'outsideHistory':
      return t('backtestProblem.outsideHistory', { ...problem.common });
    default:
      return t(`backtestProblem.${problem.kind}`, { code: 'fundCode' in problem ? problem.fundCode : '' });
  }
}

/** Names the sell that a change to the trade `changedId` would push past the units held. */
export function oversellText(t: TFunction, { trade, sellableE2 }: TradeLine, changedId: string): string {
  const facts = { size: tradeSizeText(t, trade), date: trade.date, held: formatUnits(sellableE2) };
  return t(trade.id === changedId ? 'problem.oversell' : 'problem.breaksSell', facts);
}

export function dcaProblemText(t: TFunction, problem: DcaProblem): string {
  return t(`dcaProblem.${problem.kind}`, { date: 'date' in problem ? problem.date : '' });
}
