import { readFileSync } from 'node:fs';

import type { Browser } from '@playwright/test';

export const OVERVIEW_ROUTE_NAMES = ['Timeline', 'Rewrite', 'Projects', 'Reports'];
const OVERVIEW_PATH = 'docs/images/overview.png';

const STYLESHEET = `
  body { display: flex; gap: 40px; width: max-content; margin: 0 }
  img { width: 480px; border: 2px solid lightgray; border-radius: 32px }
`;

/** Writes the README's picture: the PNG files at `screenshotPaths`, side by side. */
export async function composeOverview(browser: Browser, screenshotPaths: string[]): Promise<void> {
  const images = screenshotPaths.map(
    (path) => `<img src="data:image/png;base64,${readFileSync(path, 'base64')}">`,
  );
  const page = await browser.newPage();
  await page.setContent(`<!doctype html><style>${STYLESHEET}</style>${images.join('')}`);
  await page.locator('body').screenshot({ path: OVERVIEW_PATH, omitBackground: true });
  console.log(OVERVIEW_PATH);
}
