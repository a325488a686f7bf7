import { availableParallelism } from 'node:os';
import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    // Servers run in UTC, while Lahor's dates and clock times are Europe/Zagreb.
    env: { TZ: 'UTC' },
    // Vitest's default leaves one of two cores idle.
    maxWorkers: Math.min(4, availableParallelism()),
    // No test mocks a module, and each file has its own database.
    isolate: false,
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
