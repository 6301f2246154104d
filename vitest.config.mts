import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const ON_EMULATORS = ['rules', 'functions'];

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    maxWorkers: '100%',
    // Files share a process, so that libraries load once. The set-up file gives each fresh copies of our own modules.
    isolate: false,
    setupFiles: ['test/support/resetBetweenFiles.ts'],
    silent: 'passed-only',
    expect: { poll: { timeout: 90_000, interval: 200 } },
    testTimeout: 180_000,
    hookTimeout: 180_000,
    projects: [
      {
        extends: true,
        test: {
          name: 'unit',
          include: ['**/*.test.ts'],
          exclude: ['**/node_modules/**', '.local/**', ...ON_EMULATORS.map((name) => `test/${name}/**`)],
        },
      },
      ...ON_EMULATORS.map((name) => ({
        extends: true as const,
        test: { name, include: [`test/${name}/**/*.test.ts`] },
      })),
    ],
  },
});
