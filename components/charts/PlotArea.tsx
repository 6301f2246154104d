import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { size } from '@/constants/scales';
import type { EpochDay } from '@/core/common/dates';
import { valueOn } from '@/core/market/growth';
import { usePalette } from '@/hooks/common/usePalette';
import type { ChartBand, ChartEvents, ChartLine, Plot } from './plot';

interface PlotAreaProps {
  lines: readonly ChartLine[];
  bands: readonly ChartBand[];
  events: ChartEvents | undefined;
  plot: Plot;
  areEquals: boolean;
  /** The touched day, and each line's value on it. */
  mark: { day: EpochDay; values: (number | null)[] } | null;
}

const SHADE_OPACITY = 0.3;

export function PlotArea({ lines, bands, events, plot, areEquals, mark }: PlotAreaProps): ReactElement {
  const { width, height, growsDown, x, ys, ticks, paths, shade } = plot;
  const palette = usePalette();
  const shadeId = useId();
  const colours = lines.map((line) => palette.strokes[line.tone]);
  const [y] = ys;
  const point = (key: number, day: EpochDay, cy: number, fill: string): ReactElement => (
    <Circle key={key} cx={x(day)} cy={cy} r={size.dot / 2} fill={fill} stroke={palette.panel} />
  );
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={shadeId} x1={0} x2={0} y1={growsDown ? 1 : 0} y2={growsDown ? 0 : 1}>
          <Stop offset={0} stopColor={colours[0]} stopOpacity={SHADE_OPACITY} />
          <Stop offset={1} stopColor={colours[0]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {bands.map(({ label, tone, from = -Infinity, to = Infinity }) => (
        <Rect key={label} x={0} y={y(to)} width={width} height={y(from) - y(to)} fill={palette.tints[tone]} />
      ))}
      {ticks.map((tick) => (
        <Line key={tick.y} x1={0} x2={width} y1={tick.y} y2={tick.y} stroke={palette.tints.supporting} />
      ))}
      {!areEquals && bands.length === 0 && <Path d={shade} fill={`url(#${shadeId})`} />}
      {paths
        .map((path, index) => (
          <Path
            key={index}
            d={path}
            fill="none"
            stroke={colours[index]}
            strokeWidth={index === 0 && !areEquals ? 2 : 1.5}
            strokeLinejoin="round"
          />
        ))
        .reverse()}
      {events?.days.map((day) => point(day, day, y(valueOn(lines[0].curve, day) ?? 0), palette.strokes[events.tone]))}
      {mark && <Line x1={x(mark.day)} x2={x(mark.day)} y1={0} y2={height} stroke={palette.supporting} />}
      {mark?.values.map((value, index) => value !== null && point(index, mark.day, ys[index](value), colours[index]))}
    </Svg>
  );
}
