import { epochDay } from '@/core/common/dates';
import { termsOf } from '@/core/funds/terms';

export function weekdays(from, to, holidays = []) {
  const closed = new Set(holidays.map(epochDay));
  const days = [];
  for (let day = epochDay(from); day <= epochDay(to); day++) {
    if ((day + 3) % 7 < 5 && !closed.has(day)) days.push(day);
  }
  return days;
}

export const calendar = weekdays('2019-01-01', '2025-12-31', ['2023-01-02', '2024-01-01', '2024-04-04', '2024-04-05']);

export const scaled = (value, scale) => (value === undefined || value === null ? null : Math.round(value * scale));

/** Rows are `[date, nav, { dividend, split, income, accNav }]`, in yuan. */
export function seriesOf(rows) {
  return {
    days: rows.map(([date]) => epochDay(date)),
    navE4: rows.map(([, nav]) => scaled(nav, 1e4)),
    accNavE4: rows.map(([, , more]) => scaled(more?.accNav ?? 0, 1e4)),
    incomePer10kE4: rows.map(([, , more]) => scaled(more?.income ?? 0, 1e4)),
    events: rows
      .filter(([, , more]) => more?.dividend || more?.split)
      .map(([date, , more]) => ({
        day: epochDay(date),
        dividendE8: scaled(more.dividend ?? 0, 1e8),
        splitE9: scaled(more.split ?? 1, 1e9),
      })),
  };
}

export function fundOf(rows, { code = '000001', type = 'equity', name = '松岳成长股票', ...stated } = {}) {
  return { code, name, type, stoppedBefore: null, terms: termsOf(stated), series: seriesOf(rows) };
}

/** `estimate` is `[date, nav, changePct]`. */
export function marketOf(rows, { estimate, ...fund } = {}) {
  return {
    fund: fundOf(rows, fund),
    calendar,
    estimate: estimate && {
      date: estimate[0],
      navE4: scaled(estimate[1], 1e4),
      atMs: 0,
      changePct: estimate[2] ?? null,
    },
  };
}
