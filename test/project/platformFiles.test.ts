import { existsSync, readdirSync } from 'node:fs';
import { build } from 'esbuild';
import { expect, test } from 'vitest';

const WEB_FILES = ['components', 'hooks', 'stores', 'lib', 'dev'].flatMap((folder) =>
  readdirSync(folder, { recursive: true })
    .filter((file) => /\.web\.tsx?$/.test(file))
    .map((file) => `${folder}/${file}`),
);

/** Follows only imports from the same folder, which is enough for `export * from './parts'`. */
const sameFolderOnly = {
  name: 'same folder only',
  setup: (plugin) => plugin.onResolve({ filter: /^([^.]|\.\.)/ }, () => ({ external: true })),
};

async function exportsOf(file) {
  const options = { bundle: true, format: 'esm', metafile: true, write: false, plugins: [sameFolderOnly] };
  const { metafile } = await build({ entryPoints: [`./${file}`], ...options });
  return Object.values(metafile.outputs)[0].exports.toSorted();
}

// TypeScript checks imports against the phone's file alone, so a name that differs would crash only in a browser.
test.each(WEB_FILES)("%s exports the same names as the phone's file", async (webFile) => {
  const phoneFile = ['.ts', '.tsx'].map((ending) => webFile.replace(/\.web\.tsx?$/, ending)).find(existsSync);
  const names = await exportsOf(phoneFile);
  expect(names).not.toEqual([]);
  expect(await exportsOf(webFile)).toEqual(names);
});
