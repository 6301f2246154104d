import { spawnSync } from 'node:child_process';
import { copyFileSync, existsSync, mkdirSync, mkdtempSync, readdirSync, rmSync, writeFileSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { build } from 'esbuild';
import { deleteApp, initializeApp } from 'firebase-admin/app';
import { getAuth } from 'firebase-admin/auth';
import { getFirestore } from 'firebase-admin/firestore';
import which from 'which';
import { assembleRules } from '@/backend/access/rules';
import type { Server } from '@/backend/common/server';
import { FUNCTIONS_REGION } from '@/core/common/documents/paths';
import { CHECK_NAME } from '@/core/user/nameCheck';
import { localPath, ROOT } from '../common/folders';
import type { Defer } from '../common/cleanUp';
import type { Ports } from './portPlan';
import { freePorts, inspectorPort, LOOPBACK } from './ports';
import { LOCAL_ONLY_ENV, run, startService, type Command, type Env } from '../common/processes';

interface EmulatorTuning {
  /**
   * `parallel`, the default, gives each call a process, as production does. `sequential` runs all calls in turn in one
   * process, which saves a cold start for each function. `off` starts Firestore alone.
   */
  functions?: 'parallel' | 'sequential' | 'off';
  isShortLived?: boolean;
}

export interface EmulatorPlan extends EmulatorTuning {
  /** Where the run keeps its configuration, its logs and, with `keepsData`, its data. */
  folder: string;
  projectId: string;
  host: string;
  ports: Ports;
  keepsData: boolean;
}

export interface Emulators {
  plan: EmulatorPlan;
  server: Server;
  ended: Promise<never>;
  save(): Promise<void>;
}

const THROWAWAY_PROJECT_ID = 'demo-ringwood-test';

const DATA_FOLDER = 'data';
const LOG_FILE = 'emulators.log';
const MIN_JAVA_VERSION = 17;
const MAX_FUNCTIONS_STARTS = 3;

/** In a run of minutes, Java's optimising compiler and concurrent collector use more time than they save. */
const SHORT_LIVED_JAVA = { JAVA_TOOL_OPTIONS: '-XX:TieredStopAtLevel=1 -XX:+UseSerialGC' };

/**
 * The emulator compiles its default rules again for every project, and tests make a project each. So the default is
 * short, and the real rules are loaded into the project that needs them.
 */
const DENY_ALL_RULES = `rules_version = '2';
service cloud.firestore { match /databases/{database}/documents/{path=**} { allow read, write: if false; } }`;

export function requireJava(): void {
  const { stderr } = spawnSync('java', ['-version'], { encoding: 'utf8' });
  if (Number(/version "(\d+)/.exec(stderr ?? '')?.[1]) >= MIN_JAVA_VERSION) return;
  throw new Error(
    `The Firebase emulators need Java ${MIN_JAVA_VERSION} or newer on the PATH, so install it and try again.`,
  );
}

function writeJson(file: string, content: unknown): void {
  mkdirSync(path.dirname(file), { recursive: true });
  writeFileSync(file, JSON.stringify(content, null, 2));
}

/** The installed CLI comes with its emulators. A copy in node_modules would download its own. */
function firebaseCli(): { command: Command; env: Env } {
  const installed = which
    .sync('firebase', { all: true, nothrow: true })
    ?.find((file) => !file.startsWith(path.join(ROOT, 'node_modules')));
  return installed
    ? { command: [installed], env: { npm_config_offline: 'true' } }
    : { command: ['npx', '--yes', 'firebase-tools@14.27.0'], env: {} };
}

async function writeProject({ folder, host, ports }: EmulatorPlan): Promise<void> {
  const exposed = (port: number): object => ({ host, port });
  const internal = (port: number): object => ({ host: LOOPBACK, port });
  writeJson(path.join(folder, 'firebase.json'), {
    firestore: { rules: 'firestore.rules' },
    functions: { source: 'functions' },
    emulators: {
      auth: exposed(ports.auth),
      firestore: { ...exposed(ports.firestore), websocketPort: ports.websocket },
      functions: exposed(ports.functions),
      hub: internal(ports.hub),
      logging: internal(ports.logging),
      eventarc: internal(ports.eventarc),
      tasks: internal(ports.tasks),
      ui: { enabled: false },
      // Test files each use a project of their own.
      singleProjectMode: false,
    },
  });
  writeFileSync(path.join(folder, 'firestore.rules'), DENY_ALL_RULES);
  writeJson(path.join(folder, 'config', 'configstore', 'firebase-tools.json'), {
    motd: { fetched: Date.now() },
    usage: false,
  });
  await build({
    entryPoints: [path.join(ROOT, 'dev', 'emulators', 'functionsEntry.ts')],
    outfile: path.join(folder, 'functions', 'dist', 'index.js'),
    bundle: true,
    platform: 'node',
    external: ['firebase-admin', 'firebase-functions'],
  });
  copyFileSync(path.join(ROOT, 'backend', 'package.json'), path.join(folder, 'functions', 'package.json'));
}

async function loadRules({ projectId, ports }: EmulatorPlan): Promise<void> {
  const content = assembleRules(path.join(ROOT, 'backend', 'rules'));
  const response = await fetch(
    `http://${LOOPBACK}:${ports.firestore}/emulator/v1/projects/${projectId}:securityRules`,
    {
      method: 'PUT',
      body: JSON.stringify({ rules: { files: [{ name: 'firestore.rules', content }] } }),
    },
  );
  if (!response.ok) throw new Error(`The security rules do not compile: ${await response.text()}`);
}

function emulatorFlags({ functions, ports }: EmulatorPlan): string[] {
  if (functions === 'off') return ['--only', 'firestore'];
  // The CLI has one process for all functions only in its debugging mode.
  const sequential = functions === 'sequential' ? ['--inspect-functions', String(inspectorPort(ports))] : [];
  return ['--only', 'auth,firestore,functions', ...sequential];
}

/** Starts Auth, Firestore and Functions, and points this process and its children at them. */
export async function startEmulators(plan: EmulatorPlan, defer: Defer): Promise<Emulators> {
  const { folder, projectId, ports, keepsData } = plan;
  await writeProject(plan);

  // The CLI finds a project's running emulators through a file in the temporary folder.
  const scratch = mkdtempSync(path.join(tmpdir(), 'ringwood-'));
  defer(() => rmSync(scratch, { recursive: true, force: true }));
  const cli = firebaseCli();
  const cliOptions = {
    cwd: folder,
    env: {
      ...cli.env,
      ...(plan.isShortLived && SHORT_LIVED_JAVA),
      TMPDIR: scratch,
      XDG_CONFIG_HOME: path.join(folder, 'config'),
    },
  };
  const firebase = (...args: string[]): Command => [...cli.command, ...args, '--project', projectId];

  const importing = existsSync(path.join(folder, DATA_FOLDER)) ? ['--import', DATA_FOLDER] : [];
  const keeping = keepsData ? [...importing, '--export-on-exit', DATA_FOLDER] : [];
  const service = startService(
    'The Firebase emulators',
    firebase('emulators:start', ...emulatorFlags(plan), ...keeping),
    {
      ...cliOptions,
      log: path.join(folder, LOG_FILE),
      readyAt: /All emulators ready/,
    },
  );
  defer(() => service.stop());
  await service.ready;
  await loadRules(plan);

  Object.assign(process.env, LOCAL_ONLY_ENV, {
    GCLOUD_PROJECT: projectId,
    FIRESTORE_EMULATOR_HOST: `${LOOPBACK}:${ports.firestore}`,
    FIREBASE_AUTH_EMULATOR_HOST: `${LOOPBACK}:${ports.auth}`,
    RINGWOOD_APP_PORT: String(ports.app),
  });
  const admin = initializeApp({ projectId });
  if (!keepsData) defer(() => deleteApp(admin));
  return {
    plan,
    server: { db: getFirestore(admin), auth: getAuth(admin), clock: Date.now },
    ended: service.ended,
    save: () => run(firebase('emulators:export', DATA_FOLDER, '--force'), { ...cliOptions, output: 'onError' }),
  };
}

/** While the one process for all functions is starting, it can hand a call to the wrong function and die of that. */
async function waitForFunctions({ ports, projectId }: EmulatorPlan): Promise<void> {
  const url = `http://${LOOPBACK}:${ports.functions}/${projectId}/${FUNCTIONS_REGION}/${CHECK_NAME.name}`;
  const body = JSON.stringify({ data: { displayName: 'Lin' } });
  const call = { method: 'POST', headers: { 'content-type': 'application/json' }, body };
  for (let tries = 0; tries < MAX_FUNCTIONS_STARTS; tries++) if ((await fetch(url, call)).ok) return;
  throw new Error('The functions do not answer.');
}

/** For bulk writes that bring their own counts. The emulator would start a process for each event. */
export async function withoutTriggers(plan: EmulatorPlan, work: () => Promise<void>): Promise<void> {
  const setTriggers = (action: 'enable' | 'disable'): Promise<Response> =>
    fetch(`http://${LOOPBACK}:${plan.ports.hub}/functions/${action}BackgroundTriggers`, { method: 'PUT' });
  await setTriggers('disable');
  await work();
  await setTriggers('enable');
  if (plan.functions === 'sequential') await waitForFunctions(plan);
}

/** Emulators for a test or a benchmark: on free ports, and with nothing kept. */
export async function planThrowawayEmulators(defer: Defer, tuning: EmulatorTuning = {}): Promise<EmulatorPlan> {
  requireJava();
  const ports = await freePorts();
  const folder = localPath(`run-${ports.app}`);
  mkdirSync(folder, { recursive: true });
  // Only the log stays, to explain a run that failed.
  defer(() => {
    for (const name of readdirSync(folder).filter((each) => each !== LOG_FILE))
      rmSync(path.join(folder, name), { recursive: true, force: true });
  });
  return { folder, projectId: THROWAWAY_PROJECT_ID, host: LOOPBACK, ports, keepsData: false, ...tuning };
}

export async function startThrowawayEmulators(defer: Defer): Promise<Emulators> {
  return startEmulators(await planThrowawayEmulators(defer), defer);
}
