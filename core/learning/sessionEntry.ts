import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';
import type { SessionFields } from './edits';

/** A session as staff type it, with its start on their own clock. */
export interface SessionEntry extends Omit<SessionFields, 'startAt' | 'replayUrl'> {
  date: string;
  time: string;
  replayUrl: string;
}

export function clockEntryOf(atMs: number): Pick<SessionEntry, 'date' | 'time'> {
  return { date: lightFormat(atMs, 'yyyy-MM-dd'), time: lightFormat(atMs, 'HH:mm') };
}

/** NaN for a time that is mistyped, or that the clocks skip on that day. */
function startAtOf(date: string, typedTime: string): number {
  const time = typedTime
    .normalize('NFKC')
    .trim()
    .replace(/^(\d{1,2})[:.]?(\d\d)$/, '$1:$2')
    .padStart(5, '0');
  const atMs = parseISO(`${date}T${time}`).getTime();
  return Number.isNaN(atMs) || clockEntryOf(atMs).time !== time ? NaN : atMs;
}

export function sessionFieldsOf({ date, time, streamUrl, replayUrl, ...rest }: SessionEntry): SessionFields {
  return { ...rest, startAt: startAtOf(date, time), streamUrl: streamUrl.trim(), replayUrl: replayUrl.trim() || null };
}
