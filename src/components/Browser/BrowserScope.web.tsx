import { useEffect } from 'react';

import { PALETTES } from '../../theme/palettes';
import { ThemeScope } from '../App/ThemeScope';
import type { BrowserScopeProps } from './BrowserScope';
import { InactiveTabNotice } from './InactiveTabNotice';
import { useActiveTab } from './useActiveTab.web';

// Drawn inside the control, where no scrolling parent clips it. A field's box shows its own focus.
const FOCUS_RING_CSS = `:is(a, button, [tabindex="0"]):focus-visible {
  outline: 2px solid ${PALETTES.light.info};
  outline-offset: -2px;
}`;

/** react-native-web presses only buttons on Space. */
function pressControlOnSpace(event: KeyboardEvent): void {
  const { key, target } = event;
  if (key !== ' ' || !(target instanceof HTMLDivElement)) return;
  if (!target.matches('[role="checkbox"], [role="radio"], [role="tab"]')) return;
  event.preventDefault();
  if (!event.repeat) target.click();
}

/** Mounts `children` in the browser's one active tab, with keyboard support. */
export function BrowserScope({ children }: BrowserScopeProps) {
  const { status, requestActivation } = useActiveTab();

  useEffect(() => {
    document.addEventListener('keydown', pressControlOnSpace);
    return () => document.removeEventListener('keydown', pressControlOnSpace);
  }, []);

  return (
    <>
      <style>{FOCUS_RING_CSS}</style>
      {status === 'active' && children}
      {(status === 'inactive' || status === 'requesting') && (
        <ThemeScope setting="system">
          <InactiveTabNotice isRequesting={status === 'requesting'} onUseHere={requestActivation} />
        </ThemeScope>
      )}
    </>
  );
}
