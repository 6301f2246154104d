import { spawn, type SpawnOptions } from 'node:child_process';
import { once } from 'node:events';
import { createWriteStream } from 'node:fs';
import path from 'node:path';
import { ROOT } from './folders';

export type Command = [program: string, ...args: string[]];
export type Env = Record<string, string | undefined>;

/** Turns off the tools' telemetry, update checks and other outside requests. */
export const LOCAL_ONLY_ENV = {
  METADATA_SERVER_DETECTION: 'none',
  NO_UPDATE_NOTIFIER: '1',
  EXPO_OFFLINE: '1',
  EXPO_NO_TELEMETRY: '1',
  EXPO_UNSTABLE_HEADLESS: '1',
};

interface ProcessOptions {
  cwd?: string;
  env?: Env;
}

export function tool(name: string, ...args: string[]): Command {
  return [path.join(ROOT, 'node_modules', '.bin', name), ...args];
}

function spawnOptions({ cwd, env }: ProcessOptions): SpawnOptions {
  return { cwd, env: { ...process.env, ...LOCAL_ONLY_ENV, ...env } };
}

export interface RunOptions extends ProcessOptions {
  /** When the command's output is shown: as it comes (the default), in one piece at its end, or only if it fails. */
  output?: 'live' | 'atEnd' | 'onError';
  signal?: AbortSignal;
}

/** Runs a command to its end. */
export async function run([program, ...args]: Command, options: RunOptions = {}): Promise<void> {
  const { output = 'live', signal } = options;
  const child = spawn(program, args, {
    ...spawnOptions(options),
    signal,
    stdio: output === 'live' ? 'inherit' : 'pipe',
  });
  const chunks: Buffer[] = [];
  for (const stream of [child.stdout, child.stderr]) stream?.on('data', (chunk: Buffer) => chunks.push(chunk));
  await once(child, 'close');
  const printed = Buffer.concat(chunks).toString();
  if (output === 'atEnd') console.log(printed);
  if (child.exitCode !== 0) throw new Error(`${output === 'onError' ? printed : ''}${path.basename(program)} failed.`);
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
  options: ProcessOptions & { log: string; readyAt: RegExp },
): Service {
  const child = spawn(program, args, { ...spawnOptions(options), detached: true, stdio: ['ignore', 'pipe', 'pipe'] });
  const log = createWriteStream(options.log);
  const exit = once(child, 'exit');
  const ended = exit.then(() => Promise.reject(new Error(`${name} stopped. See ${path.relative(ROOT, options.log)}.`)));
  const announced = new Promise<void>((resolve) => {
    for (const stream of [child.stdout, child.stderr]) {
      stream?.on('data', (chunk: Buffer) => {
        log.write(chunk);
        if (options.readyAt.test(chunk.toString())) resolve();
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
