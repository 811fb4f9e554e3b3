import { useWindowDimensions } from 'react-native';

/** The width, at a font scale of 1, below which a label and a value cannot share a line. */
const MIN_INLINE_WIDTH = 270;

/** Returns whether the text is so large for the window that the parts of a row need a line each. */
export function useIsStackedLayout(): boolean {
  const { width, fontScale } = useWindowDimensions();
  return width / fontScale < MIN_INLINE_WIDTH;
}
