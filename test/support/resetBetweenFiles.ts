import { vi } from 'vitest';

// Runs before each test file, which would otherwise inherit the last file's modules, mocks and clock.
vi.resetModules();
vi.restoreAllMocks();
vi.useRealTimers();
vi.unstubAllGlobals();
vi.unstubAllEnvs();
