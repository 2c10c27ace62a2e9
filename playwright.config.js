import { defineConfig } from '@playwright/test';
import { LAUNCH_OPTIONS } from './test/e2e/browser';

const PORT = 8790;

// PREVIEW_URL runs the tests against a running `npm run dev` in place of a production build.
const { PREVIEW_URL } = process.env;

export default defineConfig({
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'test/screenStates' },
  ],
  fullyParallel: true,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL ?? `http://127.0.0.1:${PORT}`,
    hasTouch: true,
    isMobile: true,
    locale: 'en-US',
    launchOptions: LAUNCH_OPTIONS,
  },
  webServer: PREVIEW_URL
    ? undefined
    : {
        command: `npm run -s build:preview && npm run -s serve:preview -- --port ${PORT}`,
        port: PORT,
        timeout: 600_000,
      },
});
