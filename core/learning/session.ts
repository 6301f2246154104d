import { MINUTE_MS } from '../common/dates';

export const SESSION_KINDS = ['session', 'interview'] as const;

export type SessionKind = (typeof SESSION_KINDS)[number];
export type SessionState = 'scheduled' | 'live' | 'ended';

/** `liveSessions/{id}`. A recording that was never broadcast starts out as ended. */
export interface LiveSession<Instant> {
  id: string;
  kind: SessionKind;
  title: string;
  guest: string;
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

/** `liveSessions/{sessionId}/comments/{id}`. It carries its author's name, so that showing it costs one read. */
export interface LiveComment<Instant> {
  id: string;
  sessionId: string;
  userId: string;
  authorName: string;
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

/** A session with a replay and no stream is a recording, so it is saved as ended. Saving changes no other state. */
export function stateOnSaving(
  { streamUrl, replayUrl }: Pick<LiveSession<never>, 'streamUrl' | 'replayUrl'>,
  state: SessionState = 'scheduled',
): SessionState {
  return state === 'scheduled' && replayUrl && !streamUrl ? 'ended' : state;
}
