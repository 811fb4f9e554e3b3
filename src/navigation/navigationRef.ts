import { createNavigationContainerRef } from '@react-navigation/native';

import type { RootRoutes } from '../types/routes';

export const navigationRef = createNavigationContainerRef<RootRoutes>();

// The `options` event comes before a newly opened route's options can be read; `state` comes after.
export function subscribeToRoutes(listener: () => void): () => void {
  return navigationRef.addListener('state', listener);
}
