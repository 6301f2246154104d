import { availableParallelism } from 'node:os';
import { defineConfig } from '@playwright/test';
import { CHROMIUM_ARGS } from './dev/common/chromium';
import { LOOPBACK } from './dev/emulators/ports';

// `npm run test:e2e` starts the emulators and the app, and says where they are.
export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: !!process.env.CI,
  grepInvert: process.env.RINGWOOD_FULL_TESTS ? undefined : /@full/,
  // A journey spends part of its time waiting, which one more worker fills.
  workers: availableParallelism() + 1,
  // A journey that passes only at its second try is listed as flaky.
  retries: process.env.RINGWOOD_FULL_TESTS ? 1 : 0,
  timeout: 180_000,
  expect: { timeout: 30_000 },
  reporter: 'list',
  use: {
    baseURL: `http://${LOOPBACK}:${process.env.RINGWOOD_APP_PORT}`,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-US',
    // A pulsing skeleton is redrawn at every frame. The full run keeps the motion.
    contextOptions: { reducedMotion: process.env.RINGWOOD_FULL_TESTS ? 'no-preference' : 'reduce' },
    // As far from Shanghai as a user gets, so that any date that leaks through local time shows.
    timezoneId: 'America/Los_Angeles',
    actionTimeout: 30_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH,
      args: [
        ...CHROMIUM_ARGS,
        // No other host can be reached. Intercepting requests would do that too, but it turns the HTTP cache off.
        `--host-resolver-rules=MAP * ~NOTFOUND, EXCLUDE ${LOOPBACK}`,
        '--no-proxy-server',
        // A page lives for seconds, in which the optimising compilers cost more than they save.
        '--js-flags=--no-opt --no-maglev',
      ],
    },
  },
});
