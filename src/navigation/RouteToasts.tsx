import { useSyncExternalStore } from 'react';

import { ToastHost, type ToastBackdrop } from '../components/App/ToastHost';
import { navigationRef } from './navigationRef';

// The `options` event comes before a newly opened route's options can be read; `state` comes after.
function subscribeToRoutes(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}

function getBackdrop(): ToastBackdrop {
  if (!navigationRef.isReady() || navigationRef.getRootState()?.index === 0) return 'tabs';
  return 'presentation' in (navigationRef.getCurrentOptions() ?? {}) ? 'sheet' : 'screen';
}

/** Positions the toasts for the current route. */
export function RouteToasts() {
  return <ToastHost backdrop={useSyncExternalStore(subscribeToRoutes, getBackdrop)} />;
}
