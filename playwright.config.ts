import { defineConfig } from '@playwright/test'

import { CONTENT_PORT, CONTENT_URL, PREVIEW_PORT, PREVIEW_URL } from './test/e2e/addresses'
import { getChromiumPath } from './test/e2e/getChromiumPath'

// With PREVIEW_PORT set, the tests use the servers of a running `npm run dev`.
const usesRunningServers = process.env.PREVIEW_PORT !== undefined

export default defineConfig({
  fullyParallel: true,
  forbidOnly: true,
  // On a busy machine a tap can land while a sheet is still moving. The report lists a retried test as flaky.
  retries: process.env.CI ? 1 : 0,
  reporter: 'list',
  timeout: 120_000,
  expect: { timeout: 20_000 },
  use: {
    baseURL: PREVIEW_URL,
    viewport: { width: 390, height: 844 },
    hasTouch: true,
    timezoneId: 'America/Chicago',
    actionTimeout: 30_000,
    launchOptions: { executablePath: getChromiumPath(), args: ['--disable-quic'] }
  },
  projects: [
    { name: 'e2e', testDir: 'test/e2e' },
    { name: 'screenshots', testDir: 'scripts/screenshots', use: { deviceScaleFactor: 2 } }
  ],
  webServer: usesRunningServers
    ? []
    : [
        { command: 'tsx test/servePreview.ts', env: { PORT: PREVIEW_PORT }, url: `http://127.0.0.1:${PREVIEW_PORT}/` },
        { command: 'tsx dev/server/index.ts', env: { PORT: CONTENT_PORT }, url: `${CONTENT_URL}manifest.json` }
      ]
})
