import { afterEach, expect, test, vi } from 'vitest';
import { watchDoc } from '@/lib/common/live';
import { listenToDoc } from '@/lib/common/live/client';

vi.mock('@/lib/common/live/client', () => ({ listenToDoc: vi.fn(() => () => {}) }));
afterEach(() => vi.useRealTimers());

test('a failed listener waits twice as long each time, up to 30 s, and starts over once it is answered', async () => {
  vi.useFakeTimers();
  const watcher = { onValue: vi.fn(), onLost: vi.fn() };
  const stop = watchDoc('liveSessions/one', watcher);
  const listener = () => listenToDoc.mock.lastCall[1];
  async function secondsToRetry() {
    await vi.dynamicImportSettled();
    const failedAtMs = Date.now();
    listener().onError(new Error('dropped'));
    await vi.advanceTimersToNextTimerAsync();
    await vi.dynamicImportSettled();
    return (Date.now() - failedAtMs) / 1000;
  }

  for (const seconds of [1, 2, 4, 8, 16, 30, 30]) expect(await secondsToRetry()).toBe(seconds);
  listener().onValue('cached', true);
  listener().onValue('fresh', false);
  expect([watcher.onLost.mock.calls.length, watcher.onValue.mock.calls]).toEqual([8, [['fresh']]]);
  expect(await secondsToRetry()).toBe(1);

  listener().onError(new Error('dropped'));
  stop();
  expect([vi.getTimerCount(), listenToDoc.mock.calls.length]).toEqual([0, 9]);
});
