import { availableParallelism } from 'node:os';

import { defineConfig } from '@playwright/test';
import which from 'which';

import { API_PORT, API_URL, PREVIEW_PORT, PREVIEW_URL } from './e2e/support/urls';

const DISABLED_CHROMIUM_FEATURES = [
  // Loading these address bar pop-ups costs over a second of processor time for each context.
  'WebUIOmniboxPopup',
  'WebUIOmniboxAimPopup',
  // The flag replaces Playwright's own list. These entries of it prevent requests to Google.
  'AimEnabled',
  'MediaRouter',
  'NetworkTimeServiceQuerying',
  'OptimizationHints',
  'PreconnectToSearch',
];

export default defineConfig({
  testDir: 'e2e',
  timeout: 90_000,
  expect: { timeout: 15_000 },
  workers: 3,
  fullyParallel: true,
  reporter: 'list',
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 412, height: 892 },
    locale: 'en-GB',
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
    launchOptions: {
      executablePath: process.env.CHROMIUM_PATH ?? which.sync('chromium'),
      args: [`--disable-features=${DISABLED_CHROMIUM_FEATURES.join()}`],
    },
  },
  projects: [
    // These tests move the server's clock, so they run alone, before the others.
    { name: 'clock', testDir: 'e2e/flows', grep: /@clock/, workers: 1 },
    {
      name: 'acceptance',
      testDir: 'e2e/flows',
      grep: /acceptance check/,
      grepInvert: /@clock/,
      dependencies: ['clock'],
    },
    {
      name: 'flows',
      testDir: 'e2e/flows',
      grepInvert: /acceptance check/,
      dependencies: ['clock'],
    },
    { name: 'accessibility', testDir: 'e2e/screens', grep: /@screen/, dependencies: ['clock'] },
    { name: 'screenshots', testDir: 'e2e/screens' },
    { name: 'bench', testDir: 'e2e/bench', workers: 1, timeout: 600_000 },
  ],
  webServer: [
    {
      command: 'node --import tsx dev/browserTestMain.ts',
      cwd: 'server',
      env: { PORT: String(API_PORT), PREVIEW_URL },
      url: `${API_URL}/health`,
      stdout: 'pipe',
      timeout: 300_000,
      gracefulShutdown: { signal: 'SIGTERM', timeout: 15_000 },
    },
    {
      command: `expo export --platform web --no-minify --max-workers ${availableParallelism()} && serve dist --single --no-clipboard --no-compression --listen tcp://127.0.0.1:${PREVIEW_PORT}`,
      cwd: 'dev',
      env: { EXPO_OFFLINE: '1', EXPO_PUBLIC_API_URL: API_URL, NO_UPDATE_CHECK: '1' },
      url: PREVIEW_URL,
      timeout: 600_000,
    },
  ],
});
