import { parseArgs } from 'node:util';

import { chromium, type Browser, type Page } from '@playwright/test';

import { PHONE_CONTEXT, getChromiumOptions } from '../scripts/support/chromium';
import { SetupError, runScript } from '../scripts/support/runScript';
import { exportWebBuild, serveWebBuild } from '../scripts/support/webBuild';
import { TEST_NOW } from '../test/support/documents';
import { OVERVIEW_ROUTE_NAMES, composeOverview } from './composeOverview';
import { SIGNED_IN_ROUTE_NAMES, SIGNED_OUT_BUTTONS } from './routeSamples';

const OUTPUT_DIRECTORY = 'output/screenshots';
const COLOR_SCHEMES = ['light', 'dark'] as const;
/** Time for a route's requests, list measurements and opening scroll. */
const RENDER_DELAY_MS = 600;
const ROUTE_NAMES = ['SignIn', ...Object.keys(SIGNED_OUT_BUTTONS), ...SIGNED_IN_ROUTE_NAMES];

type ColorScheme = (typeof COLOR_SCHEMES)[number];

function parseOptions(): { routeNames: string[]; width: number; isOverview: boolean } {
  const { values, positionals } = parseArgs({
    allowPositionals: true,
    options: {
      width: { type: 'string', default: String(PHONE_CONTEXT.viewport.width) },
      overview: { type: 'boolean', default: false },
    },
  });
  const width = Number(values.width);
  if (!Number.isInteger(width) || width <= 0) {
    throw new SetupError(`--width must be a positive integer, received ${values.width}`);
  }
  const unknownName = positionals.find((name) => !ROUTE_NAMES.includes(name));
  if (unknownName !== undefined) {
    throw new SetupError(`Unknown route ${unknownName}. Choose from: ${ROUTE_NAMES.join(', ')}`);
  }
  const defaultNames = values.overview ? OVERVIEW_ROUTE_NAMES : ROUTE_NAMES;
  const routeNames = positionals.length > 0 ? positionals : defaultNames;
  return { routeNames, width, isOverview: values.overview };
}

function getScreenshotPath(name: string, width: number, colorScheme: ColorScheme): string {
  return `${OUTPUT_DIRECTORY}/${name}-${width}-${colorScheme}.png`;
}

async function openPage(browser: Browser, url: string, colorScheme: ColorScheme, width: number) {
  const page = await browser.newPage({
    ...PHONE_CONTEXT,
    viewport: { ...PHONE_CONTEXT.viewport, width },
    deviceScaleFactor: 2,
    timezoneId: 'UTC',
    reducedMotion: 'reduce',
    colorScheme,
    baseURL: url,
  });
  page.on('pageerror', (error) => {
    console.error(error);
    process.exitCode = 1;
  });
  await page.clock.setFixedTime(TEST_NOW);
  return page;
}

/** Launches the app afresh, so that no route depends on those before it. */
async function showRoute(page: Page, name: string): Promise<void> {
  await page.goto('/');
  if (SIGNED_IN_ROUTE_NAMES.includes(name)) {
    await page.evaluate(() => screenshots.launchSignedIn());
    await page.waitForFunction(() => screenshots.isNavigatorReady());
    await page.evaluate((routeName) => screenshots.openRoute(routeName), name);
  } else {
    await page.evaluate(() => screenshots.launchSignedOut());
    await page.getByRole('heading').waitFor();
    const buttonName = new Map(Object.entries(SIGNED_OUT_BUTTONS)).get(name);
    if (buttonName) await page.getByRole('button', { name: buttonName }).tap();
  }
  await page.waitForLoadState('networkidle');
  await page.waitForTimeout(RENDER_DELAY_MS);
}

void runScript(async () => {
  const { routeNames, width, isOverview } = parseOptions();
  await exportWebBuild('screenshots', '--no-minify');
  const browser = await chromium.launch(getChromiumOptions());

  async function captureRoutes(url: string, colorScheme: ColorScheme): Promise<void> {
    const page = await openPage(browser, url, colorScheme, width);
    for (const name of routeNames) {
      const path = getScreenshotPath(name, width, colorScheme);
      await showRoute(page, name);
      await page.screenshot({ path });
      console.log(path);
    }
  }

  try {
    await serveWebBuild('screenshots', (url) =>
      Promise.all(COLOR_SCHEMES.map((colorScheme) => captureRoutes(url, colorScheme))),
    );
    if (isOverview) {
      const paths = routeNames.map((name) => getScreenshotPath(name, width, 'light'));
      await composeOverview(browser, paths);
    }
  } finally {
    await browser.close();
  }
});
