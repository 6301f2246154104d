import type { TFunction } from 'i18next';
import { useMemo, type ReactElement } from 'react';
import { size } from '@/constants/scales';
import { isoDate, type EpochDay } from '@/core/common/dates';
import { formatPercent } from '@/core/common/format';
import { drawdownsOver } from '@/core/funds/charts';
import type { TradingCurve } from '@/core/market/growth';
import { deepestFallOf, type DeepestFall } from '@/core/portfolios/backtest/deepestFall';
import type { ChartLine } from '@/components/charts/plot';
import { LineChart } from '@/components/charts/LineChart';
import { Card } from '@/components/ui/Card';
import { FactList } from '@/components/ui/figures/Facts';
import type { Fact } from '@/components/ui/figures/figures';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { useTranslation } from '@/hooks/common/useTranslation';
import { daysText } from '../figures';

function fallFacts(t: TFunction, { depth, peakDay, troughDay, recoveryDay }: DeepestFall, lastDay: EpochDay): Fact[] {
  const sinceTrough = daysText(t, (recoveryDay ?? lastDay) - troughDay);
  const recovery =
    recoveryDay === null
      ? { text: t('backtest.fall.notYet'), note: t('backtest.fall.stillBelow', { time: sinceTrough }) }
      : { text: sinceTrough, note: t('backtest.fall.recoveredOn', { date: isoDate(recoveryDay) }) };
  const dates = t('portfolio.ran', { from: isoDate(peakDay), to: isoDate(troughDay) });
  return [
    { label: t('backtest.fall.deepest'), note: dates, text: formatPercent(depth) },
    { label: t('backtest.fall.recovery'), ...recovery },
  ];
}

export function Drawdowns({ curve }: { curve: TradingCurve }): ReactElement {
  const { t } = useTranslation();
  const fall = useMemo(() => deepestFallOf(curve), [curve]);
  const lines = useMemo(
    (): ChartLine[] => [{ label: t('chart.drawdown'), curve: drawdownsOver(curve, curve.days), tone: 'loss' }],
    [t, curve],
  );
  return (
    <>
      <SectionTitle title={t('chart.drawdown')} />
      <LineChart title={t('chart.drawdown')} measure="drawdown" lines={lines} height={size.lowChart} />
      {fall && (
        <Card>
          <FactList facts={fallFacts(t, fall, curve.days[curve.days.length - 1])} />
        </Card>
      )}
    </>
  );
}
