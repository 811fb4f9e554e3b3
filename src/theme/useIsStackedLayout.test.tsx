import { renderHook } from '@testing-library/react-native';
import { Dimensions } from 'react-native';

import { useIsStackedLayout } from './useIsStackedLayout';

test.each([
  [320, 1, false],
  [430, 1.3, false],
  [320, 1.3, true],
  [430, 2, true],
])('useIsStackedLayout at width %d and font scale %d returns %s', (width, fontScale, expected) => {
  Dimensions.set({ window: { width, height: 844, scale: 3, fontScale } });

  expect(renderHook(useIsStackedLayout).result.current).toBe(expected);
});
