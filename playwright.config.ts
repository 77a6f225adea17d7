import {defineConfig} from '@playwright/test';
import {
  CONTEXT_OPTIONS,
  LAUNCH_OPTIONS,
} from './test/e2e/support/browserOptions';

const PORT = process.env.PORT ?? '8090';
const releaseUrl = `http://localhost:${PORT}`;

export default defineConfig({
  testDir: 'test/e2e',
  fullyParallel: true,
  forbidOnly: Boolean(process.env.CI),
  workers: 2,
  // Media plays in real time. A test that needs its retry is reported as flaky.
  retries: process.env.CI ? 1 : 0,
  timeout: 90_000,
  expect: {timeout: 15_000},
  reporter: 'list',
  use: {
    ...CONTEXT_OPTIONS,
    launchOptions: LAUNCH_OPTIONS,
    baseURL: process.env.PREVIEW_URL ?? releaseUrl,
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
  // PREVIEW_URL points the tests at a running `npm run dev` instead.
  webServer: process.env.PREVIEW_URL
    ? undefined
    : {
        command: 'npm run dev -- --release',
        url: releaseUrl,
        env: {PORT},
        timeout: 600_000,
      },
});
