import type { TFunction } from 'i18next';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { radius, size, space, textStyles } from '@/constants/scales';
import { isoDate, type EpochDay } from '@/core/common/dates';
import { lastDateOf, valueOn, type Curve } from '@/core/market/growth';
import { nearest } from '@/core/common/collections/sorted';
import { usePalette } from '@/hooks/common/usePalette';
import { Text } from '../ui/Text';
import { Legend } from './Legend';
import { CHART_UNITS, type ChartUnitName } from './units';
import { daysOf, plotOf, type ChartBand, type ChartEvents, type ChartLine } from './plot';
import { PlotArea } from './PlotArea';

interface LineChartProps {
  title: string;
  measure: ChartUnitName;
  /** The first is the subject, which sets the dates and is shaded, unless all `areEquals`. */
  lines: readonly ChartLine[];
  areEquals?: boolean;
  bands?: readonly ChartBand[];
  events?: ChartEvents;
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
  events,
  height = size.chart,
}: LineChartProps): ReactElement {
  const { t } = useTranslation();
  const { panel } = usePalette();
  const width = Math.min(useWindowDimensions().width, size.column) - 2 * (space.gutter + space.m);
  const days = useMemo(() => daysOf(lines, areEquals), [lines, areEquals]);
  const plot = useMemo(
    () => plotOf(lines, days, CHART_UNITS[measure], width, height),
    [lines, days, measure, width, height],
  );

  const [touchedX, setTouchedX] = useState<number | null>(null);
  const gesture = useMemo(() => {
    const follow = ({ x }: { x: number }): void => setTouchedX(x);
    // Only a sideways drag reads the chart, so that the page still scrolls over it.
    const drag = Gesture.Pan()
      .runOnJS(true)
      .activeOffsetX([-space.xs, space.xs])
      .onUpdate(follow)
      .onEnd(() => setTouchedX(null));
    return Gesture.Race(drag, Gesture.Tap().runOnJS(true).onEnd(follow));
  }, []);

  const lastDay = days[days.length - 1];
  const [from, to] = [days[0], lastDay].map(isoDate);
  const day = touchedX === null ? lastDay : nearest(days, plot.x.invert(touchedX));
  const textOn = (line: ChartLine, on: EpochDay): string =>
    CHART_UNITS[line.measure ?? measure].format(
      (areEquals && on === lastDay ? valueOn : valueUntilEnd)(line.curve, on),
    );
  const ends = lines.map((line) => `${legendLabel(t, line)} ${textOn(line, lastDay)}`).join(', ');
  const mark = touchedX === null ? null : { day, values: lines.map(({ curve }) => valueUntilEnd(curve, day)) };

  return (
    <View
      accessible
      role="img"
      aria-label={t('chart.summary', { title, from, to, ends })}
      style={[styles.panel, { backgroundColor: panel }]}
    >
      <View>
        <Text kind="tag" tone={mark ? 'main' : 'supporting'}>
          {isoDate(day)}
        </Text>
        <Legend
          entries={lines.map((line) => ({ tone: line.tone, label: legendLabel(t, line), text: textOn(line, day) }))}
        />
      </View>
      {/* A root of its own keeps the gesture library out of the app's start. */}
      <GestureHandlerRootView style={{ paddingLeft: plot.axisWidth }}>
        {plot.ticks.map(({ y, text }) => (
          <Text key={y} kind="fine" tone="faint" allowFontScaling={false} style={[styles.tick, { top: y }]}>
            {text}
          </Text>
        ))}
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false}>
            <PlotArea lines={lines} bands={bands} events={events} plot={plot} areEquals={areEquals} mark={mark} />
          </View>
        </GestureDetector>
        <View style={styles.dates}>
          <Text kind="fine" tone="faint" allowFontScaling={false}>
            {from}
          </Text>
          <Text kind="fine" tone="faint" allowFontScaling={false}>
            {to}
          </Text>
        </View>
      </GestureHandlerRootView>
      {bands.length > 0 && <Legend entries={bands} />}
      {events && events.days.length > 0 && <Legend entries={[events]} />}
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.s, padding: space.m, borderRadius: radius.card },
  tick: { position: 'absolute', left: 0, marginTop: -textStyles.fine.lineHeight / 2 },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
});
