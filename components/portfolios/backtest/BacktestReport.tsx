import type { TFunction } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { backtestEvidence } from '@/core/community/evidence/evidence';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { BacktestFigures, BacktestResult } from '@/hooks/portfolios/useBacktestResult';
import { backtestErrorText } from '@/locales/text/errors';
import { LineChart } from '@/components/charts/LineChart';
import { MixBar, MixLegend } from '@/components/charts/MixBar';
import type { ChartLine } from '@/components/charts/plot';
import { returnLines } from '@/components/charts/returnLines';
import { PostEvidenceButton } from '@/components/community/evidence/PostEvidenceButton';
import { MethodsButton } from '@/components/frame/MethodsButton';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import { percentChange } from '@/components/ui/figures/figures';
import { Headline, HeadlineNote } from '@/components/ui/figures/Headline';
import { PillRow } from '@/components/ui/Pill';
import { Prompt } from '@/components/ui/Prompt';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { afterFeesFact } from '../figures';
import { MissingFeesNotice, TradingCostsCard } from '../TradingCostsCard';
import { Drawdowns } from './Drawdowns';
import { performanceFacts } from './performanceFacts';
import { YearlyReturns } from './YearlyReturns';

export function backtestLines(
  t: TFunction,
  { backtest: { curve }, afterFees, benchmark }: BacktestFigures,
): ChartLine[] {
  return returnLines(t('chart.thisMix'), curve, curve.days, benchmark, {
    label: t('fees.after'),
    curve: afterFees.curve,
  });
}

interface ReportProps extends Pick<BacktestResult, 'nameOf'> {
  figures: BacktestFigures;
  /** Its mix is what the user holds, which a post must never carry. */
  isFromLedger: boolean;
}

function Report({ figures, nameOf, isFromLedger }: ReportProps): ReactElement {
  const { t } = useTranslation();
  const { request, backtest, afterFees } = figures;
  const lines = useMemo(() => backtestLines(t, figures), [t, figures]);
  return (
    <>
      <Headline label={t('figure.cumulativeReturn')} {...percentChange(backtest.performance.cumulativeReturn)}>
        <HeadlineNote {...afterFeesFact(t, afterFees.return)} />
        <Text kind="note" tone="supporting">
          {t(`backtest.settings.${request.rebalance}`, { from: request.from, to: request.to })}
        </Text>
      </Headline>
      <MissingFeesNotice names={afterFees.codesWithoutFees.map(nameOf)} />
      <LineChart title={t('chart.return')} measure="return" lines={lines} />
      <Card>
        <FactList facts={performanceFacts(t, backtest.performance)} />
      </Card>
      {!isFromLedger && (
        <PillRow>
          <PostEvidenceButton evidence={backtestEvidence(request)} />
        </PillRow>
      )}
      <YearlyReturns figures={figures} />
      <Drawdowns curve={backtest.curve} />
      <TradingCostsCard costs={afterFees} />
      <SectionTitle title={t('backtest.funds')} />
      <Card>
        <MixBar mix={request.mix} />
        <MixLegend mix={request.mix} nameOf={nameOf} />
      </Card>
      <MethodsButton topics={['backtest', 'afterFees', 'returns', 'annualised', 'drawdown', 'volatility', 'sharpe']} />
    </>
  );
}

/** A link can ask for a backtest that the form would have refused, so this says why there is none. */
export function BacktestReport({
  result,
  isFromLedger,
}: {
  result: BacktestResult;
  isFromLedger: boolean;
}): ReactElement {
  const { t } = useTranslation();
  const { figures, request, outcome, missingCodes, nameOf } = result;
  if (figures) return <Report figures={figures} nameOf={nameOf} isFromLedger={isFromLedger} />;
  const inputError = request ? t('error.fundNotLoaded', { code: missingCodes.join(', ') }) : t('error.notADate');
  return (
    <Prompt
      picture="sliders"
      title={t('backtest.cannotRun')}
      body={outcome?.error ? backtestErrorText(t, outcome.error) : inputError}
    />
  );
}
