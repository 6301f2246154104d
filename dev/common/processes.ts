import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import { constants, setPriority } from 'node:os';
import path from 'node:path';
import { ROOT } from './folders';

export type Command = [program: string, ...args: string[]];
export type Env = Record<string, string | undefined>;

/** Keeps the tools from calling their makers. */
export const LOCAL_ONLY_ENV = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface Place {
  cwd?: string;
  env?: Env;
}

export function tool(name: string, ...args: string[]): Command {
  return [path.join(ROOT, 'node_modules', '.bin', name), ...args];
}

function optionsFor({ cwd, env }: Place): SpawnOptions {
  return { cwd, env: { ...process.env, ...LOCAL_ONLY_ENV, ...env } };
}

interface Manner {
  /** Shows its output only if it fails. */
  quiet?: boolean;
  /** Takes only the processor time that other work leaves. */
  yielding?: boolean;
  signal?: AbortSignal;
}

/** Runs a command to its end. */
export async function run([program, ...args]: Command, how: Place & Manner = {}): Promise<void> {
  const child = spawn(program, args, { ...optionsFor(how), signal: how.signal, stdio: how.quiet ? 'pipe' : 'inherit' });
  if (how.yielding && child.pid) setPriority(child.pid, constants.priority.PRIORITY_LOW);
  const output: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (part: Buffer) => output.push(part));
  await once(child, 'close');
  if (child.exitCode !== 0) throw new Error(`${Buffer.concat(output).toString()}${path.basename(program)} failed.`);
}

export interface Service {
  ready: Promise<void>;
  /** Rejects when the process ends, naming its log. */
  ended: Promise<never>;
  stop(): Promise<void>;
}

/** Starts a long-running command in its own process group, so that it gets exactly the one signal that `stop` sends. */
export function startService(
  name: string,
  [program, ...args]: Command,
  place: Place & { log: string; readyAt: RegExp },
): Service {
  const child = spawn(program, args, { ...optionsFor(place), detached: true, stdio: ['ignore', 'pipe', 'pipe'] });
  const log = createWriteStream(place.log);
  const exit = once(child, 'exit');
  const ended = exit.then(() => Promise.reject(new Error(`${name} stopped. See ${path.relative(ROOT, place.log)}.`)));
  const announced = new Promise<void>((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', (part: Buffer) => {
        log.write(part);
        if (place.readyAt.test(part.toString())) resolve();
      });
    }
  });
  const ready = Promise.race([announced, ended]);
  // A caller that has failed for another reason never awaits it.
  ready.catch(() => undefined);

  return {
    ready,
    ended,
    async stop() {
      if (child.pid !== undefined && child.exitCode === null && child.signalCode === null)
        process.kill(-child.pid, 'SIGINT');
      await exit;
    },
  };
}
