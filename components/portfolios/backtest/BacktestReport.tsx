import { useMemo, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { size } from '@/constants/scales';
import { drawdownsOver } from '@/core/funds/charts';
import type { Backtest, BacktestRequest } from '@/core/portfolios/backtest/backtest';
import type { BacktestResult } from '@/hooks/portfolios/useBacktestResult';
import { backtestErrorText } from '@/locales/text/errors';
import { LineChart } from '@/components/onDemand';
import { MixBar, MixLegend } from '@/components/charts/MixBar';
import type { ChartLine } from '@/components/charts/plot';
import { returnLines } from '@/components/charts/returnLines';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/Facts';
import { percentChange } from '@/components/ui/figures';
import { Headline } from '@/components/ui/Headline';
import { Prompt } from '@/components/ui/Prompt';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { performanceFacts } from './performanceFacts';

interface BacktestFiguresProps extends Pick<BacktestResult, 'benchmark' | 'nameOf'> {
  request: BacktestRequest;
  backtest: Backtest;
}

function BacktestFigures({
  request,
  backtest: { curve, performance },
  benchmark,
  nameOf,
}: BacktestFiguresProps): ReactElement {
  const { t } = useTranslation();
  const returns = useMemo(() => returnLines(t('chart.thisMix'), curve, curve.days, benchmark), [t, curve, benchmark]);
  const drawdowns = useMemo(
    (): ChartLine[] => [{ label: t('chart.drawdown'), curve: drawdownsOver(curve, curve.days), tone: 'loss' }],
    [t, curve],
  );
  return (
    <>
      <Headline label={t('figure.cumulativeReturn')} {...percentChange(performance.cumulativeReturn)}>
        <Text kind="note" tone="supporting">
          {t(`backtest.settings.${request.rebalance}`, { from: request.from, to: request.to })}
        </Text>
      </Headline>
      <LineChart title={t('chart.return')} measure="return" lines={returns} />
      <Card>
        <FactList facts={performanceFacts(t, performance)} />
      </Card>
      <SectionTitle title={t('chart.drawdown')} />
      <LineChart title={t('chart.drawdown')} measure="drawdown" lines={drawdowns} height={size.lowChart} />
      <SectionTitle title={t('backtest.funds')} />
      <Card>
        <MixBar mix={request.mix} />
        <MixLegend mix={request.mix} nameOf={nameOf} />
      </Card>
      <MethodsButton topics={['backtest', 'returns', 'annualised', 'drawdown', 'volatility', 'sharpe']} />
    </>
  );
}

/** A link can ask for a backtest that the form would have refused, so this says why there is none. */
export function BacktestReport({
  result: { request, outcome, missingCodes, benchmark, nameOf },
}: {
  result: BacktestResult;
}): ReactElement {
  const { t } = useTranslation();
  if (request && outcome?.backtest)
    return <BacktestFigures request={request} backtest={outcome.backtest} benchmark={benchmark} nameOf={nameOf} />;
  const inputError = request ? t('error.fundNotAtHand', { code: missingCodes.join(', ') }) : t('error.notADate');
  return (
    <Prompt
      picture="sliders"
      title={t('backtest.cannotRun')}
      body={outcome?.error ? backtestErrorText(t, outcome.error) : inputError}
    />
  );
}
