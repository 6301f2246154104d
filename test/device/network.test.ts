import { deleteApp, initializeApp } from 'firebase/app';
import { connectFunctionsEmulator, getFunctions, httpsCallable } from 'firebase/functions';
import { expect, onTestFinished, test, vi } from 'vitest';
import { accountClosedError } from '@/backend/common/calls';
import { errorKindOf } from '@/lib/common/errors';
import { connection, overNetwork, UnreachableError } from '@/lib/common/network';
import { loopbackPort } from '../support/loopback';

function fakeTheClock() {
  vi.useFakeTimers();
  onTestFinished(() => void vi.useRealTimers());
}

test('400 requests that Android sends five at a time, at 800 ms each, are all answered', async () => {
  fakeTheClock();
  const answers = Array.from({ length: 400 }, (_, place) =>
    overNetwork(() => new Promise((resolve) => setTimeout(resolve, 800 * (Math.floor(place / 5) + 1), 'ok'))),
  );
  await vi.advanceTimersByTimeAsync(60_000);
  expect(connection.getState().isStalled).toBe(false);
  await vi.advanceTimersByTimeAsync(4000);
  expect(new Set(await Promise.all(answers))).toEqual(new Set(['ok']));
});

test('a request that hangs is flagged after 8 seconds, and fails after 30', async () => {
  fakeTheClock();
  const outcome = overNetwork(() => new Promise(() => {})).catch((error) => error);
  await vi.advanceTimersByTimeAsync(8000);
  expect(connection.getState().isStalled).toBe(true);
  await vi.advanceTimersByTimeAsync(22_000);
  expect(await outcome).toBeInstanceOf(UnreachableError);
});

test.each([
  ['a function that was left private', 403, '<html><h1>Error: Forbidden</h1></html>', 'serviceDown'],
  ['a function that was never deployed', 404, '<html><h1>Error: Page not found</h1></html>', 'serviceDown'],
  ['a closed account', 403, JSON.stringify({ error: accountClosedError() }), 'accountClosed'],
])('the answer for %s is told apart', async (_, status, body, kind) => {
  const port = await loopbackPort((_, response) => response.writeHead(status).end(body));
  const app = initializeApp({ projectId: 'demo-answers' }, kind);
  onTestFinished(() => deleteApp(app));
  const functions = getFunctions(app);
  connectFunctionsEmulator(functions, '127.0.0.1', port);
  expect(await httpsCallable(functions, 'ensureUser')().catch(errorKindOf)).toBe(kind);
});
