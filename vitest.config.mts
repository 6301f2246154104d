import { fileURLToPath } from 'node:url';
import { defineConfig } from 'vitest/config';

const ON_EMULATORS = ['rules', 'functions'];

export default defineConfig({
  resolve: { alias: { '@': fileURLToPath(new URL('.', import.meta.url)) } },
  test: {
    // Two cores would get one worker, which mostly waits for the emulators.
    maxWorkers: 2,
    testTimeout: 180_000,
    hookTimeout: 60_000,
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
