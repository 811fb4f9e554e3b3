const CONTROL_SELECTOR = ':is(a[href], button, input, select, textarea, [tabindex]):not(:disabled)';

function listTabStops(scope: HTMLElement): HTMLElement[] {
  return [...scope.querySelectorAll<HTMLElement>(`[role="dialog"] ${CONTROL_SELECTOR}`)].filter(
    (control) => control.tabIndex >= 0 && control.getClientRects().length > 0,
  );
}

/** Moves the focus to the other end of `scope` when Tab would take it outside. */
function wrapFocus(event: KeyboardEvent, scope: HTMLElement): void {
  const tabStops = listTabStops(scope);
  if (event.shiftKey) tabStops.reverse();
  const { activeElement } = document;
  const isFocusInside = activeElement !== scope && scope.contains(activeElement);
  if (isFocusInside && activeElement !== tabStops.at(-1)) return;
  event.preventDefault();
  tabStops[0]?.focus();
}

function isSubmitKey({ key, target, ctrlKey, metaKey }: KeyboardEvent): boolean {
  if (key !== 'Enter') return false;
  if (target instanceof HTMLTextAreaElement) return ctrlKey || metaKey;
  return target instanceof HTMLInputElement && !['next', 'search'].includes(target.enterKeyHint);
}

/** Presses the last primary button, as an HTML form does. A disabled one ignores the press. */
function submitForm(event: KeyboardEvent, scope: HTMLElement): void {
  const button = [...scope.querySelectorAll<HTMLElement>('[data-variant="primary"]')].at(-1);
  if (!button) return;
  // The field's own `onSubmitEditing` would submit a second time.
  event.stopPropagation();
  event.preventDefault();
  button.click();
}

/** Handles Tab, Escape and Enter for the sheet inside `scope`. */
export function handleDialogKey(
  event: KeyboardEvent,
  scope: HTMLElement,
  onClose: () => void,
): void {
  if (event.key === 'Tab') return wrapFocus(event, scope);
  // An input method uses Enter and Escape to end a composition.
  if (event.isComposing || event.repeat) return;
  if (isSubmitKey(event)) return submitForm(event, scope);
  if (event.key !== 'Escape') return;
  // Closing makes the next sheet the top one, whose listener must not receive the same event.
  event.stopImmediatePropagation();
  onClose();
}
