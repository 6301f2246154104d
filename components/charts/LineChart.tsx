import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { radius, size, space, textStyles } from '@/constants/scales';
import { isoDate, type EpochDay } from '@/core/common/dates';
import { lastDateOf, valueOn, type Curve } from '@/core/market/growth';
import { nearest } from '@/core/common/collections/sorted';
import { usePalette } from '@/hooks/common/usePalette';
import { useTranslation } from '@/hooks/common/useTranslation';
import { Text } from '../ui/Text';
import { Legend } from './Legend';
import { CHART_UNITS, type ChartUnitName } from './units';
import { daysOf, plotOf, type ChartBand, type ChartEvents, type ChartLevel, type ChartLine } from './plot';
import { PlotArea } from './PlotArea';
import { TouchArea } from './TouchArea';

interface LineChartProps {
  title: string;
  measure: ChartUnitName;
  /** The first is the subject, which sets the dates and is shaded, unless all `areEquals`. */
  lines: readonly ChartLine[];
  areEquals?: boolean;
  bands?: readonly ChartBand[];
  /** One kind of event, or several. */
  events?: ChartEvents | readonly ChartEvents[];
  level?: ChartLevel;
  height?: number;
}

/** A line that has ended has no value, rather than its last one. */
function valueUntilEnd(curve: Curve, day: EpochDay): number | null {
  return day > curve.days[curve.days.length - 1] ? null : valueOn(curve, day);
}

function legendLabel(t: TFunction, { label, curve, dividends, startsLate, endsEarly }: ChartLine): string {
  const notes = [
    dividends && t(`chart.dividends.${dividends}`),
    startsLate && t('chart.since', { date: isoDate(curve.days[0]) }),
    endsEarly && t('funds.upTo', { date: lastDateOf(curve) }),
  ];
  return [label, ...notes].filter(Boolean).join(' ');
}

export function LineChart({
  title,
  measure,
  lines,
  areEquals = false,
  bands = [],
  events = [],
  level,
  height = size.chart,
}: LineChartProps): ReactElement {
  const { t } = useTranslation();
  const { panel } = usePalette();
  const width = Math.min(useWindowDimensions().width, size.column) - 2 * (space.gutter + space.m);
  const days = useMemo(() => daysOf(lines, areEquals), [lines, areEquals]);
  const levelValue = level?.value;
  const plot = useMemo(() => {
    const unit = CHART_UNITS[measure];
    const alwaysIncludes = (unit.alwaysIncludes ?? []).concat(levelValue ?? []);
    return plotOf(lines, days, { ...unit, alwaysIncludes }, width, height);
  }, [lines, days, measure, levelValue, width, height]);
  const [touchedX, setTouchedX] = useState<number | null>(null);

  const lastDay = days[days.length - 1];
  const [from, to] = [days[0], lastDay].map(isoDate);
  const day = touchedX === null ? lastDay : nearest(days, plot.x.invert(touchedX));
  const textOn = (line: ChartLine, on: EpochDay): string =>
    CHART_UNITS[line.measure ?? measure].format(
      (areEquals && on === lastDay ? valueOn : valueUntilEnd)(line.curve, on),
    );
  const shownEvents = [events]
    .flat()
    .map((kind) => ({ ...kind, days: kind.days.filter((eventDay) => eventDay >= days[0] && eventDay <= lastDay) }))
    .filter((kind) => kind.days.length > 0);
  const levelKeys = level ? [{ ...level, isDashed: true, text: CHART_UNITS[measure].format(level.value) }] : [];
  const ends = [
    ...lines.map((line) => `${legendLabel(t, line)} ${textOn(line, lastDay)}`),
    ...levelKeys.map(({ label, text }) => `${label} ${text}`),
    ...shownEvents.map((kind) => `${kind.label} × ${kind.days.length}`),
  ].join(', ');
  const mark = touchedX === null ? null : { day, values: lines.map(({ curve }) => valueUntilEnd(curve, day)) };

  return (
    <View
      accessible
      role="img"
      aria-label={t('chart.summary', { title, from, to, ends })}
      style={[styles.panel, { backgroundColor: panel }]}
    >
      <View style={lines.length === 1 && styles.oneLine}>
        <Text kind="tag" tone={mark ? 'main' : 'supporting'}>
          {isoDate(day)}
        </Text>
        <Legend
          entries={lines.map((line) => ({ tone: line.tone, label: legendLabel(t, line), text: textOn(line, day) }))}
        />
      </View>
      <View style={{ paddingLeft: plot.axisWidth }}>
        {plot.ticks.map(({ y, text }) => (
          <Text key={y} kind="fine" tone="faint" allowFontScaling={false} style={[styles.tick, { top: y }]}>
            {text}
          </Text>
        ))}
        <TouchArea onTouch={setTouchedX}>
          <PlotArea
            lines={lines}
            bands={bands}
            events={shownEvents}
            level={level}
            plot={plot}
            areEquals={areEquals}
            mark={mark}
          />
        </TouchArea>
        <View style={styles.dates}>
          <Text kind="fine" tone="faint" allowFontScaling={false}>
            {from}
          </Text>
          <Text kind="fine" tone="faint" allowFontScaling={false}>
            {to}
          </Text>
        </View>
      </View>
      {bands.length > 0 && <Legend entries={bands} />}
      {levelKeys.length + shownEvents.length > 0 && <Legend entries={[...levelKeys, ...shownEvents]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.s, padding: space.m, borderRadius: radius.card },
  oneLine: { flexDirection: 'row-reverse', alignItems: 'center', justifyContent: 'space-between', gap: space.s },
  tick: { position: 'absolute', left: 0, marginTop: -textStyles.fine.lineHeight / 2 },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
});
