import { differenceInCalendarDays } from 'date-fns/differenceInCalendarDays';
import type { TFunction } from 'i18next';
import { clockEntryOf } from '@/core/learning/sessionEntry';

const NEAR_DAYS: Partial<Record<number, 'today' | 'tomorrow'>> = ['today', 'tomorrow'];

const BEIJING_ZONE = 'GMT+8';

/** 90 is "1:30", of seconds or of minutes. */
export function clockText(count: number): string {
  return `${Math.floor(count / 60)}:${String(count % 60).padStart(2, '0')}`;
}

/** The viewer's zone at that time, which daylight saving may have changed by then. */
export function zoneText(atMs: number): string {
  const minutesEast = -new Date(atMs).getTimezoneOffset();
  return `GMT${minutesEast < 0 ? '−' : '+'}${clockText(Math.abs(minutesEast)).replace(':00', '')}`;
}

export function startText(t: TFunction, atMs: number, nowMs: number): string {
  const { date, time } = clockEntryOf(atMs);
  const nearDay = NEAR_DAYS[differenceInCalendarDays(atMs, nowMs)];
  const zone = zoneText(atMs);
  return `${nearDay ? t(`live.${nearDay}`) : date} ${time} ${zone === BEIJING_ZONE ? t('live.beijingZone') : zone}`;
}
