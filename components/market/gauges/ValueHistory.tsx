import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactElement, type ReactNode } from 'react';
import { size } from '@/constants/scales';
import { formatPercentile } from '@/core/common/format';
import { latestWindow, shortHistorySince, valueLevelOf } from '@/core/market/gauges/percentiles';
import { positiveOnly } from '@/core/market/gauges/valuation';
import { lastMonthsOf } from '@/core/funds/charts';
import { PERIOD_MONTHS, type Period } from '@/core/funds/fund';
import { lastDateOf, lastValueOf, type Curve } from '@/core/market/growth';
import { valueAtPercentile } from '@/core/common/math/percentile';
import { CHART_UNITS } from '@/components/charts/units';
import { PeriodChoice } from '@/components/charts/PeriodChoice';
import type { ChartBand, ChartLine } from '@/components/charts/plot';
import { LineChart } from '@/components/charts/LineChart';
import { Headline, HeadlineNote } from '@/components/ui/figures/Headline';
import { Notice } from '@/components/ui/Notice';
import { SectionTitle } from '@/components/ui/SectionTitle';
import { Text } from '@/components/ui/Text';
import { useTranslation } from '@/hooks/common/useTranslation';
import { LEVEL_TONES, LevelTag } from './LevelTag';

interface ValueHistoryProps {
  label: string;
  kind: 'ratio' | 'yield';
  values: Curve;
  percentiles: Curve;
  /** Stands between the big number and its chart. */
  children?: ReactNode;
}

const MEASURE_OF = { ratio: 'number', yield: 'points' } as const;

/** The lowest and the highest fifth of the last ten years. */
function outerFifths(t: TFunction, values: Curve, kind: ValueHistoryProps['kind']): ChartBand[] {
  const window = latestWindow(values);
  const { format } = CHART_UNITS[MEASURE_OF[kind]];
  const [low, high] = [20, 80].map((percentile) => valueAtPercentile(window, percentile));
  const [lowLevel, highLevel] = [0, 100].map((percentile) => valueLevelOf(percentile, kind));
  return [
    {
      from: high,
      tone: LEVEL_TONES[highLevel],
      label: t('valuation.above', { level: t(`level.${highLevel}`), value: format(high) }),
    },
    {
      to: low,
      tone: LEVEL_TONES[lowLevel],
      label: t('valuation.below', { level: t(`level.${lowLevel}`), value: format(low) }),
    },
  ];
}

/** A valuation now, where that stands in ten years, and how both got there. */
export function ValueHistory({ label, kind, values: all, percentiles, children }: ValueHistoryProps): ReactElement {
  const { t } = useTranslation();
  const values = useMemo(() => (kind === 'ratio' ? positiveOnly(all) : all), [kind, all]);
  const [period, setPeriod] = useState<Period>('10y');
  const [own, ranked] = useMemo((): ChartLine[][] => {
    const shown = (curve: Curve): Curve => lastMonthsOf(curve, PERIOD_MONTHS[period]);
    return [
      [{ label, curve: shown(values), tone: 'accent' }],
      [{ label: t('valuation.percentile'), curve: shown(percentiles), tone: 'paid' }],
    ];
  }, [t, label, values, percentiles, period]);
  const lossNotice = kind === 'ratio' && lastValueOf(all) <= 0 && (
    <Notice tone="warning" text={t('valuation.notPositive', { figure: label })} />
  );
  if (percentiles.days.length === 0) return lossNotice || <Notice tone="information" text={t('valuation.noHistory')} />;

  const percentile = lastValueOf(percentiles);
  const since = shortHistorySince(values);
  return (
    <>
      <Headline label={`${label} · ${lastDateOf(all)}`} text={CHART_UNITS[MEASURE_OF[kind]].format(lastValueOf(all))}>
        {lossNotice || (
          <HeadlineNote
            label={t(since ? 'valuation.percentile' : 'valuation.tenYearPercentile')}
            text={formatPercentile(percentile)}
          >
            <LevelTag level={valueLevelOf(percentile, kind)} />
          </HeadlineNote>
        )}
        {since !== null && (
          <Text kind="note" tone="warning">
            {t('valuation.shortHistory', { date: since })}
          </Text>
        )}
      </Headline>
      {children}
      <LineChart
        key={period}
        title={label}
        measure={MEASURE_OF[kind]}
        lines={own}
        bands={outerFifths(t, values, kind)}
      />
      <PeriodChoice reach="years" value={period} onChange={setPeriod} />
      <SectionTitle title={t('valuation.percentileThen')} />
      <LineChart title={t('valuation.percentileThen')} measure="percentile" lines={ranked} height={size.lowChart} />
    </>
  );
}
