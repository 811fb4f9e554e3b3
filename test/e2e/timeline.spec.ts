import type { Page } from '@playwright/test';

import { createTouchInput } from '../support/touchInput';
import { expect, test } from './fixtures';
import { openTab, seedAccount, signIn } from './steps';

/** The middle of the day's column, where the grips are. */
const GRIP_X = 217;
const BODY_X = 110;

function getScrollView(page: Page) {
  return page.getByTestId('timeline-scroll-view');
}

function getScrollOffset(page: Page) {
  return getScrollView(page).evaluate((element) => element.scrollTop);
}

async function setScrollOffset(page: Page, offset: number) {
  await getScrollView(page).evaluate(async (element, top) => {
    element.scrollTop = top;
    // The scroll event is delivered with the next frame.
    await new Promise(requestAnimationFrame);
  }, offset);
}

/** Returns the screen's y of `clockTime`, from the hour labels as a user reads them. */
async function getTimeY(page: Page, clockTime: string): Promise<number> {
  const getLabelY = async (label: string) => {
    const box = await page
      .getByTestId('timeline-grid')
      .getByText(label, { exact: true })
      .boundingBox();
    return box.y + box.height / 2;
  };
  const [hours, minutes] = clockTime.split(':').map(Number);
  const midnightY = await getLabelY('00:00');
  return midnightY + (((await getLabelY('12:00')) - midnightY) * (hours + minutes / 60)) / 12;
}

/** Signs in, adds one entry today, and scrolls the morning into view. */
async function openWithEntry(page: Page, start = '09:00', duration = '1:00') {
  await seedAccount();
  await signIn(page);
  await page.getByRole('button', { name: 'Add entry' }).tap();
  await page.getByLabel('Description', { exact: true }).fill('Design');
  await page.getByLabel('Start', { exact: true }).fill(start);
  await page.getByLabel('Duration').fill(duration);
  await page.getByRole('button', { name: 'Save', exact: true }).tap();
  await expect(page.getByRole('dialog')).toHaveCount(0);
  const block = page.getByRole('button', { name: /^Design/ });
  await expect(block).toBeAttached();
  await setScrollOffset(page, 540);
  return { block, touch: await createTouchInput(page) };
}

async function holdUntilDrag(page: Page, touch, clockTime: string) {
  await touch.pressFingers([{ x: BODY_X, y: await getTimeY(page, clockTime) }]);
  await expect(page.getByTestId('drag-preview')).toHaveCSS('opacity', '1');
}

test('acceptance 1: a long press at 09:00 dragged to 10:30 logs 1:30 to a new project', async ({
  page,
}) => {
  await seedAccount();
  await signIn(page);
  await expect(page.getByText('Drag to log your first block or start the timer')).toBeVisible();
  await setScrollOffset(page, 540);
  const touch = await createTouchInput(page);

  await holdUntilDrag(page, touch, '09:00');
  await touch.moveFingers([{ x: BODY_X, y: await getTimeY(page, '10:30') }]);
  await touch.releaseFingers();
  await page.getByRole('button', { name: 'New project' }).tap();
  await page.getByLabel('Project name').fill('Website');
  await page.getByRole('button', { name: 'Create project' }).tap();

  await expect(page.getByRole('button', { name: 'Website, 09:00 to 10:30, 1:30' })).toBeVisible();
  await page.reload();
  await openTab(page, 'Agenda');
  await expect(page.getByRole('heading', { name: 'Today, total 1:30' }).first()).toBeVisible();
});

test('acceptance 2: dragging the bottom edge to 10:20 saves 1:20 and updates the daily total', async ({
  page,
}) => {
  const { block, touch } = await openWithEntry(page);

  await touch.pressFingers([{ x: GRIP_X, y: await getTimeY(page, '10:00') }]);
  await touch.moveFingers([{ x: GRIP_X, y: await getTimeY(page, '10:20') }]);
  await touch.releaseFingers();

  await expect(block).toHaveAccessibleName('Design, No project, 09:00 to 10:20, 1:20');
  await expect(page.getByRole('heading', { name: 'Daily total 1:20' })).toBeVisible();
});

