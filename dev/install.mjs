// Runs before anything is installed, so it uses only Node itself.
import { spawnSync } from 'node:child_process';
import { existsSync, readFileSync } from 'node:fs';

const packagesIn = (lockfile) => (existsSync(lockfile) ? JSON.parse(readFileSync(lockfile, 'utf8')).packages : {});

// npm writes this record when an install has finished.
const installed = packagesIn('node_modules/.package-lock.json');
const isCurrent = Object.entries(packagesIn('package-lock.json')).every(
  ([name, wanted]) => name === '' || wanted.optional || installed[name]?.version === wanted.version,
);

if (!isCurrent) {
  console.error('Installing dependencies…');
  // Standard output stays clear for commands that print JSON.
  process.exit(
    spawnSync('npm ci --include=dev --no-audit --no-fund --loglevel=error', { shell: true, stdio: [0, 2, 2] }).status ??
      1,
  );
}
