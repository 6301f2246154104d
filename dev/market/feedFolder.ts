import { mkdirSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { MANIFEST_PATH, type FeedFile, type Manifest } from '@/backend/market/feed/feed';
import { sha256 } from '@/backend/common/hashes';

/** Writes the files one at a time, since a large market does not fit in memory, and then their manifest. */
export function writeFeed(
  folder: string,
  about: Pick<Manifest, 'benchmark' | 'label'>,
  files: Iterable<FeedFile>,
): void {
  const manifest: Manifest = { version: 1, ...about, files: [] };
  for (const file of files) {
    const target = path.join(folder, file.path);
    mkdirSync(path.dirname(target), { recursive: true });
    writeFileSync(target, file.text);
    manifest.files.push({ path: file.path, sha256: sha256(file.text) });
  }
  writeFileSync(path.join(folder, MANIFEST_PATH), JSON.stringify(manifest, null, 1));
}
