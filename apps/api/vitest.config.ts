import { defineConfig } from 'vitest/config';

export default defineConfig({
  test: {
    include: ['{src,dev,test}/**/*.test.ts'],
    // Servers run in UTC, while Lahor's dates and clock times are Europe/Zagreb.
    env: { TZ: 'UTC' },
    testTimeout: 60_000,
    hookTimeout: 60_000,
  },
});
