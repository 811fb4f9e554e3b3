import { useSyncExternalStore } from 'react';

import { ToastHost, type ToastBackdrop } from '../components/App/ToastHost';
import { navigationRef, subscribeToRoutes } from './navigationRef';

function getBackdrop(): ToastBackdrop {
  if (!navigationRef.isReady() || navigationRef.getCurrentRoute()?.name === 'Timeline')
    return 'timeline';
  if (navigationRef.getRootState()?.index === 0) return 'tab';
  return 'presentation' in (navigationRef.getCurrentOptions() ?? {}) ? 'sheet' : 'screen';
}

/** Positions the toasts for the current route. */
export function RouteToasts() {
  return <ToastHost backdrop={useSyncExternalStore(subscribeToRoutes, getBackdrop)} />;
}
