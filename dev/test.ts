import path from 'node:path';
import { serveLocalWebBuild } from './app/builds';
import { findOrInstallChromium } from './common/chromium';
import { runCommand } from '@/backend/commands/run';
import { startThrowawayEmulators, type Emulators } from './emulators/emulators';
import { runAllJobs } from './market/jobs';
import { withCleanUp, type Defer } from './common/cleanUp';
import { run, tool } from './common/processes';
import { writeSampleFeed } from './sample/feed';
import { seedSamples } from './seed';

interface TestRun {
  /** Passed on to the suite's own runner. */
  args: string[];
  /** Started at the first call, and shared by the suites. */
  emulators: () => Promise<Emulators>;
  /** The same for the app's web build. It gives the path of the Chromium to open it in. */
  browser: () => Promise<string>;
  defer: Defer;
}

async function onEmulators(project: string, { args, emulators }: TestRun): Promise<void> {
  await emulators();
  await run(tool('vitest', 'run', '--project', project, ...args));
}

async function readyBrowser({ plan }: Emulators, defer: Defer): Promise<string> {
  const [chromiumPath] = await Promise.all([findOrInstallChromium(), serveLocalWebBuild(plan, defer)]);
  return chromiumPath;
}

async function inBrowser({ args, emulators, browser, defer }: TestRun): Promise<void> {
  const started = await emulators();
  const { server, plan } = started;
  const feed = path.join(plan.folder, 'feed');

  console.log('Building the app and importing the sample market…');
  writeSampleFeed(feed, { nowMs: Date.now() });
  const seeding = runAllJobs(server.db, feed, console.log).then(() => seedSamples(started, defer));
  const [chromiumPath] = await Promise.all([browser(), seeding]);
  await run(tool('playwright', 'test', ...args), { env: { CHROMIUM_PATH: chromiumPath } });
}

const SUITES: Record<string, (testRun: TestRun) => Promise<void>> = {
  unit: ({ args }) => run(tool('vitest', 'run', '--project', 'unit', ...args)),
  screens: ({ args }) => run(tool('jest', ...args)),
  rules: (testRun) => onEmulators('rules', testRun),
  functions: (testRun) => onEmulators('functions', testRun),
  e2e: inBrowser,
};

runCommand(() =>
  withCleanUp(async (defer) => {
    const [wanted, ...args] = process.argv.slice(2);
    let started: Promise<Emulators> | undefined;
    const emulators = (): Promise<Emulators> => (started ??= startThrowawayEmulators(defer));
    let readied: Promise<string> | undefined;
    const browser = (): Promise<string> => (readied ??= emulators().then((running) => readyBrowser(running, defer)));
    // The build takes whatever time the other suites leave idle. Its own suite reports a failure.
    if (wanted === 'all') browser().catch(() => undefined);
    for (const name of wanted === 'all' ? Object.keys(SUITES) : [wanted]) {
      console.log(`\n== ${name} ==`);
      await SUITES[name]({ args, emulators, browser, defer });
    }
  }),
);
