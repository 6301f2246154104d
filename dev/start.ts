import { existsSync, mkdirSync } from 'node:fs';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { setInterval } from 'node:timers/promises';
import { parseArgs } from 'node:util';
import { messageOf } from '@/backend/common/errors';
import { MANIFEST_PATH } from '@/backend/market/feed/feed';
import { sha256 } from '@/backend/common/hashes';
import { MINUTE_MS } from '@/core/common/dates';
import { startAppServer } from './app/builds';
import { runCommand } from '@/backend/commands/run';
import { requireJava, startEmulators, type EmulatorPlan, type Emulators } from './emulators/emulators';
import { localPath, ROOT, SAMPLE_FEED, typedPath } from './common/folders';
import { runAllJobs } from './market/jobs';
import { runAlertJobs } from './ledger/jobs';
import { withCleanUp } from './common/cleanUp';
import { TEST_LOGINS } from './user/logins';
import { runPortfolioJobs } from './portfolios/jobs';
import { portsFrom } from './emulators/portPlan';
import { firstTakenPort, LOOPBACK } from './emulators/ports';
import { writeSampleFeed } from './sample/feed';
import { seedSamples } from './seed';

interface Launch extends EmulatorPlan {
  feed: string;
  /** Serves the development bundle, with live reload. */
  isDev: boolean;
}

const JOBS_EVERY_MS = 5 * MINUTE_MS;

async function planLaunch(): Promise<Launch> {
  const { values } = parseArgs({
    options: {
      feed: { type: 'string' },
      lan: { type: 'boolean' },
      dev: { type: 'boolean', default: false },
      port: { type: 'string', default: '8081' },
    },
  });
  const feed = values.feed === undefined ? SAMPLE_FEED : typedPath(values.feed);
  if (feed !== SAMPLE_FEED && !existsSync(path.join(feed, MANIFEST_PATH)))
    throw new Error(`${feed} is not a feed, since it has no ${MANIFEST_PATH}.`);
  requireJava();

  const port = Number(values.port);
  if (!Number.isInteger(port) || port < 1024 || port > 65_000)
    throw new Error('--port needs a number from 1024 to 65000.');
  const host = values.lan ? '0.0.0.0' : LOOPBACK;
  const ports = portsFrom(port);
  const taken = await firstTakenPort(ports, host);
  if (taken !== null)
    throw new Error(`Port ${taken} is taken, so stop what is using it or run "npm start -- --port ${port + 100}".`);

  const name = feed === SAMPLE_FEED ? 'sample' : `feed-${sha256(feed).slice(0, 8)}`;
  const projectId = `demo-ringwood-${name}`;
  return { feed, isDev: values.dev, host, ports, folder: localPath(name), projectId, keepsData: true };
}

async function loadMarket({ server }: Emulators, feed: string): Promise<void> {
  if (feed === SAMPLE_FEED) writeSampleFeed(feed, { nowMs: Date.now() });
  await runAllJobs(server.db, feed, console.log);
}

/** Saving as it goes means that even a crash of the machine costs at most five minutes of local data. */
async function runJobsRegularly(emulators: Emulators, feed: string): Promise<void> {
  for await (const tick of setInterval(JOBS_EVERY_MS, 'The five-minute run failed, and will be tried again')) {
    await loadMarket(emulators, feed)
      .then(() => runPortfolioJobs(emulators.server))
      .then(() => runAlertJobs(emulators.server))
      .then(() => emulators.save())
      .catch((error: unknown) => console.error(`${tick}: ${messageOf(error)}`));
  }
}

function printAddresses({ host, ports, folder }: Launch): void {
  console.log(`\nRingwood is running at http://localhost:${ports.app}`);
  const addresses = host === LOOPBACK ? [] : Object.values(networkInterfaces()).flatMap((each) => each ?? []);
  for (const { address } of addresses.filter((each) => each.family === 'IPv4' && !each.internal)) {
    console.log(
      `On a phone, open exp://${address}:${ports.app} in Expo Go, or http://${address}:${ports.app} in a browser.`,
    );
  }
  if (host !== LOOPBACK)
    console.log(
      'Expo Go must be the one for SDK 57. On an iPhone, sign it in to the same account as "npx expo login".',
    );
  console.log('\nTest logins:');
  for (const { email, password, about } of Object.values(TEST_LOGINS))
    console.log(`  ${email}  ${password}  (${about})`);
  console.log(`\nData and logs are in ${path.relative(ROOT, folder)}. Press Ctrl-C to stop.`);
}

runCommand(async () => {
  const launch = await planLaunch();
  mkdirSync(launch.folder, { recursive: true });
  await withCleanUp(async (defer) => {
    defer(() => console.log('Stopped.'));
    const app = startAppServer(launch, launch.isDev, defer);
    console.log('[1/3] Starting the Firebase emulators…');
    const emulators = await startEmulators(launch, defer);
    defer(() => console.log('\nSaving data and stopping…'));

    console.log(`[2/3] Importing ${launch.feed === SAMPLE_FEED ? 'the sample market' : launch.feed}…`);
    await loadMarket(emulators, launch.feed);
    await seedSamples(emulators, defer);

    console.log('[3/3] Building the app…');
    await app.ready;
    printAddresses(launch);
    await Promise.race([runJobsRegularly(emulators, launch.feed), emulators.ended, app.ended ?? emulators.ended]);
  }, 0);
});
