import { useLayoutEffect, useRef } from 'react';
import { useWindowDimensions } from 'react-native';

import type { TimeEntry } from '../../domain/documents/timeEntry';
import { getYAfter } from '../../domain/drag/geometry';
import type { TimeRange } from '../../domain/time/ranges';
import {
  findNearestTrackedClockTimeMs,
  getOpeningPosition,
} from '../../domain/timeline/openingPosition';
import { useAppStore, useAppStoreApi } from '../../hooks/useAppStore';
import { selectOwnEntries } from '../../store/selectors';
import type { GridViewport } from './gestures/useGridViewport';
import { useStableCallback } from './gestures/useStableCallback';

const ENTRY_TOP_MARGIN = 40;
/** An entry counts as visible when it reaches this far into the viewport. */
const MIN_VISIBLE_HEIGHT = 32;
/** People log what they have done, so most of the screen shows the time before now. */
const NOW_WINDOW_FRACTION = 0.42;
/** Keeps now in view when notices or large text leave the grid little of the window. */
const MAX_NOW_VIEWPORT_FRACTION = 0.7;

/** Scrolls to now or to the first entry, once for each page that opens. `range` is the page's time. */
export function useOpeningScroll(viewport: GridViewport, range: TimeRange) {
  const { scrollView, scrollOffset, pixelsPerHour, height } = viewport;
  const store = useAppStoreApi();
  const windowHeight = useWindowDimensions().height;
  const isLoaded = useAppStore((state) => state.isRangeLoaded(range));
  const openedStartRef = useRef<number | null>(null);
  const isSwipeRef = useRef(false);
  // On a phone, `height.get()` can return the old value directly after `height.set()`.
  const measuredHeightRef = useRef<number | null>(null);

  const getY = (timeMs: number) => getYAfter(timeMs, pixelsPerHour.get());

  /** Returns the scroll offset that shows now, or the nearest of `entries` if that hides them all. */
  function getTodayOffset(entries: readonly TimeEntry[], nowClockTimeMs: number): number {
    const viewportHeight = measuredHeightRef.current ?? windowHeight;
    const topMargin = Math.min(
      windowHeight * NOW_WINDOW_FRACTION,
      viewportHeight * MAX_NOW_VIEWPORT_FRACTION,
    );
    const nowOffset = getY(nowClockTimeMs) - topMargin;
    const nearestY = getY(findNearestTrackedClockTimeMs(entries, Date.now()) ?? nowClockTimeMs);
    const isNearestVisible =
      nearestY >= nowOffset + MIN_VISIBLE_HEIGHT &&
      nearestY <= nowOffset + viewportHeight - MIN_VISIBLE_HEIGHT;
    return isNearestVisible ? nowOffset : nearestY - topMargin;
  }

  const scrollToOpening = useStableCallback(() => {
    const isSwipe = isSwipeRef.current;
    const entries = selectOwnEntries(store.getState(), range);
    const { clockTimeMs, isNow, entryClockTimesMs } = getOpeningPosition(
      entries,
      range,
      Date.now(),
    );
    const isVisible = (y: number) =>
      y > scrollOffset.get() && y < scrollOffset.get() + height.get();

    // A swipe keeps the hours in view, unless that would hide all of the new page's entries.
    if (isSwipe && (entries.length === 0 || entryClockTimesMs.map(getY).some(isVisible))) return;
    const offset = isNow
      ? getTodayOffset(entries, clockTimeMs)
      : getY(clockTimeMs) - ENTRY_TOP_MARGIN;
    scrollView.current?.scrollTo({ y: Math.max(0, offset), animated: isSwipe });
  });

  useLayoutEffect(() => {
    // Layout effects also run again when the tab returns.
    if (!isLoaded || openedStartRef.current === range.start) return;
    openedStartRef.current = range.start;
    scrollToOpening();
    isSwipeRef.current = false;
  }, [isLoaded, range.start, scrollToOpening]);

  function markNextOpeningAsSwipe() {
    isSwipeRef.current = true;
  }

  /** Records `viewportHeight`. The first call corrects a scroll that assumed the window's height. */
  function recordViewportHeight(viewportHeight: number) {
    // A browser reports 0 for a hidden tab.
    if (viewportHeight === 0) return;
    const isFirstLayout = measuredHeightRef.current === null;
    measuredHeightRef.current = viewportHeight;
    if (isFirstLayout) scrollToOpening();
  }

  return { scrollToOpening, markNextOpeningAsSwipe, recordViewportHeight };
}
