import { onlineManager } from '@tanstack/react-query';
import { firstFrame } from './device/firstFrame';

/** The server was not reached, or did not answer in time. In the second case a write may still have landed. */
export class UnreachableError extends Error {}

const TIMEOUT_MS = 30_000;

/** Fails at once when the device is offline, and gives up on a connection that never answers. */
export function overNetwork<Result>(request: () => Promise<Result>, timeoutMs = TIMEOUT_MS): Promise<Result> {
  if (!onlineManager.isOnline()) return Promise.reject(new UnreachableError('The device is offline.'));
  return new Promise((resolve, reject) => {
    const answer = firstFrame().then(request);
    const timer = setTimeout(() => reject(new UnreachableError('The server did not answer.')), timeoutMs);
    void answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
