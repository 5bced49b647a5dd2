import { defineConfig } from '@playwright/test';
import { getChromiumOptions } from './test/support/chromium';

const STATIC_PREVIEW_PORT = 8799;

/** With `PREVIEW_URL` set, tests use that running preview instead of exporting a static one. */
const runningPreviewUrl = process.env.PREVIEW_URL;

export default defineConfig({
  fullyParallel: true,
  workers: 2,
  timeout: 180_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    baseURL: runningPreviewUrl ?? `http://127.0.0.1:${STATIC_PREVIEW_PORT}`,
    viewport: { width: 390, height: 844 },
    actionTimeout: 30_000,
    launchOptions: getChromiumOptions(),
  },
  projects: [
    { name: 'browser', testDir: 'test/browser', testMatch: '*.spec.ts' },
    { name: 'screenshots', testDir: 'test/screenshots', testMatch: '*.screenshots.ts' },
  ],
  webServer: runningPreviewUrl
    ? undefined
    : {
        command: `expo export --platform web --output-dir build/preview dev && expo serve --port ${STATIC_PREVIEW_PORT} dev/build/preview`,
        port: STATIC_PREVIEW_PORT,
        timeout: 600_000,
      },
});
