import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, useWindowDimensions, View } from 'react-native';
import { Gesture, GestureDetector, GestureHandlerRootView } from 'react-native-gesture-handler';
import { radius, size, space, textStyles } from '@/constants/scales';
import { isoDate, type EpochDay } from '@/core/dates';
import { formatNav, formatPercent, formatPercentChange } from '@/core/format';
import { valueOn, type Curve } from '@/core/market/growth';
import { nearest } from '@/core/sorted';
import { usePalette } from '@/hooks/usePalette';
import { Text } from '../ui/Text';
import { Dot } from './Dot';
import { plotOf, type ChartLine } from './plot';
import { PlotArea } from './PlotArea';

const MEASURES = {
  return: { format: formatPercentChange, leastSpan: 0.001, hangs: false },
  drawdown: { format: formatPercent, leastSpan: 0.001, hangs: true },
  navE4: { format: formatNav, leastSpan: 10, hangs: false },
};

interface LineChartProps {
  title: string;
  measure: keyof typeof MEASURES;
  /** The first is the subject: it sets the dates, and is shaded. */
  lines: readonly ChartLine[];
  height?: number;
}

const AXIS_WIDTH = 52;

/** A line that has ended has no value, rather than its last one. */
function readOn(curve: Curve, day: EpochDay): number | null {
  return day > curve.days[curve.days.length - 1] ? null : valueOn(curve, day);
}

export function LineChart({ title, measure, lines, height = size.chart }: LineChartProps): ReactElement {
  const { t } = useTranslation();
  const palette = usePalette();
  const width = Math.min(useWindowDimensions().width, size.column) - 2 * (space.gutter + space.m) - AXIS_WIDTH;
  const { format, leastSpan, hangs } = MEASURES[measure];
  const plot = useMemo(
    () => plotOf(lines, { width, height, leastSpan, hangs }),
    [lines, width, height, leastSpan, hangs],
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

  const { days } = lines[0].curve;
  const lastDay = days[days.length - 1];
  const [from, to] = [days[0], lastDay].map(isoDate);
  const day = touchedX === null ? lastDay : nearest(days, plot.x.invert(touchedX));
  const values = lines.map(({ curve }) => readOn(curve, day));
  const ends = lines.map(({ label, curve }) => `${label} ${format(readOn(curve, lastDay))}`).join(', ');

  return (
    <View
      accessible
      role="img"
      aria-label={t('chart.summary', { title, from, to, ends })}
      style={[styles.panel, { backgroundColor: palette.panel }]}
    >
      <View style={styles.readOut}>
        <Text kind="tag" tone={touchedX === null ? 'supporting' : 'main'} style={styles.day}>
          {isoDate(day)}
        </Text>
        {lines.map(({ label, tone }, place) => (
          <View key={label} style={styles.key}>
            <Dot colour={palette[tone]} />
            <Text kind="note" tone="supporting">
              {label}
            </Text>
            <Text kind="label">{format(values[place])}</Text>
          </View>
        ))}
      </View>
      {/* A root of its own keeps the gesture library out of the app's start. */}
      <GestureHandlerRootView style={styles.plot}>
        {plot.ticks.map((tick) => (
          <Text
            key={tick}
            kind="fine"
            tone="faint"
            allowFontScaling={false}
            style={[styles.tick, { top: plot.y(tick) }]}
          >
            {format(tick).replace(/\.?0+(?=%?$)/, '')}
          </Text>
        ))}
        <GestureDetector gesture={gesture} touchAction="pan-y">
          <View collapsable={false}>
            <PlotArea
              lines={lines}
              plot={plot}
              mark={touchedX === null ? null : { day, values }}
              width={width}
              height={height}
              hangs={hangs}
            />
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
    </View>
  );
}

const styles = StyleSheet.create({
  panel: { gap: space.s, padding: space.m, borderRadius: radius.card },
  readOut: { flexDirection: 'row', flexWrap: 'wrap', columnGap: space.gutter, rowGap: space.hair },
  day: { width: '100%' },
  key: { flexDirection: 'row', alignItems: 'center', gap: space.xs },
  plot: { paddingLeft: AXIS_WIDTH },
  tick: { position: 'absolute', left: 0, marginTop: -textStyles.fine.lineHeight / 2 },
  dates: { flexDirection: 'row', justifyContent: 'space-between' },
});
