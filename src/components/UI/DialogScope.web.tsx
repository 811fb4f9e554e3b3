import { useEffect, useRef, useState, type CSSProperties } from 'react';

import { handleDialogKey } from './dialogKeys.web';
import type { DialogScopeProps } from './DialogScope';

/** A sheet that a later screen covers is still mounted, but has no boxes. */
function findTopScope(): Element | undefined {
  return [...document.querySelectorAll('[data-dialog-scope]')].findLast(
    (scope) => scope.getClientRects().length > 0,
  );
}

/** Covers the window, and gives the focus and the keyboard to `children` while they are the top sheet. */
export function DialogScope({ onClose, children }: DialogScopeProps) {
  const scopeRef = useRef<HTMLDivElement>(null);
  // Read while rendering, before a field with `autoFocus` takes the focus.
  const [opener] = useState(() => document.activeElement);

  useEffect(() => {
    const scope = scopeRef.current;
    if (!scope?.contains(document.activeElement)) scope?.focus();
    return () => {
      // A sheet that replaces this one may already have the focus.
      if (document.activeElement === document.body && opener instanceof HTMLElement)
        opener.focus({ preventScroll: true });
    };
  }, [opener]);

  useEffect(() => {
    function handleKeyDown(event: KeyboardEvent) {
      const scope = scopeRef.current;
      if (scope && scope === findTopScope()) handleDialogKey(event, scope, onClose);
    }
    // Captured, because react-native-web stops key events at a text field.
    document.addEventListener('keydown', handleKeyDown, { capture: true });
    return () => document.removeEventListener('keydown', handleKeyDown, { capture: true });
  }, [onClose]);

  return (
    <div ref={scopeRef} data-dialog-scope tabIndex={-1} style={scopeStyle}>
      {children}
    </div>
  );
}

const scopeStyle: CSSProperties = {
  position: 'fixed',
  inset: 0,
  display: 'flex',
  flexDirection: 'column',
  outline: 'none',
};
