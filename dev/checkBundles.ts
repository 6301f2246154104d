import { readdirSync, readFileSync } from 'node:fs';
import path from 'node:path';
import { exportProductionApp } from './app/builds';
import { runCommand } from '@/backend/commands/run';
import { ROOT } from './common/folders';
import { TEST_LOGINS } from './user/logins';
import { run } from './common/processes';

interface Bundle {
  folder: string;
  /** A module that it must list, which shows that its source maps were really read. */
  expectedSource: string;
  /** Turns a source map's name for a file into its path in the project. */
  pathOf: (source: string) => string;
}

function errorsOf({ folder, expectedSource, pathOf }: Bundle): string[] {
  const files = readdirSync(folder).map((name) => ({ name, content: readFileSync(path.join(folder, name)) }));
  const maps = files.filter(({ name }) => name.endsWith('.map'));
  const sources = maps
    .flatMap(({ content }) => (JSON.parse(content.toString()) as { sources: string[] }).sources)
    .map(pathOf);
  const secrets = Object.values(TEST_LOGINS).flatMap(({ email, password }) => [email, password]);
  return [
    ...(sources.includes(expectedSource) ? [] : [`does not list ${expectedSource}`]),
    ...sources.filter((source) => /^(dev|test|bench)\/|\.test\.tsx?$/.test(source)).map((source) => `holds ${source}`),
    // Metro can take a library's CommonJS build as well as its module, which for SheetJS adds over a megabyte.
    ...(sources.filter((source) => /\/xlsx\.m?js$/.test(source)).length > 1 ? ['holds SheetJS twice'] : []),
    ...secrets
      .filter((secret) => files.some(({ content }) => content.includes(secret)))
      .map((secret) => `holds "${secret}"`),
  ];
}

runCommand(async () => {
  const [app, functions] = [path.join(ROOT, 'dist'), path.join(ROOT, 'backend', 'dist')];
  await exportProductionApp(app);
  await run(['npm', 'run', 'bundle', '--workspace', 'backend'], { output: 'onError' });

  const appBundle = (platform: string): Bundle => ({
    folder: path.join(app, '_expo', 'static', 'js', platform),
    expectedSource: 'lib/surroundings.ts',
    pathOf: (source) => source.replace(ROOT, '').replace(/^\//, ''),
  });
  const bundles: Record<string, Bundle> = {
    web: appBundle('web'),
    iOS: appBundle('ios'),
    Android: appBundle('android'),
    functions: {
      folder: functions,
      expectedSource: 'backend/index.ts',
      pathOf: (source) => path.relative(ROOT, path.resolve(functions, source)),
    },
  };
  for (const [name, bundle] of Object.entries(bundles)) {
    const errors = errorsOf(bundle);
    if (errors.length > 0) throw new Error(`The ${name} bundle ${errors.join(', ')}.`);
    console.log(`The ${name} bundle builds, and holds nothing from dev/, test/ or bench/.`);
  }
});
