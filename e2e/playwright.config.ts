import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, APP_PORT, APP_URL, createDatabaseUrl } from './support/environment';

function findChromium() {
  const path =
    process.env.CHROMIUM_PATH ??
    ['chromium', 'chromium-browser']
      .map((name) => which.sync(name, { nothrow: true }))
      .find(Boolean);
  if (!path) throw new Error('Chromium is not on PATH. Install it or set CHROMIUM_PATH.');
  return path;
}

export default defineConfig({
  outputDir: 'output/results',
  globalSetup: './support/global-setup.ts',
  fullyParallel: true,
  workers: 2,
  timeout: 90_000,
  expect: { timeout: 20_000 },
  forbidOnly: Boolean(process.env.CI),
  reporter: 'list',
  use: {
    baseURL: APP_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    locale: 'en-GB',
    timezoneId: 'Europe/Zagreb',
    contextOptions: { reducedMotion: 'reduce' },
    actionTimeout: 20_000,
    launchOptions: {
      executablePath: findChromium(),
      args: ['--disable-gpu', '--disable-quic', '--font-render-hinting=none'],
    },
  },
  projects: [
    { name: 'acceptance', testDir: 'acceptance' },
    { name: 'screenshots', testDir: 'screens' },
  ],
  webServer: [
    {
      command: 'npm run dev -- --reset',
      cwd: '../apps/api',
      env: { PORT: API_PORT, DATABASE_URL: createDatabaseUrl() },
      url: `${API_URL}/health`,
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
    {
      command: `npx expo start dev --go --no-dev --localhost --port ${APP_PORT}`,
      cwd: '../apps/mobile',
      env: {
        CI: '1',
        EXPO_OFFLINE: '1',
        EXPO_UNSTABLE_HEADLESS: '1',
      },
      url: `${APP_URL}/status`,
      reuseExistingServer: !process.env.CI,
      timeout: 180_000,
    },
  ],
});
