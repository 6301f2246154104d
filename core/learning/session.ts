import { MINUTE_MS } from '../common/dates';
import type { Role } from '../user/user';

export const SESSION_KINDS = ['session', 'interview'] as const;

export type SessionKind = (typeof SESSION_KINDS)[number];
export type SessionState = 'scheduled' | 'live' | 'ended';

/** `liveSessions/{id}`. A recording that was never broadcast starts out as ended. */
export interface LiveSession<Instant> {
  id: string;
  kind: SessionKind;
  title: string;
  guest: string;
  /** The path of the guest's user or manager document, if staff have linked one. */
  profilePath?: string | null;
  summary: string;
  startAt: Instant;
  state: SessionState;
  /** Empty until staff have one. */
  streamUrl: string;
  replayUrl: string | null;
  isPublished: boolean;
  /** How many times it has been saved. */
  revision: number;
}

/** `liveSessions/{sessionId}/comments/{id}`. It carries its author's name and role, so that showing it costs one read. */
export interface LiveComment<Instant> {
  id: string;
  sessionId: string;
  userId: string;
  authorName: string;
  /** Absent from an investor's comment that 0.2.1 stored. */
  authorRole?: Role;
  text: string;
  at: Instant;
  status: 'visible' | 'hidden';
  hiddenReason: string | null;
}

export const COMMENTS_SHOWN = 50;
export const MAX_COMMENT_LENGTH = 300;
export const REMINDER_LEAD_MINUTES = 10;

export function sessionPath(id: string): string {
  return `liveSessions/${id}`;
}

export function commentPath({ sessionId, id }: Pick<LiveComment<never>, 'sessionId' | 'id'>): string {
  return `${sessionPath(sessionId)}/comments/${id}`;
}

export function playableUrlOf({ state, streamUrl, replayUrl }: LiveSession<unknown>): string | null {
  return { scheduled: null, live: streamUrl, ended: replayUrl }[state];
}

/** Shortly before the start, or at the start if that moment has passed. Null once both have. */
export function reminderAtMs(startAtMs: number, nowMs: number): number | null {
  return [startAtMs - REMINDER_LEAD_MINUTES * MINUTE_MS, startAtMs].find((atMs) => atMs > nowMs) ?? null;
}

/**
 * An ended session that is moved to a time still to come is scheduled again. One with a replay and no stream is a
 * recording, so it is saved as ended. Saving changes no other state.
 */
export function stateOnSaving(
  { streamUrl, replayUrl, startAt }: Pick<LiveSession<number>, 'streamUrl' | 'replayUrl' | 'startAt'>,
  stored: Pick<LiveSession<number>, 'state' | 'startAt'> | null | undefined,
  nowMs: number,
): SessionState {
  const isRescheduled = stored?.state === 'ended' && startAt !== stored.startAt && startAt > nowMs;
  const state = !stored || isRescheduled ? 'scheduled' : stored.state;
  return state === 'scheduled' && replayUrl && !streamUrl ? 'ended' : state;
}
