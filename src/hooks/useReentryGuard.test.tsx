import { renderHook } from '@testing-library/react-native';

import { useReentryGuard } from './useReentryGuard';

test('useReentryGuard skips an action while another is pending', async () => {
  const runUnlessPending = renderHook(useReentryGuard).result.current;
  void runUnlessPending(() => new Promise(() => {}));

  await expect(runUnlessPending(async () => 'second')).resolves.toBeUndefined();
});

test('useReentryGuard runs an action after another has rejected', async () => {
  const runUnlessPending = renderHook(useReentryGuard).result.current;
  await runUnlessPending(() => Promise.reject(new Error('Simulated failure'))).catch(() => {});

  await expect(runUnlessPending(async () => 'second')).resolves.toBe('second');
});
