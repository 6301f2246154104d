import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { lastDateOf } from '@/core/market/growth';
import type { BacktestResult } from '@/hooks/portfolios/useBacktestResult';
import type { ScreenData } from '@/hooks/common/useScreenData';
import { MixBar, MixLegend } from '@/components/charts/MixBar';
import { returnLines } from '@/components/charts/returnLines';
import { ShareResultButton } from '../ShareResultButton';
import { percentChange } from '@/components/ui/figures';
import { performanceFacts } from './performanceFacts';

export function ShareBacktestButton({
  source: { data, freshness },
}: {
  source: ScreenData<BacktestResult>;
}): ReactElement | null {
  const { t } = useTranslation();
  if (!data?.request || !data.outcome?.backtest) return null;
  const { mix, from, to, rebalance } = data.request;
  const { curve, performance } = data.outcome.backtest;
  return (
    <ShareResultButton
      path={null}
      kind="backtest"
      title={t('backtest.resultTitle')}
      detail={t(`backtest.settings.${rebalance}`, { from, to })}
      headline={{ label: t('figure.cumulativeReturn'), ...percentChange(performance.cumulativeReturn) }}
      facts={performanceFacts(t, performance).slice(0, 3)}
      measure="return"
      lines={returnLines(t('chart.thisMix'), curve, curve.days, data.benchmark)}
      asOf={lastDateOf(curve)}
      caveats={[t('portfolio.beforeFees'), freshness.label]}
    >
      <MixBar mix={mix} />
      <MixLegend mix={mix} nameOf={data.nameOf} />
    </ShareResultButton>
  );
}
