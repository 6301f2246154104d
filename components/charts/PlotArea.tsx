import { useId, type ReactElement } from 'react';
import Svg, { Circle, Defs, Line, LinearGradient, Path, Stop } from 'react-native-svg';
import { tint } from '@/constants/palettes';
import { size } from '@/constants/scales';
import type { EpochDay } from '@/core/dates';
import { usePalette } from '@/hooks/usePalette';
import type { ChartLine, Plot, PlotShape } from './plot';

interface PlotAreaProps extends Omit<PlotShape, 'leastSpan'> {
  lines: readonly ChartLine[];
  plot: Plot;
  /** The touched day, and each line's value on it. */
  mark: { day: EpochDay; values: (number | null)[] } | null;
}

const SHADE_OPACITY = 0.3;

export function PlotArea({
  lines,
  plot: { x, y, ticks, paths, shade },
  mark,
  width,
  height,
  hangs,
}: PlotAreaProps): ReactElement {
  const palette = usePalette();
  const shadeId = useId();
  const colours = lines.map((line) => palette[line.tone]);
  return (
    <Svg width={width} height={height}>
      <Defs>
        <LinearGradient id={shadeId} x1={0} x2={0} y1={hangs ? 1 : 0} y2={hangs ? 0 : 1}>
          <Stop offset={0} stopColor={colours[0]} stopOpacity={SHADE_OPACITY} />
          <Stop offset={1} stopColor={colours[0]} stopOpacity={0} />
        </LinearGradient>
      </Defs>
      {ticks.map((tick) => (
        <Line key={tick} x1={0} x2={width} y1={y(tick)} y2={y(tick)} stroke={tint(palette.supporting)} />
      ))}
      <Path d={shade} fill={`url(#${shadeId})`} />
      {paths
        .map((path, place) => (
          <Path
            key={place}
            d={path}
            fill="none"
            stroke={colours[place]}
            strokeWidth={place === 0 ? 2 : 1.25}
            strokeLinejoin="round"
          />
        ))
        .reverse()}
      {mark && <Line x1={x(mark.day)} x2={x(mark.day)} y1={0} y2={height} stroke={palette.supporting} />}
      {mark?.values.map(
        (value, place) =>
          value !== null && (
            <Circle
              key={place}
              cx={x(mark.day)}
              cy={y(value)}
              r={size.dot / 2}
              fill={colours[place]}
              stroke={palette.panel}
            />
          ),
      )}
    </Svg>
  );
}
