import type { ReactElement } from 'react';
import { backtestYears } from '@/core/portfolios/backtest/years';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { BacktestFigures } from '@/hooks/portfolios/useBacktestResult';
import { Card } from '@/components/ui/Card';
import { percentChange } from '@/components/ui/figures/figures';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { FinePrint } from '@/components/ui/Text';
import { FigureTable } from '../FigureTable';

export function YearlyReturns({
  figures: { backtest, afterFees, benchmark },
}: {
  figures: BacktestFigures;
}): ReactElement {
  const { t } = useTranslation();
  const years = backtestYears(backtest.curve, afterFees.curve, benchmark?.growth);
  const rows = years.map((each) => ({
    key: each.year,
    label: each.isPartial ? `${each.year}*` : each.year,
    figures: [each.value, each.afterFees, each.benchmark].map(percentChange),
  }));
  const notes = [
    years.some(({ isPartial }) => isPartial) && t('backtest.years.partial'),
    benchmark &&
      t('backtest.years.benchmarkIs', { name: benchmark.name, dividends: t(`chart.dividends.${benchmark.dividends}`) }),
  ];
  return (
    <>
      <SectionTitle title={t('backtest.years.title')} />
      <Card>
        <FigureTable headings={[t('chart.thisMix'), t('fees.after'), t('backtest.years.benchmark')]} rows={rows} />
        <FinePrint>{notes.filter(Boolean).join(' ')}</FinePrint>
      </Card>
    </>
  );
}
