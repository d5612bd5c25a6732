import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['src/**/*.test.ts', 'test/**/*.test.ts'],
    globalSetup: 'test/globalSetup.ts',
    // Loading the packages takes longer than most files' tests, so a worker loads them once.
    isolate: false,
    setupFiles: 'test/resetModules.ts',
    restoreMocks: true,
    testTimeout: 30_000,
    hookTimeout: 30_000,
  },
});
