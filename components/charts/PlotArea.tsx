import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Rect, Stop } from 'react-native-svg';
import { size, space } from '@/constants/scales';
import type { EpochDay } from '@/core/common/dates';
import { valueOn } from '@/core/market/growth';
import { usePalette } from '@/hooks/common/usePalette';
import type { ChartBand, ChartEvents, ChartLevel, ChartLine, Plot } from './plot';

interface PlotAreaProps {
  lines: readonly ChartLine[];
  bands: readonly ChartBand[];
  events: readonly ChartEvents[];
  level: ChartLevel | undefined;
  plot: Plot;
  areEquals: boolean;
  /** The touched day, and each line's value on it. */
  mark: { day: EpochDay; values: (number | null)[] } | null;
}

const SHADE_OPACITY = 0.3;
/** More dots than this are drawn smaller, or a weekly plan's would hide the line. */
const MAX_FULL_SIZE_DOTS = 40;

/** One path for all the dots, since there may be hundreds. */
function dotsPath(centres: readonly (readonly [x: number, y: number])[]): string {
  const radius = size.dot / (centres.length > MAX_FULL_SIZE_DOTS ? 4 : 2);
  const circle = `a${radius},${radius} 0 1,0 ${2 * radius},0a${radius},${radius} 0 1,0 ${-2 * radius},0`;
  return centres.map(([x, y]) => `M${(x - radius).toFixed(1)},${y.toFixed(1)}${circle}`).join('');
}

export function PlotArea({ lines, bands, events, level, plot, areEquals, mark }: PlotAreaProps): ReactElement {
  const { width, height, growsDown, x, ys, ticks, paths, shade } = plot;
  const palette = usePalette();
  const shadeId = useId();
  const colours = lines.map((line) => palette.strokes[line.tone]);
  const [y] = ys;
  const point = (key: number, day: EpochDay, cy: number, fill: string): ReactElement => (
    <Circle key={key} cx={x(day)} cy={cy} r={size.dot / 2} fill={fill} stroke={palette.panel} />
  );
  return (
    <Svg width={width} height={height} pointerEvents="none">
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
      {level && (
        <Line
          x1={0}
          x2={width}
          y1={y(level.value)}
          y2={y(level.value)}
          stroke={palette.strokes[level.tone]}
          strokeDasharray={space.xs}
        />
      )}
      {events.map(({ label, tone, days }) => (
        <Path
          key={label}
          d={dotsPath(days.map((day) => [x(day), y(valueOn(lines[0].curve, day) ?? 0)]))}
          fill={palette.strokes[tone]}
          stroke={days.length > MAX_FULL_SIZE_DOTS ? undefined : palette.panel}
        />
      ))}
      {mark && <Line x1={x(mark.day)} x2={x(mark.day)} y1={0} y2={height} stroke={palette.supporting} />}
      {mark?.values.map((value, index) => value !== null && point(index, mark.day, ys[index](value), colours[index]))}
    </Svg>
  );
}
