import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import type { Tone } from '@/constants/palettes';
import { outlineOf } from '@/core/market/charts';
import type { Curve } from '@/core/market/growth';

export interface ChartLine {
  label: string;
  curve: Curve;
  tone: Tone;
}

export interface Plot {
  x: ScaleLinear<number, number>;
  y: ScaleLinear<number, number>;
  ticks: number[];
  /** An SVG path for each line, and one for the shading of the first. */
  paths: string[];
  shade: string;
}

export interface PlotShape {
  width: number;
  height: number;
  /** The least that the axis spans, so that a flat line gets ticks that differ. */
  leastSpan: number;
  /** Values grow downwards from zero, as a drawdown's do. */
  hangs: boolean;
}

const TICK_COUNT = 4;
const EDGE = 8;
const POINTS_PER_COLUMN = 2;

export function plotOf(lines: readonly ChartLine[], { width, height, leastSpan, hangs }: PlotShape): Plot {
  const points = lines.map(({ curve }) =>
    outlineOf(curve.values, width / POINTS_PER_COLUMN).map((index): [number, number] => [
      curve.days[index],
      curve.values[index],
    ]),
  );
  const values = points.flat().map(([, value]) => value);
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const slack = Math.max(0, leastSpan - (highest - lowest));
  const { days } = lines[0].curve;

  const x = scaleLinear([days[0], days[days.length - 1]], [0, width - EDGE]).clamp(true);
  const domain = hangs ? [highest + slack, lowest] : [lowest - slack / 2, highest + slack / 2];
  const y = scaleLinear(domain, [height - EDGE, EDGE]).nice(TICK_COUNT);
  const placed = points.map((each) => each.map(([day, value]): [number, number] => [x(day), y(value)]));
  return {
    x,
    y,
    ticks: y.ticks(TICK_COUNT),
    paths: placed.map((each) => line().digits(1)(each) ?? ''),
    shade:
      area()
        .y0(hangs ? EDGE : height - EDGE)
        .digits(1)(placed[0]) ?? '',
  };
}
