import { useLayoutEffect, useMemo, useRef, type ReactNode } from 'react';
import { StyleSheet, type LayoutChangeEvent, type ScrollViewProps } from 'react-native';
import { GestureDetector, type GestureType } from 'react-native-gesture-handler';
import Animated, { useAnimatedScrollHandler, useAnimatedStyle } from 'react-native-reanimated';

import { getYAfter, type GridPoint } from '../../domain/drag/geometry';
import { getAdjacentPage, type TimelinePage } from '../../domain/timeline/pages';
import { composeGridGestures } from './gestures/gesturePriority';
import { useBrowserInput } from './gestures/useBrowserInput';
import { useGridTap, type TapTarget } from './gestures/useGridTap';
import type { GridViewport } from './gestures/useGridViewport';
import { usePageSwipe } from './gestures/usePageSwipe';
import { usePinchZoom } from './gestures/usePinchZoom';
import { useStableCallback } from './gestures/useStableCallback';
import { GRID_BOTTOM_INSET } from './gridDimensions';
import { GridPage } from './GridPage';
import { PressHighlight } from './PressHighlight';
import { useOpeningScroll } from './useOpeningScroll';

interface TimelineGridProps {
  viewport: GridViewport;
  page: TimelinePage;
  renderPage: (page: TimelinePage, isCurrent: boolean) => ReactNode;
  /** Called with the number of days that a swipe moved, negative for earlier. */
  onSwipe: (dayCount: number) => void;
  findTapTarget: (point: GridPoint) => TapTarget | null;
  dragGestures?: readonly GestureType[];
  refreshControl?: ScrollViewProps['refreshControl'];
  /** Drawn over the pages, in the coordinates of the scrolled content. */
  children?: ReactNode;
}

/** The hour grid of the day and week views: scrolls, zooms, pages and receives every touch. */
export function TimelineGrid(props: TimelineGridProps) {
  const { viewport, page, renderPage, onSwipe, dragGestures, children } = props;
  const { scrollView, scrollOffset, pixelsPerHour, width, height } = viewport;
  const { scrollToOpening, markNextOpeningAsSwipe, recordViewportHeight } = useOpeningScroll(
    viewport,
    page.range,
  );
  const swipedIndexRef = useRef<number | null>(null);
  const isMeasuredRef = useRef(false);

  const findTapTarget = useStableCallback(props.findTapTarget);
  const handlePageChange = useStableCallback((pageIndex: number) => {
    swipedIndexRef.current = pageIndex;
    markNextOpeningAsSwipe();
    onSwipe((pageIndex - page.index) * page.dayCount);
  });
  const pinch = usePinchZoom(viewport);
  const { swipe, swipePosition, hasSwiped } = usePageSwipe(viewport, page.index, handlePageChange);
  const { tap, pressedFrame } = useGridTap(findTapTarget);
  const gesture = useMemo(
    () => composeGridGestures({ pinch, drags: dragGestures ?? [], swipe, tap }),
    [pinch, dragGestures, swipe, tap],
  );
  useBrowserInput(viewport, findTapTarget);

  // A date chosen in the header interrupts a swipe that is still settling.
  useLayoutEffect(() => {
    if (swipedIndexRef.current !== page.index) swipePosition.set(null);
  }, [page.index, swipePosition]);

  const axisDurationMs = page.axis.end - page.axis.start;
  const contentStyle = useAnimatedStyle(() => ({
    height: getYAfter(axisDurationMs, pixelsPerHour.get()) + GRID_BOTTOM_INSET,
  }));
  const handleScroll = useAnimatedScrollHandler(({ contentOffset }) => {
    scrollOffset.set(contentOffset.y);
  });

  function handleLayout({ nativeEvent: { layout } }: LayoutChangeEvent) {
    height.set(layout.height);
    recordViewportHeight(layout.height);
  }

  function handleContentSizeChange(contentWidth: number) {
    width.set(contentWidth);
    // A native scroll view limits a scroll to its content, which has no size before this event.
    if (!isMeasuredRef.current) scrollToOpening();
    isMeasuredRef.current = true;
  }

  // Neighbouring pages cost nothing until the first swipe.
  const pages = hasSwiped ? [getAdjacentPage(page, -1), page, getAdjacentPage(page, 1)] : [page];

  return (
    <Animated.ScrollView
      ref={scrollView}
      testID="timeline-scroll-view"
      showsVerticalScrollIndicator={false}
      refreshControl={props.refreshControl}
      onScroll={handleScroll}
      onLayout={handleLayout}
      onContentSizeChange={handleContentSizeChange}
    >
      <GestureDetector gesture={gesture} touchAction="pan-y">
        <Animated.View testID="timeline-grid" style={[styles.content, contentStyle]}>
          {pages.map((listedPage) => (
            <GridPage
              key={listedPage.firstDate}
              page={listedPage}
              currentIndex={page.index}
              viewport={viewport}
              swipePosition={swipePosition}
            >
              {renderPage(listedPage, listedPage === page)}
            </GridPage>
          ))}
          <PressHighlight frame={pressedFrame} />
          {children}
        </Animated.View>
      </GestureDetector>
    </Animated.ScrollView>
  );
}

const styles = StyleSheet.create({
  content: { overflow: 'hidden' },
});
