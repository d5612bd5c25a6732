import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.test.ts', 'test/**/*.test.ts'],
    globalSetup: 'test/globalSetup.ts',
    // Loading the packages takes longer than most files' tests, so a worker loads them once.
    isolate: false,
    setupFiles: 'test/resetModules.ts',
    // The default is one worker on two cores. More than four can exhaust PostgreSQL's connections.
    maxWorkers: Math.min(availableParallelism(), 4),
    restoreMocks: true,
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
