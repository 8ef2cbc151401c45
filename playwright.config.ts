import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './e2e/support/chromium';
import { API_URL, PORT_OFFSET, PREVIEW_URL } from './e2e/support/stack';

const VITE_CONFIG = '--config dev/preview/vite.config.mts';
const serverOptions = {
  env: { DEV_PORT_OFFSET: String(PORT_OFFSET), DEV_HOST: '127.0.0.1' },
  timeout: 240_000,
  gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
} as const;

export default defineConfig({
  testDir: 'e2e',
  // The tests share the simulated panels and the fault switches.
  workers: 1,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    locale: 'en-GB',
    // Differs from the building's, so that a date shown in the phone's zone fails a test.
    timezoneId: 'America/New_York',
    permissions: ['microphone'],
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'e2e', testMatch: '*.spec.ts' },
    { name: 'light-en', testMatch: '*.screens.ts', use: { deviceScaleFactor: 2 } },
    {
      name: 'dark-ru',
      testMatch: '*.screens.ts',
      use: { deviceScaleFactor: 2, viewport: { width: 360, height: 640 }, colorScheme: 'dark', locale: 'ru-RU' },
    },
  ],
  webServer: [
    { ...serverOptions, command: 'poetry -C server run python -m dev --e2e', url: `${API_URL}/health` },
    { ...serverOptions, command: `npx vite build ${VITE_CONFIG} && npx vite preview ${VITE_CONFIG}`, url: PREVIEW_URL },
  ],
});
