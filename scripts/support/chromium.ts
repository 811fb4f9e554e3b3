import type { BrowserContextOptions, LaunchOptions } from '@playwright/test';

import { requireExecutable } from './commands';

export const PHONE_CONTEXT = {
  viewport: { width: 390, height: 844 },
  hasTouch: true,
  isMobile: true,
  locale: 'en-GB',
} satisfies BrowserContextOptions;

export function getChromiumOptions(): LaunchOptions {
  return {
    executablePath:
      process.env.CHROMIUM_PATH ||
      requireExecutable('chromium', 'Install Chromium, or set CHROMIUM_PATH to its executable.'),
    args: ['--disable-background-networking', '--disable-component-update', '--disable-gpu'],
  };
}
