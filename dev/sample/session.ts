import { HOUR_MS, MINUTE_MS, shanghaiDateTime, shanghaiMidnightMs } from '@/core/common/dates';
import { CLOSING_HOUR, OPENING_HOUR, type Timeline } from './calendar';

const QUOTED_EVERY_MS = 5 * MINUTE_MS;

export function feedInstant(atMs: number): string {
  return `${shanghaiDateTime(atMs).replace(' ', 'T')}:00+08:00`;
}

/** When the latest quotes were taken, and how much of that day's move had happened by then. */
export function latestSession({ nowMs, days, openedDayIndex }: Timeline): { at: string; progress: number } {
  const [openMs, closeMs] = [OPENING_HOUR, CLOSING_HOUR].map(
    (hour) => shanghaiMidnightMs(days[openedDayIndex]) + hour * HOUR_MS,
  );
  const atMs = Math.min(closeMs, nowMs - (nowMs % QUOTED_EVERY_MS));
  return { at: feedInstant(atMs), progress: (atMs - openMs) / (closeMs - openMs) };
}
