import { useMemo, useState, type ComponentProps, type ReactElement } from 'react';
import type { EpochDay } from '@/core/common/dates';
import type { Benchmark } from '@/core/market/benchmark';
import type { Calendar } from '@/core/market/calendar';
import { chartDays, isYoungerThan } from '@/core/funds/charts';
import { PERIOD_MONTHS, type Period } from '@/core/funds/fund';
import type { Curve } from '@/core/market/growth';
import { useTranslation } from '@/hooks/common/useTranslation';
import { LineChart } from './LineChart';
import { PeriodChoice } from './PeriodChoice';
import { returnLines, type LabelledCurve } from './returnLines';

interface ReturnChartProps extends Pick<ComponentProps<typeof PeriodChoice>, 'reach'> {
  label: string;
  curve: Curve;
  second?: LabelledCurve;
  benchmark: Benchmark | null;
  height?: number;
  /** The days to draw, if not the curve's own. */
  calendar?: Calendar;
  firstPeriod?: Period;
  eventsFrom?: (firstDay: EpochDay) => ComponentProps<typeof LineChart>['events'];
}

/** A return against the benchmark's, over a period that the user picks. */
export function ReturnChart({
  label,
  curve,
  second,
  benchmark,
  height,
  calendar = curve.days,
  firstPeriod = 'all',
  reach,
  eventsFrom,
}: ReturnChartProps): ReactElement | null {
  const { t } = useTranslation();
  const [period, setPeriod] = useState(firstPeriod);
  const lines = useMemo(() => {
    const months = PERIOD_MONTHS[period];
    const all = returnLines(label, curve, chartDays(curve, calendar, months), benchmark, second);
    return all.map((line, place) => (place === 0 ? { ...line, startsLate: isYoungerThan(curve, months) } : line));
  }, [label, curve, calendar, period, benchmark, second]);
  return lines.length === 0 ? null : (
    <>
      <LineChart
        key={period}
        title={t('chart.return')}
        measure="return"
        lines={lines}
        height={height}
        events={eventsFrom?.(lines[0].curve.days[0])}
      />
      <PeriodChoice reach={reach} value={period} onChange={setPeriod} />
    </>
  );
}
