import { useMemo, useState, type ReactElement } from 'react';
import { LineChart } from '@/components/charts/LineChart';
import { PeriodChoice } from '@/components/charts/PeriodChoice';
import type { ChartLine } from '@/components/charts/plot';
import type { Tone } from '@/constants/palettes';
import { size } from '@/constants/scales';
import { PERIOD_MONTHS, type Period } from '@/core/funds/fund';
import { heldNavCurve, markedDays, TRADE_MARKS, type TradeMark } from '@/core/ledger/reports/holdingChart';
import type { Holding } from '@/core/ledger/reports/holdings';
import { useTranslation } from '@/hooks/common/useTranslation';
import type { LedgerView } from '@/hooks/ledger/useLedger';
import { useProfitCurve } from '@/hooks/ledger/useLedgerAnalysis';

/** Red buys and blue sells, as brokers' charts have them. */
const MARK_TONES: Record<TradeMark, Tone> = { buys: 'danger', sells: 'information', dividends: 'warning' };

/** The NAV with my trades and my cost. A money fund's NAV never moves, so it shows the income earned instead. */
export function HoldingChart({ ledger, holding }: { ledger: LedgerView; holding: Holding }): ReactElement | null {
  const { t } = useTranslation();
  const { fund, positions, averageCostE4 } = holding;
  const [period, setPeriod] = useState<Period>('all');
  const income = useProfitCurve(fund.type === 'money' ? ledger : undefined, period);
  const lines = useMemo((): ChartLine[] => {
    if (income) return [{ label: t('holding.chart.income'), curve: income, tone: 'accent' }];
    const curve = heldNavCurve(positions, PERIOD_MONTHS[period]);
    const label = t(curve?.isSplitAdjusted ? 'holding.chart.adjustedNav' : 'holding.chart.nav');
    return curve ? [{ label, curve, tone: 'accent' }] : [];
  }, [t, income, positions, period]);
  const marked = useMemo(() => markedDays(positions), [positions]);
  if (lines.length === 0) return null;

  const hasCost = !income && averageCostE4 !== null;
  return (
    <>
      <LineChart
        key={period}
        title={t('holding.chart.title')}
        measure={income ? 'profitFen' : 'navE4'}
        lines={lines}
        events={TRADE_MARKS.map((mark) => ({
          label: t(`holding.chart.${mark}`),
          tone: MARK_TONES[mark],
          days: marked[mark],
        }))}
        level={hasCost ? { label: t('holding.chart.cost'), tone: 'main', value: averageCostE4 } : undefined}
        height={size.mediumChart}
      />
      <PeriodChoice value={period} onChange={setPeriod} allLabel={t('holding.chart.sinceHeld')} />
    </>
  );
}
