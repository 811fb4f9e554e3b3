import { readFileSync } from 'node:fs';

import { chromium } from '@playwright/test';

import { getChromiumOptions } from './support/chromium';
import { runScript } from './support/runScript';

interface IconImage {
  name: string;
  sizePx: number;
  /** The mark's width as a share of the image's. */
  markScale: number;
  color: string;
  background?: string;
  cornerRadiusPx?: number;
}

const IMAGES: IconImage[] = [
  { name: 'icon', sizePx: 1024, markScale: 0.68, color: 'white', background: 'black' },
  // Android may crop an adaptive icon to a circle of 61% of its width.
  { name: 'adaptive-icon', sizePx: 1024, markScale: 0.46, color: 'white' },
  { name: 'notification-icon', sizePx: 96, markScale: 1, color: 'white' },
  { name: 'mark-black', sizePx: 512, markScale: 1, color: 'black' },
  { name: 'mark-white', sizePx: 512, markScale: 1, color: 'white' },
  {
    name: 'favicon',
    sizePx: 96,
    markScale: 0.8,
    color: 'white',
    background: 'black',
    cornerRadiusPx: 20,
  },
];

function buildHtml({
  markScale,
  color,
  background = 'none',
  cornerRadiusPx = 0,
}: IconImage): string {
  return `
    <style>
      div { position: fixed; inset: 0; display: grid; place-items: center; }
      div { color: ${color}; background: ${background}; border-radius: ${cornerRadiusPx}px; }
      svg { width: ${markScale * 100}%; }
    </style>
    <div>${readFileSync('assets/mark.svg', 'utf8')}</div>`;
}

void runScript(async () => {
  const browser = await chromium.launch(getChromiumOptions());
  try {
    const page = await browser.newPage();
    for (const image of IMAGES) {
      await page.setViewportSize({ width: image.sizePx, height: image.sizePx });
      await page.setContent(buildHtml(image));
      await page.screenshot({ path: `assets/${image.name}.png`, omitBackground: true });
    }
  } finally {
    await browser.close();
  }
});
