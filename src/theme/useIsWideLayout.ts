import { Platform, useWindowDimensions } from 'react-native';

const MIN_WIDE_LAYOUT_WIDTH = 900;

/** Returns whether the app shows the browser workspace: a sidebar, and dialogs in place of sheets. */
export function useIsWideLayout(): boolean {
  const { width } = useWindowDimensions();
  return Platform.OS === 'web' && width >= MIN_WIDE_LAYOUT_WIDTH;
}
