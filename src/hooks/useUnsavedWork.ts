import { useEffect } from 'react';

import { useUnloadWarning } from './useUnloadWarning';

let unsavedWorkCount = 0;

/** Whether unmounting the app would lose a form's input or interrupt an import. */
export function hasUnsavedWork(): boolean {
  return unsavedWorkCount > 0;
}

/** While `isUnsaved`, the browser asks before it unloads the page, and no other tab takes over. */
export function useUnsavedWork(isUnsaved: boolean): void {
  useUnloadWarning(isUnsaved);

  useEffect(() => {
    if (!isUnsaved) return;
    unsavedWorkCount += 1;
    return () => {
      unsavedWorkCount -= 1;
    };
  }, [isUnsaved]);
}