test("a swipe that starts on an unselected block's body scrolls and changes nothing", async ({
  page,
}) => {
  const { block, touch } = await openWithEntry(page, '11:00', '2:00');
  const y = await getTimeY(page, '12:00');

  await touch.pressFingers([{ x: GRIP_X, y }]);
  await touch.moveFingers([{ x: GRIP_X, y: y - 200 }], 5);
  await touch.releaseFingers();

  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(640);
  await expect(block).toHaveAccessibleName('Design, No project, 11:00 to 13:00, 2:00');
});

test('a drag shows its live times above the finger', async ({ page }) => {
  const { touch } = await openWithEntry(page);
  const fingerY = await getTimeY(page, '11:45');

  await holdUntilDrag(page, touch, '09:30');
  await touch.moveFingers([{ x: BODY_X, y: fingerY }]);

  const label = page.getByTestId('drag-label').locator('input');
  await expect(label).toHaveValue('11:15 – 12:15 · 1:00');
  const { y, height } = await label.boundingBox();
  expect(fingerY - (y + height)).toBeGreaterThan(44);
});

test('a drag that is cancelled during auto-scroll saves nothing', async ({ page }) => {
  const { block, touch } = await openWithEntry(page);
  const { y, height } = await getScrollView(page).boundingBox();
  await holdUntilDrag(page, touch, '09:30');
  await touch.moveFingers([{ x: BODY_X, y: y + height - 20 }]);
  await expect.poll(() => getScrollOffset(page)).toBeGreaterThan(640);

  await touch.cancelTouches();

  await expect(page.getByTestId('drag-preview')).toHaveCSS('opacity', '0');
  await expect(block).toHaveAccessibleName('Design, No project, 09:00 to 10:00, 1:00');
});

test('a pinch enlarges the hours and keeps the time between the fingers still', async ({
  page,
}) => {
  const { block, touch } = await openWithEntry(page);
  const y = await getTimeY(page, '11:00');

  await touch.pressFingers([
    { x: BODY_X, y: y - 60 },
    { x: BODY_X, y: y + 60 },
  ]);
  await touch.moveFingers([
    { x: BODY_X, y: y - 120 },
    { x: BODY_X, y: y + 120 },
  ]);
  await touch.releaseFingers();

  await expect.poll(async () => (await block.boundingBox()).height).toBeGreaterThan(100);
  await expect.poll(() => getTimeY(page, '11:00')).toBeCloseTo(y, -1);
});

test('a horizontal swipe opens the next day', async ({ page }) => {
  const { touch } = await openWithEntry(page);

  await touch.pressFingers([{ x: 340, y: 500 }]);
  await touch.moveFingers([{ x: 60, y: 500 }], 5);
  await touch.releaseFingers();

  await expect(page.getByRole('heading', { name: 'Daily total 0:00' })).toBeVisible();
});

test('23:30 to 23:55 can be scrolled clear of the floating buttons', async ({ page }) => {
  const { block } = await openWithEntry(page, '23:30', '0:25');

  await setScrollOffset(page, 10_000);

  const blockBox = await block.boundingBox();
  const buttonsBox = await page.getByTestId('floating-buttons').boundingBox();
  expect(blockBox.y + blockBox.height).toBeLessThan(buttonsBox.y);
});

test('a mouse moves a block without a long press', async ({ page }) => {
  const { block } = await openWithEntry(page);

  await page.mouse.move(BODY_X, await getTimeY(page, '09:30'));
  await page.mouse.down();
  await page.mouse.move(BODY_X, await getTimeY(page, '11:00'), { steps: 5 });
  await page.mouse.up();

  await expect(block).toHaveAccessibleName('Design, No project, 10:30 to 11:30, 1:00');
});

test('a tap on a block sends no click to the editor that it opens', async ({ page }) => {
  const { block } = await openWithEntry(page);
  const clicks = await page.evaluateHandle(() => {
    const events: Event[] = [];
    document.addEventListener('click', (event) => events.push(event), { capture: true });
    return events;
  });

  await block.tap();

  await expect(page.getByRole('dialog')).toBeVisible();
  expect(await clicks.evaluate((events) => events.length)).toBe(0);
});

test('the Enter key opens a focused block', async ({ page }) => {
  const { block } = await openWithEntry(page);

  await block.press('Enter');

  await expect(page.getByLabel('Description', { exact: true })).toHaveValue('Design');
});

test('returning from another tab keeps the scroll position', async ({ page }) => {
  await openWithEntry(page);

  await openTab(page, 'Agenda');
  await openTab(page, 'Timeline');

  await expect.poll(() => getScrollOffset(page)).toBe(540);
});
