import { onlineManager } from '@tanstack/react-query';

/** The server was not reached, or did not answer in time. In the second case a write may still have landed. */
export class Unreachable extends Error {}

const PATIENCE_MS = 30_000;

/** Fails at once when the device is offline, and gives up on a connection that never answers. */
export async function overNetwork<Result>(request: () => Promise<Result>): Promise<Result> {
  // A screen asks for its data as it mounts, and must be drawn before Firebase is loaded and the requests are built.
  await new Promise((resume) => setTimeout(resume));
  if (!onlineManager.isOnline()) throw new Unreachable('The device is offline.');
  return new Promise((resolve, reject) => {
    const answer = request();
    const timer = setTimeout(() => reject(new Unreachable('The server did not answer.')), PATIENCE_MS);
    void answer.then(resolve, reject).finally(() => clearTimeout(timer));
  });
}
