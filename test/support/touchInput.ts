import type { Page } from '@playwright/test';

interface Point {
  x: number;
  y: number;
}

/** Returns real touch input for `page`, which Chromium arbitrates against its own scrolling. */
export async function createTouchInput(page: Page) {
  const session = await page.context().newCDPSession(page);
  let fingers: Point[] = [];

  async function dispatchTouches(
    type: 'touchStart' | 'touchMove' | 'touchEnd' | 'touchCancel',
    points: Point[],
  ) {
    fingers = points;
    const touchPoints = points.map((point, id) => ({ ...point, id }));
    await session.send('Input.dispatchTouchEvent', { type, touchPoints });
  }

  /** Moves each finger in a straight line to the point with its index in `destinations`. */
  async function moveFingers(destinations: Point[], moveCount = 10) {
    const origins = fingers;
    for (let moveIndex = 1; moveIndex <= moveCount; moveIndex += 1) {
      const fraction = moveIndex / moveCount;
      const points = origins.map((origin, index) => {
        const { x, y } = destinations[index] ?? origin;
        return { x: origin.x + (x - origin.x) * fraction, y: origin.y + (y - origin.y) * fraction };
      });
      await dispatchTouches('touchMove', points);
    }
  }

  return {
    pressFingers: (points: Point[]) => dispatchTouches('touchStart', points),
    moveFingers,
    releaseFingers: () => dispatchTouches('touchEnd', []),
    cancelTouches: () => dispatchTouches('touchCancel', []),
  };
}
