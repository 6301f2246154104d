import { availableParallelism } from 'node:os';
import path from 'node:path';
import { build } from 'esbuild';
import type { EmulatorPlan } from '../emulators/emulators';
import { ROOT } from '../common/folders';
import type { Defer } from '../common/cleanUp';
import { LOOPBACK } from '../emulators/ports';
import { run, startService, tool, type Env, type RunOptions, type Service } from '../common/processes';
import { serveFolder } from '../common/serveFolder';

interface AppServer {
  ready: Promise<unknown>;
  /** Only a server with a process of its own can end early. */
  ended?: Service['ended'];
}

/** Left to itself, Metro compiles on one of two cores. */
const ON_EVERY_CORE = ['--max-workers', String(availableParallelism())];

/** Makes Metro swap the app's surroundings for the local ones. */
function localAppEnv(projectId: string): Env {
  return {
    RINGWOOD_SURROUNDINGS: path.join(ROOT, 'dev', 'app', 'surroundings.ts'),
    EXPO_PUBLIC_FIREBASE_PROJECT_ID: projectId,
  };
}

function exportApp(folder: string, flags: string[], options?: RunOptions): Promise<void> {
  return run(tool('expo', 'export', '--output-dir', folder, ...ON_EVERY_CORE, ...flags), {
    ...options,
    output: 'onError',
  });
}

/** Metro builds on the first request, which would otherwise be the user's, and look like a page that hangs. */
async function warmUp(address: string): Promise<void> {
  const page = await (await fetch(address)).text();
  const bundle = await fetch(new URL(/<script src="([^"]+)"/.exec(page)?.[1].replaceAll('&amp;', '&') ?? '', address));
  const body = await bundle.text();
  if (!bundle.ok) throw new Error(`The app does not build: ${body}`);
}

/** Expo Go on an iPhone opens only the project of a signed-in CLI, and a CLI that is offline counts as signed out. */
export function expoNetworkEnv(host: string): Env {
  return host === LOOPBACK ? {} : { EXPO_OFFLINE: process.env.EXPO_OFFLINE, EXPO_NO_DEPENDENCY_VALIDATION: '1' };
}

function startExpoServer({ folder, projectId, host, ports }: EmulatorPlan, isDev: boolean, defer: Defer): AppServer {
  const reach = host === LOOPBACK ? 'localhost' : 'lan';
  const mode = isDev ? [] : ['--no-dev'];
  const command = tool('expo', 'start', '--port', String(ports.app), '--host', reach, ...mode, ...ON_EVERY_CORE);
  const server = startService("The app's server", command, {
    env: { ...localAppEnv(projectId), ...expoNetworkEnv(host) },
    log: path.join(folder, 'app.log'),
    readyAt: /Waiting on http/,
  });
  defer(() => server.stop());
  return { ready: server.ready.then(() => warmUp(`http://localhost:${ports.app}`)), ended: server.ended };
}

/** The web, iOS and Android bundles as they ship. Hermes has no compiler for Linux on Arm, so there they stay JavaScript. */
export function exportProductionApp(folder: string): Promise<void> {
  const bytecode = process.platform === 'linux' && process.arch === 'arm64' ? ['--no-bytecode'] : [];
  return exportApp(folder, ['--platform', 'all', '--source-maps', ...bytecode]);
}

/** esbuild takes a second or two, where Metro's minifier takes a third of the build. */
async function minifyQuickly(webFolder: string): Promise<void> {
  const scripts = path.join(webFolder, '_expo', 'static', 'js', 'web');
  await build({
    entryPoints: ['*.js'],
    absWorkingDir: scripts,
    outdir: scripts,
    allowOverwrite: true,
    minify: true,
    tsconfigRaw: {},
    logLevel: 'error',
  });
}

/** Serves a production web build that talks to these emulators, and returns its address. */
export async function serveLocalWebBuild(
  { folder, projectId, ports }: EmulatorPlan,
  defer: Defer,
  { minifiesQuickly = false, isCacheable = false } = {},
): Promise<string> {
  const web = path.join(folder, 'web');
  const building = new AbortController();
  defer(() => building.abort());
  const flags = ['--platform', 'web', ...(minifiesQuickly ? ['--no-minify'] : [])];
  await exportApp(web, flags, { env: localAppEnv(projectId), signal: building.signal });
  if (minifiesQuickly) await minifyQuickly(web);
  const server = await serveFolder(web, { port: ports.app, isApp: true, isCacheable });
  defer(() => server.close());
  return server.url;
}

/** A production build, unless `isDev`. Live reload and Expo Go both need Expo's own server. */
export function startAppServer(plan: EmulatorPlan, isDev: boolean, defer: Defer): AppServer {
  const server =
    isDev || plan.host !== LOOPBACK
      ? startExpoServer(plan, isDev, defer)
      : { ready: serveLocalWebBuild(plan, defer, { minifiesQuickly: true }) };
  // The launcher awaits it only once the market is loaded.
  server.ready.catch(() => undefined);
  return server;
}
