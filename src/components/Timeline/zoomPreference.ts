import { useWindowDimensions } from 'react-native';

import { convertPixelsToMs } from '../../domain/drag/geometry';
import { DEFAULT_PIXELS_PER_HOUR } from '../../domain/drag/viewportMotion';
import { usePreference } from '../../hooks/usePreference';
import type { Preference } from '../../store/preferences';
import { BLOCK_LINE_HEIGHT, MAX_GRID_FONT_SCALE } from './gridDimensions';

export const ZOOM_PREFERENCE: Preference<number> = {
  key: 'timelinePixelsPerHour',
  defaultValue: DEFAULT_PIXELS_PER_HOUR,
};

/** Returns the time that one line of a block's text covers at the saved zoom and text size. */
export function useLineDurationMs(): number {
  const [pixelsPerHour] = usePreference(ZOOM_PREFERENCE);
  const { fontScale } = useWindowDimensions();
  const lineHeight = BLOCK_LINE_HEIGHT * Math.min(fontScale, MAX_GRID_FONT_SCALE);
  return Math.round(convertPixelsToMs(lineHeight, pixelsPerHour));
}
