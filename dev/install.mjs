// Runs before anything is installed, so it uses only Node itself.
import { spawnSync } from 'node:child_process';
import { existsSync, mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import { setTimeout } from 'node:timers/promises';

const PID_FILE = '.local/install.pid';

const packagesIn = (lockfile) => (existsSync(lockfile) ? JSON.parse(readFileSync(lockfile, 'utf8')).packages : {});

function isCurrent() {
  // npm writes this record when an install has finished.
  const installed = packagesIn('node_modules/.package-lock.json');
  return Object.entries(packagesIn('package-lock.json')).every(
    ([name, wanted]) =>
      !name.includes('node_modules/') || wanted.optional || installed[name]?.version === wanted.version,
  );
}

function isAnotherInstalling() {
  try {
    return process.kill(Number(readFileSync(PID_FILE, 'utf8')), 0);
  } catch {
    return false;
  }
}

/** Two installs at once would break each other, so commands that start together take turns. */
async function takeTurn() {
  mkdirSync('.local', { recursive: true });
  for (;;) {
    try {
      return writeFileSync(PID_FILE, String(process.pid), { flag: 'wx' });
    } catch (error) {
      if (error.code !== 'EEXIST') throw error;
    }
    if (isAnotherInstalling()) await setTimeout(500);
    else rmSync(PID_FILE, { force: true });
  }
}

if (!isCurrent()) {
  await takeTurn();
  if (!isCurrent()) {
    console.error('Installing dependencies…');
    // Standard output stays clear for commands that print JSON.
    const options = { shell: true, stdio: [0, 2, 2] };
    process.exitCode = spawnSync('npm ci --include=dev --no-audit --no-fund --loglevel=error', options).status ?? 1;
  }
  rmSync(PID_FILE, { force: true });
}
