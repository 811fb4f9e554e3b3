import { useEffect } from 'react';

import type { GridPoint } from '../../../domain/drag/geometry';
import type { TapTarget } from './useGridTap';
import type { GridViewport } from './useGridViewport';

/** Stops the browser from scrolling under a drag or a pinch, and lets a keyboard press a block. */
export function useBrowserInput(
  { scrollView, isDragging }: GridViewport,
  findTapTarget: (point: GridPoint) => TapTarget | null,
): void {
  useEffect(() => {
    const element: HTMLElement = scrollView.current?.getScrollableNode();

    function handleTouchMove(event: TouchEvent) {
      const isClaimed = isDragging.get() || event.touches.length > 1;
      if (isClaimed && event.cancelable) event.preventDefault();
    }

    function handleTouchEnd(event: TouchEvent) {
      // The click that follows a tap would press a control of the sheet that the tap has opened.
      if (event.cancelable) event.preventDefault();
    }

    function handleClick({ detail: clickCount, target }: MouseEvent) {
      // A key or a screen reader clicks without a pointer, which the tap gesture never sees.
      if (clickCount > 0 || !(target instanceof HTMLButtonElement)) return;
      const grid = element.getBoundingClientRect();
      const button = target.getBoundingClientRect();
      const x = button.left + button.width / 2 - grid.left;
      const y = button.top + button.height / 2 - grid.top + element.scrollTop;
      findTapTarget({ x, y })?.onPress();
    }

    element.addEventListener('touchmove', handleTouchMove, { passive: false });
    element.addEventListener('touchend', handleTouchEnd);
    element.addEventListener('click', handleClick);
    return () => {
      element.removeEventListener('touchmove', handleTouchMove);
      element.removeEventListener('touchend', handleTouchEnd);
      element.removeEventListener('click', handleClick);
    };
  }, [scrollView, isDragging, findTapTarget]);
}
