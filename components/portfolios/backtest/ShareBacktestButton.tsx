import type { ReactElement } from 'react';
import { lastDateOf } from '@/core/market/growth';
import { linkOf } from '@/core/portfolios/backtest/backtestEntry';
import type { BacktestResult } from '@/hooks/portfolios/useBacktestResult';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { useTranslation } from '@/hooks/common/useTranslation';
import { pathWith } from '@/lib/common/publicLinks';
import { MixBar, MixLegend } from '@/components/charts/MixBar';
import { percentChange } from '@/components/ui/figures/figures';
import { afterFeesFact, missingFeesText } from '../figures';
import { ShareResultButton } from '../ShareResultButton';
import { backtestLines } from './BacktestReport';
import { performanceFacts } from './performanceFacts';

export function ShareBacktestButton({ source }: { source: ScreenData<BacktestResult> }): ReactElement | null {
  const { t } = useTranslation();
  if (!source.data?.figures) return null;
  const { figures, nameOf } = source.data;
  const { request, afterFees } = figures;
  const { mix, from, to, rebalance } = request;
  const { curve, performance } = figures.backtest;
  return (
    <ShareResultButton
      kind="backtest"
      path={pathWith('/backtest/result', linkOf(request))}
      title={t('backtest.resultTitle')}
      detail={t(`backtest.settings.${rebalance}`, { from, to })}
      headline={{ label: t('figure.cumulativeReturn'), ...percentChange(performance.cumulativeReturn) }}
      facts={[afterFeesFact(t, afterFees.return), ...performanceFacts(t, performance).slice(0, 2)]}
      measure="return"
      lines={backtestLines(t, figures)}
      asOf={lastDateOf(curve)}
      caveats={[source.freshness.label, missingFeesText(t, afterFees.codesWithoutFees.map(nameOf))]}
    >
      <MixBar mix={mix} />
      <MixLegend mix={mix} nameOf={nameOf} />
    </ShareResultButton>
  );
}
