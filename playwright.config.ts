import { defineConfig } from '@playwright/test';

import { PHONE_CONTEXT, getChromiumOptions } from './scripts/support/chromium';

const LOCAL_HOUR = 15;

/** Returns a fixed-offset zone in which the current hour is `LOCAL_HOUR`. */
function getAfternoonTimeZone(): string {
  // The sign of an Etc/GMT zone is inverted: Etc/GMT+5 is five hours behind UTC.
  const hoursBehindUtc = ((new Date().getUTCHours() - LOCAL_HOUR + 36) % 24) - 12;
  return `Etc/GMT${hoursBehindUtc < 0 ? '' : '+'}${hoursBehindUtc}`;
}

// The emulators use the real clock, so the tests do too. In this zone a run never crosses midnight
// and this morning is in the past. Workers load this file again, and inherit the first value.
process.env.E2E_TIME_ZONE ??= getAfternoonTimeZone();
process.env.TZ = process.env.E2E_TIME_ZONE;

export default defineConfig({
  testDir: 'test/e2e',
  outputDir: 'output/e2e',
  // Every test starts by clearing the one set of emulators.
  workers: 1,
  forbidOnly: true,
  timeout: 120_000,
  expect: { timeout: 20_000 },
  reporter: 'list',
  use: {
    ...PHONE_CONTEXT,
    baseURL: process.env.APP_URL,
    timezoneId: process.env.TZ,
    launchOptions: getChromiumOptions(),
    actionTimeout: 20_000,
    screenshot: 'only-on-failure',
  },
});
