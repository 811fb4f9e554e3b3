import { test as baseTest, expect, type BrowserContext, type Page } from '@playwright/test';

import { EMULATOR_OPTIONS } from '../../dev/emulators';

interface Fixtures {
  /** Set with `test.use` in a test that triggers a failed request, which Chromium logs. */
  expectedConsolePattern: RegExp | null;
  /** Fails the test if a page of `context` throws, or logs a warning or an error. */
  monitorConsole(context: BrowserContext): void;
  /** Opens a page with storage of its own, as a second phone has. */
  openSecondDevice(): Promise<Page>;
  emptyEmulators: void;
}

const { projectId } = EMULATOR_OPTIONS;
const EMULATOR_DATA_URLS = [
  `http://${process.env.FIREBASE_AUTH_EMULATOR_HOST}/emulator/v1/projects/${projectId}/accounts`,
  `http://${process.env.FIRESTORE_EMULATOR_HOST}/emulator/v1/projects/${projectId}/databases/(default)/documents`,
];

export const test = baseTest.extend<Fixtures>({
  expectedConsolePattern: [null, { option: true }],

  async monitorConsole({ expectedConsolePattern }, provide) {
    const messages: string[] = [];
    await provide((context) => {
      context.on('weberror', (event) =>
        messages.push(event.error().stack ?? event.error().message),
      );
      context.on('console', (message) => {
        if (['warning', 'error'].includes(message.type()))
          messages.push(`${message.text()} (${message.location().url})`);
      });
    });
    const unexpectedMessages = messages.filter((text) => !expectedConsolePattern?.test(text));
    expect(unexpectedMessages, 'page errors and console warnings').toEqual([]);
  },

  async context({ context, monitorConsole }, provide) {
    monitorConsole(context);
    await provide(context);
  },

  async openSecondDevice({ browser, monitorConsole }, provide) {
    const context = await browser.newContext();
    monitorConsole(context);
    await provide(() => context.newPage());
    await context.close();
  },

  emptyEmulators: [
    async ({ request }, provide) => {
      // Firestore answers 409 while a transaction of the previous test still holds a lock.
      for (const url of EMULATOR_DATA_URLS)
        await expect(() => request.delete(url, { failOnStatusCode: true })).toPass({
          timeout: 70_000,
        });
      await provide();
    },
    { auto: true },
  ],
});

export { expect };
