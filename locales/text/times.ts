import { lightFormat } from 'date-fns/lightFormat';
import type { TFunction } from 'i18next';
import { DAY_MS, fromLocalDate, HOUR_MS, MINUTE_MS } from '@/core/common/dates';
import { QUOTA_LIMITS, type QuotaKind } from '@/core/community/quota';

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

/** Names the limit that a user has reached, and when they can try again. */
export function limitText(t: TFunction, kind: QuotaKind, waitMs: number): string {
  const count = Math.min(QUOTA_LIMITS[kind].windowMinutes, Math.ceil(waitMs / MINUTE_MS));
  return `${t(`writing.limit.${kind}`)} ${t('writing.retryIn', { count })}`;
}

export function banText(t: TFunction, untilMs: number, nowMs: number): string {
  return untilMs - nowMs > MAX_TIMED_BAN_MS
    ? t('person.bannedPermanently')
    : t('person.bannedUntil', { time: localDateTime(untilMs) });
}
