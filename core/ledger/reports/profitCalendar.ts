import { chunksOf } from '../../common/collections/chunks';
import { epochDay, isoDate, plusMonths, type IsoDate } from '../../common/dates';
import type { Fen } from '../../common/money';
import { sum } from '../../common/math/sum';
import type { NamedFund } from '../../funds/names';
import type { DailyResults } from './dailyResults';

/** How many of a date's first letters name its year, its month and itself. */
export const SPAN_LENGTHS = { year: 4, month: 7, day: 10 } as const;

export type CalendarSpan = keyof typeof SPAN_LENGTHS;

/** P/L by "2024", by "2024-03" and by "2024-03-01", ascending. A span in which nothing was held is absent. */
export interface ProfitCalendar extends Record<CalendarSpan, Map<string, Fen>> {
  undatedFen: Fen;
  totalFen: Fen;
}

export function profitCalendarOf({ calendar, isValued, profit, undatedFen }: DailyResults): ProfitCalendar {
  const day = new Map<string, Fen>();
  calendar.forEach((each, place) => isValued[place] && day.set(isoDate(each), profit[place]));
  const summed = (parts: Map<string, Fen>, span: CalendarSpan): Map<string, Fen> => {
    const totals = new Map<string, Fen>();
    for (const [part, fen] of parts) {
      const key = part.slice(0, SPAN_LENGTHS[span]);
      totals.set(key, (totals.get(key) ?? 0) + fen);
    }
    return totals;
  };
  const month = summed(day, 'month');
  const year = summed(month, 'year');
  return { day, month, year, undatedFen, totalFen: undatedFen + sum([...year.values()], Number) };
}

export interface FundProfit {
  fund: NamedFund;
  profitFen: Fen;
}

/** What each fund made on a day, best first, from its own daily results. A fund with no NAV that day is left out. */
export function fundProfitsOn(
  funds: readonly { fund: NamedFund; results: DailyResults }[],
  date: IsoDate,
): FundProfit[] {
  return funds
    .flatMap(({ fund, results: { calendar, isValued, profit } }) => {
      const index = calendar.indexOf(epochDay(date));
      return isValued[index] ? { fund, profitFen: profit[index] } : [];
    })
    .sort((a, b) => b.profitFen - a.profitFen);
}

export const WEEKDAYS = ['mon', 'tue', 'wed', 'thu', 'fri'] as const;

/** A month's weeks from Monday to Friday, since the exchanges never open at weekends. Other months' days are null. */
export function weeksOf(month: string): (IsoDate | null)[][] {
  const [first, end] = [0, 1].map((later) => epochDay(plusMonths(`${month}-01`, later)));
  const monday = first - ((first + 3) % 7);
  const days = Array.from({ length: 6 * 7 }, (_, place) => monday + place);
  return chunksOf(days, 7)
    .map((week) => week.slice(0, WEEKDAYS.length).map((day) => (day >= first && day < end ? isoDate(day) : null)))
    .filter((week) => week.some(Boolean));
}

export function quartersOf(year: string): string[][] {
  return chunksOf(
    Array.from({ length: 12 }, (_, place) => `${year}-${String(place + 1).padStart(2, '0')}`),
    3,
  );
}
