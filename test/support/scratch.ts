import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { onTestFinished } from 'vitest';
import { writeFeed } from '@/dev/market/feedFolder';

export function scratchFolder() {
  const folder = mkdtempSync(path.join(tmpdir(), 'ringwood-test-'));
  onTestFinished(() => rmSync(folder, { recursive: true }));
  return folder;
}

export function publishFeed(folder, files, about = { benchmark: '000300' }) {
  writeFeed(
    folder,
    about,
    Object.entries(files).map(([file, text]) => ({ path: file, text })),
  );
  return folder;
}
