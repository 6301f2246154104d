import { cpSync, mkdtempSync, readFileSync, rmSync, symlinkSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { beforeAll, expect, test } from 'vitest';
import app from '@/app.json';
import { ROOT } from '@/dev/common/folders';
import { run, tool } from '@/dev/common/processes';

const CONFIG_FILES = ['package.json', 'app.json', 'app.config.js', 'plugins', 'assets', 'locales/zh/native.json'];

let folder;
const generated = (file) => readFileSync(path.join(folder, file), 'utf8');
const matchesOf = (pattern, text) => [...text.matchAll(pattern)].map(([, found]) => found).sort();

// Generating the projects only runs Expo's config plugins, and needs neither platform's SDK.
beforeAll(async () => {
  folder = mkdtempSync(path.join(tmpdir(), 'ringwood-native-'));
  for (const file of CONFIG_FILES) cpSync(path.join(ROOT, file), path.join(folder, file), { recursive: true });
  symlinkSync(path.join(ROOT, 'node_modules'), path.join(folder, 'node_modules'));
  await run(tool('expo', 'prebuild', '--no-install'), {
    cwd: folder,
    env: { CI: '1', REBUILD: '7' },
    output: 'onError',
  });
  return () => rmSync(folder, { recursive: true });
});

test('the Android app asks only for what it uses, and the camera stays blocked', () => {
  const manifest = generated('android/app/src/main/AndroidManifest.xml');
  // Up to Android 12, the photo picker asks for both kinds of storage.
  expect(matchesOf(/"android\.permission\.(\w+)"(?![^>]*tools:node="remove")/g, manifest)).toEqual([
    'INTERNET',
    'READ_EXTERNAL_STORAGE',
    'SCHEDULE_EXACT_ALARM',
    'VIBRATE',
    'WRITE_EXTERNAL_STORAGE',
  ]);
  expect(manifest).toContain('"android.permission.CAMERA" tools:node="remove"');
  expect(manifest).toMatch(/expo\.modules\.notifications\.default_notification_icon.*@drawable\/notification_icon/);
});

test('the iOS app states a purpose, in both languages, for each API that it links, and asks for no push', () => {
  const purposes = ['NSCameraUsageDescription', 'NSPhotoLibraryAddUsageDescription', 'NSPhotoLibraryUsageDescription'];
  for (const file of ['Info.plist', 'Supporting/zh-Hans.lproj/InfoPlist.strings'])
    expect(matchesOf(/(\w+UsageDescription)/g, generated(`ios/Ringwood/${file}`))).toEqual(purposes);
  expect(generated('ios/Ringwood/Ringwood.entitlements')).not.toContain('<key>');
});

test('the iOS app has a scene life cycle, and still declares its background task', () => {
  const plist = generated('ios/Ringwood/Info.plist');
  expect(plist).toMatch(/UISceneDelegateClassName<\/key>\s*<string>EXExpoAppSceneDelegate/);
  expect(generated('ios/Ringwood/AppDelegate.swift')).toContain('ExpoReactNativeFactoryProvider');
  expect(plist).toContain('com.expo.modules.backgroundtask.processing');
});

test('an Android release is signed with the upload key', () => {
  const gradle = generated('android/app/build.gradle');
  expect(gradle).toMatch(/release \{\s+signingConfig signingConfigs\.upload/);
  expect(gradle).toMatch(/signingConfigs \{\s+upload \{[^}]*RINGWOOD_UPLOAD_STORE_FILE/);
});

test('both build numbers follow the version, and rise with each rebuild', () => {
  const [major, minor, patch] = app.expo.version.split('.');
  const number = major * 1e6 + minor * 1e4 + patch * 100 + 7;
  expect(generated('android/app/build.gradle')).toContain(`versionCode ${number}\n`);
  expect(generated('ios/Ringwood/Info.plist')).toMatch(new RegExp(`CFBundleVersion</key>\\s*<string>${number}<`));
});
