import { existsSync } from 'node:fs';
import { chromium } from '@playwright/test';
import which from 'which';
import { run, tool, type RunOptions } from './processes';

/** The same engine without the browser's own windows, which every test would otherwise pay to draw. */
const HEADLESS_SHELL = 'chromium-headless-shell';
const DEBIAN_PACKAGES = [HEADLESS_SHELL, 'fonts-noto-cjk', 'fonts-liberation'];

function installedChromium(): string | undefined {
  const onPath = [HEADLESS_SHELL, 'chromium', 'chromium-browser', 'google-chrome'].map((name) =>
    which.sync(name, { nothrow: true }),
  );
  return [process.env.CHROMIUM_PATH, ...onPath, chromium.executablePath()].find(
    (file): file is string => !!file && existsSync(file),
  );
}

/** Finds a Chromium, or installs Debian's where this user may, and Playwright's own elsewhere. */
export async function findOrInstallChromium(): Promise<string> {
  if (!installedChromium()) {
    console.log('Installing Chromium…');
    if (process.getuid?.() === 0 && which.sync('apt-get', { nothrow: true })) {
      const options: RunOptions = { output: 'onError', env: { DEBIAN_FRONTEND: 'noninteractive' } };
      await run(['apt-get', 'update'], options);
      await run(['apt-get', 'install', '--yes', '--no-install-recommends', ...DEBIAN_PACKAGES], options);
    } else await run(tool('playwright', 'install', 'chromium'));
  }
  const found = installedChromium();
  if (!found) throw new Error('No Chromium could be found or installed, so set CHROMIUM_PATH to one.');
  return found;
}

/** Keeps the browser itself from calling out. */
export const CHROMIUM_ARGS = [
  '--disable-quic',
  '--disable-background-networking',
  '--disable-component-update',
  '--disable-sync',
];
