import { useRef, useState } from 'react';

/** Runs one action at a time and ignores others meanwhile. `activeKey` names the running one. */
export function useExclusiveAction<Key extends string>() {
  const [activeKey, setActiveKey] = useState<Key | null>(null);
  const isRunningRef = useRef(false);

  async function runAction(key: Key, action: () => Promise<unknown>): Promise<void> {
    if (isRunningRef.current) return;
    isRunningRef.current = true;
    setActiveKey(key);
    await action().finally(() => {
      isRunningRef.current = false;
      setActiveKey(null);
    });
  }

  return { activeKey, runAction };
}
