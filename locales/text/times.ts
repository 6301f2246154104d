import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';
import { DAY_MS, fromLocalDate, HOUR_MS, MINUTE_MS } from '@/core/common/dates';

const MAX_TIMED_BAN_MS = 3650 * DAY_MS;

/** On the reader's own clock, unlike market times, which are Shanghai's. */
export function localDateTime(atMs: number): string {
  return lightFormat(atMs, 'yyyy-MM-dd HH:mm');
}

export function agoText(t: TFunction, atMs: number, nowMs: number): string {
  const ageMs = nowMs - atMs;
  if (ageMs < MINUTE_MS && ageMs > -HOUR_MS) return t('ago.now');
  if (ageMs < 0 || ageMs >= 7 * DAY_MS) return fromLocalDate(new Date(atMs));
  if (ageMs < HOUR_MS) return t('ago.minutes', { count: Math.floor(ageMs / MINUTE_MS) });
  if (ageMs < DAY_MS) return t('ago.hours', { count: Math.floor(ageMs / HOUR_MS) });
  return t('ago.days', { count: Math.floor(ageMs / DAY_MS) });
}

export function banText(t: TFunction, untilMs: number, nowMs: number): string {
  return untilMs - nowMs > MAX_TIMED_BAN_MS
    ? t('person.bannedPermanently')
    : t('person.bannedUntil', { time: localDateTime(untilMs) });
}
