import { useRef } from 'react';

/**
 * Returns a function that runs `saveChanges` and resolves to whether it succeeded. While an earlier
 * save is pending, or after one has succeeded, it skips `saveChanges` and resolves to false.
 */
export function useSaveOnce(): (saveChanges: () => Promise<boolean>) => Promise<boolean> {
  const isLockedRef = useRef(false);
  return async (saveChanges) => {
    if (isLockedRef.current) return false;
    isLockedRef.current = true;
    const isSaved = await saveChanges();
    isLockedRef.current = isSaved;
    return isSaved;
  };
}
