import { scaleLinear, type ScaleLinear } from 'd3-scale';
import { area, line } from 'd3-shape';
import type { Tone } from '@/constants/palettes';
import { size } from '@/constants/scales';
import type { EpochDay } from '@/core/common/dates';
import { downsampledIndexes } from '@/core/funds/charts';
import type { DividendBasis } from '@/core/market/benchmark';
import type { Curve } from '@/core/market/growth';
import { CHART_UNITS, type ChartUnit, type ChartUnitName } from './units';

export interface ChartLine {
  label: string;
  curve: Curve;
  tone: Tone;
  /** A line whose unit differs from the chart's has a scale of its own, and no axis. */
  measure?: ChartUnitName;
  /** For an index's return. */
  dividends?: DividendBasis;
  /** It covers only part of the period, so the legend gives its first or its last date. */
  startsLate?: boolean;
  endsEarly?: boolean;
}

/** A stretch of the axis to tint. An end that is left out is the chart's edge. */
export interface ChartBand {
  label: string;
  tone: Tone;
  from?: number;
  to?: number;
}

/** Days to point out on the first line. */
export interface ChartEvents {
  label: string;
  tone: Tone;
  days: readonly EpochDay[];
}

/** A value to draw as a dashed line across the chart. */
export interface ChartLevel {
  label: string;
  tone: Tone;
  value: number;
}

type Scale = ScaleLinear<number, number>;
type Point = [number, number];

export interface Plot {
  axisWidth: number;
  width: number;
  height: number;
  growsDown: boolean;
  x: Scale;
  /** For each line. The first has the axis. */
  ys: Scale[];
  ticks: { y: number; text: string }[];
  /** An SVG path for each line, and one for the shading of the first. */
  paths: string[];
  shade: string;
}

const HEIGHT_PER_TICK = 45;
const EDGE = 8;
const TICK_LETTER_WIDTH = 7;
const POINTS_PER_COLUMN = 2;

function tickCountFor(height: number): number {
  return Math.max(3, Math.round(height / HEIGHT_PER_TICK));
}

function scaleFor(
  points: readonly Point[],
  { minSpan, alwaysIncludes = [], growsDown }: ChartUnit,
  height: number,
): Scale {
  const values = [...points.map(([, value]) => value), ...alwaysIncludes];
  const [lowest, highest] = [Math.min(...values), Math.max(...values)];
  const slack = Math.max(0, minSpan - (highest - lowest));
  const domain = growsDown ? [highest + slack, lowest] : [lowest - slack / 2, highest + slack / 2];
  const scale = scaleLinear(domain, [height - EDGE, EDGE]).clamp(true);
  // A low chart has few ticks, so rounding its ends out to them would flatten the line.
  return height < size.chart ? scale : scale.nice(tickCountFor(height));
}

function withoutTrailingZeros(text: string): string {
  return text.replace(/\.\d+/, (decimals) => decimals.replace(/\.?0+$/, ''));
}

/** The first line's days. Among equals, they are the days of all the lines. */
export function daysOf(lines: readonly ChartLine[], areEquals: boolean): readonly EpochDay[] {
  if (!areEquals) return lines[0].curve.days;
  return [...new Set(lines.flatMap(({ curve }) => curve.days))].sort((a, b) => a - b);
}

export function plotOf(
  lines: readonly ChartLine[],
  days: readonly EpochDay[],
  measure: ChartUnit,
  fullWidth: number,
  height: number,
): Plot {
  const points = lines.map(({ curve }) =>
    downsampledIndexes(curve.values, fullWidth / POINTS_PER_COLUMN).map((index): Point => [
      curve.days[index],
      curve.values[index],
    ]),
  );
  const shared = scaleFor(points.filter((_, index) => !lines[index].measure).flat(), measure, height);
  const ys = lines.map((each, index) =>
    each.measure ? scaleFor(points[index], CHART_UNITS[each.measure], height) : shared,
  );
  const ticks = shared
    .ticks(tickCountFor(height))
    .map((tick) => ({ y: shared(tick), text: withoutTrailingZeros(measure.format(tick)) }));

  const axisWidth = EDGE + TICK_LETTER_WIDTH * Math.max(...ticks.map(({ text }) => text.length + 1));
  const width = fullWidth - axisWidth;
  const x = scaleLinear([days[0], days[days.length - 1]], [0, width - EDGE]).clamp(true);
  const placed = points.map((each, index) => each.map(([day, value]): Point => [x(day), ys[index](value)]));
  const { growsDown = false } = measure;
  const shade =
    area()
      .y0(growsDown ? EDGE : height - EDGE)
      .digits(1)(placed[0]) ?? '';
  return {
    axisWidth,
    width,
    height,
    growsDown,
    x,
    ys,
    ticks,
    shade,
    paths: placed.map((each) => line().digits(1)(each) ?? ''),
  };
}
