import { useState } from 'react';

import { useReentryGuard } from './useReentryGuard';

/** Runs one action at a time and ignores others meanwhile. `activeKey` names the running one. */
export function useExclusiveAction<Key extends string>() {
  const [activeKey, setActiveKey] = useState<Key | null>(null);
  const runUnlessPending = useReentryGuard();

  async function runAction(key: Key, action: () => Promise<unknown>): Promise<void> {
    await runUnlessPending(() => {
      setActiveKey(key);
      return action().finally(() => setActiveKey(null));
    });
  }

  return { activeKey, runAction };
}
