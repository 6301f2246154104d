import { onlineManager } from '@tanstack/react-query';
import { createStore } from 'zustand/vanilla';
import { firstFrame } from './device/firstFrame';

/** The server was not reached, or did not answer in time. In the second case a write may still have landed. */
export class UnreachableError extends Error {}

const TIMEOUT_MS = 30_000;
const STALLED_AFTER_MS = 8000;

/** `isStalled` while requests are waiting and none has been answered for a while, so that screens can say so early. */
export const connection = createStore(() => ({ isStalled: false }));

interface WaitingRequest {
  /** An earlier request has been answered since this one's timer was set. */
  hasMovedUp: boolean;
}

/** Oldest first. */
const waiting: WaitingRequest[] = [];
let stallTimer: ReturnType<typeof setTimeout> | undefined;

function restartStallTimer(): void {
  clearTimeout(stallTimer);
  if (connection.getState().isStalled) connection.setState({ isStalled: false });
  if (waiting.length > 0) stallTimer = setTimeout(() => connection.setState({ isStalled: true }), STALLED_AFTER_MS);
}

function stopWaiting(request: WaitingRequest, wasAnswered: boolean): void {
  const place = waiting.indexOf(request);
  waiting.splice(place, 1);
  if (wasAnswered) for (const later of waiting.slice(place)) later.hasMovedUp = true;
  if (wasAnswered || waiting.length === 0) restartStallTimer();
}

/**
 * Fails at once when the device is offline, and gives up on a connection that never answers. Android sends five
 * requests at a time and queues the rest, so a request gets more time while those ahead of it are being answered.
 */
export async function overNetwork<Result>(send: () => Promise<Result>, timeoutMs = TIMEOUT_MS): Promise<Result> {
  if (!onlineManager.isOnline()) throw new UnreachableError('The device is offline.');
  const request: WaitingRequest = { hasMovedUp: false };
  if (waiting.push(request) === 1) restartStallTimer();

  let timer: ReturnType<typeof setInterval> | undefined;
  const timeout = new Promise<never>((_, reject) => {
    timer = setInterval(() => {
      if (!request.hasMovedUp) reject(new UnreachableError('The server did not answer.'));
      request.hasMovedUp = false;
    }, timeoutMs);
  });
  let wasAnswered = false;
  try {
    const answer = await Promise.race([firstFrame().then(send), timeout]);
    wasAnswered = true;
    return answer;
  } finally {
    clearInterval(timer);
    stopWaiting(request, wasAnswered);
  }
}
