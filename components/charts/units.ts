import {
  formatNav,
  formatPercent,
  formatPercentChange,
  formatPercentile,
  formatPoints,
  formatTwoDecimals,
  formatWhole,
  formatYuan,
} from '@/core/common/format';

export interface ChartUnit {
  format: (value: number | null) => string;
  /** The least that the axis spans, so that a flat line gets ticks that differ. */
  leastSpan: number;
  /** Values that the axis always reaches. */
  reaches?: number[];
  /** Values grow downwards from zero, as a drawdown's do. */
  hangs?: boolean;
}

const BY_NAME = {
  return: { format: formatPercentChange, leastSpan: 0.001 },
  drawdown: { format: formatPercent, leastSpan: 0.001, hangs: true },
  navE4: { format: formatNav, leastSpan: 10 },
  fen: { format: (fen) => formatYuan(fen && Math.round(fen)), leastSpan: 10, reaches: [0] },
  points: { format: formatPoints, leastSpan: 0.1 },
  number: { format: formatTwoDecimals, leastSpan: 0.1 },
  percentile: { format: formatPercentile, leastSpan: 0, reaches: [0, 100] },
  reading: { format: formatWhole, leastSpan: 0, reaches: [0, 100] },
} satisfies Record<string, ChartUnit>;

export type ChartUnitName = keyof typeof BY_NAME;

export const CHART_UNITS: Record<ChartUnitName, ChartUnit> = BY_NAME;
