import { setTimeout } from 'node:timers/promises';

/** Registers something to undo when the command ends. */
export type Defer = (undo: () => unknown) => void;

const PARENT_CHECK_MS = 1000;

/** The shell between npm and this process passes on no signal when it is killed. */
async function parentExit(): Promise<void> {
  const parent = process.ppid;
  while (process.ppid === parent) await setTimeout(PARENT_CHECK_MS, undefined, { ref: false });
}

function interruption(): Promise<'interrupted'> {
  return new Promise((resolve) => {
    // The handlers stay, so that a second Ctrl-C cannot cut the saving of data short.
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve('interrupted'));
    // A closed terminal must not end the process before it has stopped its children.
    process.stdout.on('error', () => resolve('interrupted'));
    void parentExit().then(() => resolve('interrupted'));
  });
}

/** Runs the work until it ends, fails or is interrupted, and then undoes what it deferred, last first. */
export async function withCleanUp(work: (defer: Defer) => Promise<void>, exitCodeIfInterrupted = 130): Promise<void> {
  const undos: (() => unknown)[] = [];
  let outcome;
  try {
    outcome = await Promise.race([work((undo) => undos.push(undo)), interruption()]);
  } finally {
    for (let undo = undos.pop(); undo; undo = undos.pop()) await undo();
  }
  // The work may still be waiting on what was just stopped.
  if (outcome === 'interrupted') process.exit(exitCodeIfInterrupted);
}
