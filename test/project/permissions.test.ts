import { execFileSync } from 'node:child_process';
import { expect, test } from 'vitest';
import { LOCAL_ONLY_ENV } from '@/dev/common/processes';

test('the phone projects ask only for what the app uses', () => {
  const printed = execFileSync('npx', ['expo', 'config', '--type', 'introspect', '--json'], {
    env: { ...process.env, ...LOCAL_ONLY_ENV },
  });
  const { android, ios } = JSON.parse(printed)._internal.modResults;
  const asked = android.manifest.manifest['uses-permission'].filter(({ $ }) => $['tools:node'] !== 'remove');

  // Up to Android 12, the photo picker asks for both kinds of storage.
  expect(asked.map(({ $ }) => $['android:name'].split('.').at(-1)).sort()).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(Object.keys(ios.infoPlist).filter((key) => key.endsWith('UsageDescription'))).toEqual([
    'NSPhotoLibraryUsageDescription',
  ]);
  expect(ios.entitlements).toEqual({});
});
