import {
  formatNav,
  formatPercent,
  formatPercentChange,
  formatPercentile,
  formatPoints,
  formatTwoDecimals,
  formatWhole,
  formatMoney,
  formatMoneyChange,
  HIDDEN_AMOUNT,
} from '@/core/common/format';

export interface ChartUnit {
  format: (value: number | null) => string;
  /** The axis's smallest range, so that a flat line still gets distinct ticks. */
  minSpan: number;
  /** Values that the axis always reaches. */
  alwaysIncludes?: number[];
  /** Values grow downwards from zero, as a drawdown's do. */
  growsDown?: boolean;
}

const BY_NAME = {
  return: { format: formatPercentChange, minSpan: 0.001 },
  drawdown: { format: formatPercent, minSpan: 0.001, growsDown: true },
  navE4: { format: formatNav, minSpan: 10 },
  fen: { format: (fen) => formatMoney(fen && Math.round(fen)), minSpan: 10, alwaysIncludes: [0] },
  /** In a currency that the chart does not name. */
  foreignFen: { format: (fen) => formatTwoDecimals(fen && fen / 100), minSpan: 10, alwaysIncludes: [0] },
  profitFen: { format: (fen) => formatMoneyChange(fen && Math.round(fen)), minSpan: 10 },
  hiddenFen: { format: () => HIDDEN_AMOUNT, minSpan: 10 },
  points: { format: formatPoints, minSpan: 0.1 },
  number: { format: formatTwoDecimals, minSpan: 0.1 },
  percentile: { format: formatPercentile, minSpan: 0, alwaysIncludes: [0, 100] },
  reading: { format: formatWhole, minSpan: 0, alwaysIncludes: [0, 100] },
} satisfies Record<string, ChartUnit>;

export type ChartUnitName = keyof typeof BY_NAME;

export const CHART_UNITS: Record<ChartUnitName, ChartUnit> = BY_NAME;
