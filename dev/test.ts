import { availableParallelism } from 'node:os';
import path from 'node:path';
import { runCommand } from '@/backend/commands/run';
import { messageOf } from '@/backend/common/errors';
import { serveLocalWebBuild } from './app/builds';
import { findOrInstallChromium } from './common/chromium';
import { withCleanUp, type Defer } from './common/cleanUp';
import { run, tool, type Command, type RunOptions } from './common/processes';
import { planThrowawayEmulators, startEmulators, type Emulators } from './emulators/emulators';
import { runAllJobs } from './market/jobs';
import { writeSampleFeed } from './sample/feed';
import { seedSamples } from './seed';

interface TestRun {
  /** Runs a suite's test runner, with the arguments from the command line. */
  runTests: (runner: Command, options?: RunOptions) => Promise<void>;
  /** Starts the emulators at the first call. The suites share them. */
  emulators: () => Promise<Emulators>;
  /** Builds and serves the web app at the first call, and gives the path of a Chromium to open it in. */
  webApp: () => Promise<string>;
  defer: Defer;
}

interface SuiteResult {
  suite: string;
  passed: boolean;
  seconds: number;
}

const FULL_FLAG = '--full';

/** The compilers make many short-lived objects, and spend a seventh of their time collecting them in the default heap. */
const LARGER_YOUNG_HEAP = '--max-semi-space-size=64';

async function runOnEmulators(project: string, { runTests, emulators }: TestRun): Promise<void> {
  await emulators();
  await runTests(tool('vitest', 'run', '--project', project));
}

async function runInBrowser({ runTests, emulators, webApp, defer }: TestRun): Promise<void> {
  const started = await emulators();
  const feed = path.join(started.plan.folder, 'feed');
  writeSampleFeed(feed, { nowMs: Date.now() });
  await runAllJobs(started.server.db, feed, console.log);
  await seedSamples(started, defer);
  // This suite is the last and the longest, so it shows its progress.
  await runTests(tool('playwright', 'test'), { env: { CHROMIUM_PATH: await webApp() }, output: 'live' });
}

const SUITES: Record<string, (testRun: TestRun) => Promise<void>> = {
  unit: ({ runTests }) => runTests(tool('vitest', 'run', '--project', 'unit')),
  screens: ({ runTests }) => runTests(tool('jest')),
  rules: (testRun) => runOnEmulators('rules', testRun),
  functions: (testRun) => runOnEmulators('functions', testRun),
  e2e: runInBrowser,
};

/** The groups run side by side, so that one computes while the other waits for the emulators. */
const SUITE_GROUPS = [
  ['unit', 'screens'],
  ['rules', 'functions', 'e2e'],
];

function once<Result>(start: () => Promise<Result>): () => Promise<Result> {
  let started: Promise<Result> | undefined;
  return () => (started ??= start());
}

function newTestRun(suites: string[], args: string[], defer: Defer): TestRun {
  const isFull = args.includes(FULL_FLAG);
  const runnerArgs = args.filter((arg) => arg !== FULL_FLAG);
  const needsFunctions = suites.includes('functions') || suites.includes('e2e');
  const functions = isFull ? 'parallel' : 'sequential';
  const plan = once(() =>
    planThrowawayEmulators(defer, { functions: needsFunctions ? functions : 'off', isShortLived: true }),
  );
  const runners = new AbortController();
  defer(() => runners.abort());
  return {
    // Suites that run side by side would mix their lines, so each prints when it ends.
    runTests: (runner, { env, output = suites.length > 1 ? 'atEnd' : 'live' } = {}) =>
      run([...runner, ...runnerArgs], {
        env: { ...env, RINGWOOD_FULL_TESTS: isFull ? '1' : '' },
        output,
        signal: runners.signal,
      }),
    emulators: once(async () => startEmulators(await plan(), defer)),
    webApp: once(async () => {
      const building = serveLocalWebBuild(await plan(), defer, { minifiesQuickly: true, isCacheable: true });
      const [chromiumPath] = await Promise.all([findOrInstallChromium(), building]);
      return chromiumPath;
    }),
    defer,
  };
}

/** A suite that fails does not stop the next, so that one run shows every failure. */
async function runInTurn(suites: string[], testRun: TestRun): Promise<SuiteResult[]> {
  const results = [];
  for (const suite of suites) {
    const startMs = Date.now();
    let passed = true;
    await SUITES[suite](testRun).catch((error: unknown) => {
      passed = false;
      console.error(`${suite}: ${messageOf(error)}`);
    });
    results.push({ suite, passed, seconds: (Date.now() - startMs) / 1000 });
  }
  return results;
}

function summaryLine({ suite, passed, seconds }: SuiteResult): string {
  return `${suite.padEnd(10)} ${passed ? 'passed' : 'FAILED'} ${seconds.toFixed(0).padStart(4)} s`;
}

runCommand(() =>
  withCleanUp(async (defer) => {
    const [wanted, ...args] = process.argv.slice(2);
    const groups = wanted === 'all' ? SUITE_GROUPS : [[wanted]];
    const suites = groups.flat();
    console.log(`Running ${suites.join(', ')} on ${availableParallelism()} cores…`);

    process.env.NODE_OPTIONS = `${LARGER_YOUNG_HEAP} ${process.env.NODE_OPTIONS ?? ''}`;
    const testRun = newTestRun(suites, args, defer);
    // The build starts now because it takes longest. The browser suite reports its error.
    if (suites.includes('e2e')) testRun.webApp().catch(() => undefined);
    const results = (await Promise.all(groups.map((group) => runInTurn(group, testRun)))).flat();

    const total = { suite: 'total', passed: results.every(({ passed }) => passed), seconds: process.uptime() };
    console.log(`\n${[...results, total].map(summaryLine).join('\n')}`);
    if (!total.passed) process.exitCode = 1;
  }),
);
