import { DAY_MS, epochDay, HOUR_MS, isoDate, shanghaiDate, shanghaiDay, type EpochDay } from '@/core/common/dates';
import { indexAtOrBefore } from '@/core/common/collections/sorted';

/** Every path starts here, whenever it is generated. The feed shows the last ten years of it. */
const ORIGIN_DAY = epochDay('2014-01-01');

const YEARS_SHOWN = 10;

/** Where the market stands at one moment. A day index is a position in `days`, the trading days. */
export interface Timeline {
  nowMs: number;
  days: EpochDay[];
  dates: string[];
  firstShownDay: EpochDay;
  /** The last trading day that has opened, and the last whose NAVs are out. */
  openedDayIndex: number;
  publishedDayIndex: number;
}

export const OPENING_HOUR = 9.5;
export const CLOSING_HOUR = 15;
const PUBLISHING_HOUR = 20;

const lunar = new Intl.DateTimeFormat('en-u-ca-chinese', { month: 'numeric', day: 'numeric', timeZone: 'UTC' });

/** New Year, Qingming, Labour Day and National Day; then Spring Festival, Dragon Boat and Mid-Autumn. */
function isHoliday(day: EpochDay): boolean {
  return (
    /(01-01|04-0[45]|05-0[1-3]|10-0[1-7])$/.test(isoDate(day)) ||
    /^(1\/[1-7]|5\/5|8\/15)$/.test(lunar.format(day * DAY_MS))
  );
}

function isWeekday(day: EpochDay): boolean {
  return new Date(day * DAY_MS).getUTCDay() % 6 !== 0;
}

export function timelineAt(nowMs: number): Timeline {
  const year = Number(shanghaiDate(nowMs).slice(0, 4));
  const dayCount = epochDay(`${year + 2}-01-01`) - ORIGIN_DAY;
  const days = Array.from({ length: dayCount }, (_, offset) => ORIGIN_DAY + offset).filter(
    (day) => isWeekday(day) && !isHoliday(day),
  );
  const latestDayIndexPast = (hour: number): number => indexAtOrBefore(days, shanghaiDay(nowMs - hour * HOUR_MS));
  return {
    nowMs,
    days,
    dates: days.map(isoDate),
    firstShownDay: epochDay(`${year - YEARS_SHOWN - 1}-12-01`),
    openedDayIndex: latestDayIndexPast(OPENING_HOUR),
    publishedDayIndex: latestDayIndexPast(PUBLISHING_HOUR),
  };
}
