import { getAutoScrollSpeed, getPageStep, getZoomedState } from './viewportMotion';

test.each([
  [0, -0.6],
  [32, -0.3],
  [300, 0],
  [568, 0.3],
  [700, 0.6],
])('getAutoScrollSpeed at y %d of 600 is %d', (pointerY, expectedSpeed) => {
  expect(getAutoScrollSpeed(pointerY, 300, 600)).toBe(expectedSpeed);
});

test('getAutoScrollSpeed is 0 for a drag that starts near an edge and moves away from it', () => {
  expect(getAutoScrollSpeed(570, 580, 600)).toBe(0);
});

test.each([
  [0.01, 30],
  [100, 288],
])('getZoomedState limits a scale of %d to %d pixels an hour', (scale, expectedZoom) => {
  expect(getZoomedState({ pixelsPerHour: 72, scrollOffset: 0 }, 100, scale).pixelsPerHour).toBe(
    expectedZoom,
  );
});

test('getPageStep opens the next page after a short, fast swipe', () => {
  expect(getPageStep(-30, -900, 390)).toBe(1);
});

test('getPageStep stays on the page when the finger reverses before its release', () => {
  expect(getPageStep(-200, 2500, 390)).toBe(0);
});
