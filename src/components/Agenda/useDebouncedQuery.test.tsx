import { act, renderHook } from '@testing-library/react-native';

import { useDebouncedQuery } from './useDebouncedQuery';

test('the render of a keystroke keeps the previous query', () => {
  const { result, rerender } = renderHook(useDebouncedQuery, { initialProps: 'de' });

  rerender('des');

  expect(result.current).toBe('de');
});

test('the last of several queued keystrokes becomes the query', () => {
  const { result, rerender } = renderHook(useDebouncedQuery, { initialProps: '' });
  rerender('d');
  rerender('de');

  act(() => jest.advanceTimersByTime(0));

  expect(result.current).toBe('de');
});
