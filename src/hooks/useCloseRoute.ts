import { useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRootNavigation } from './useRootNavigation';

/**
 * Returns a function that closes the current screen. Unlike `goBack`, a second call does nothing.
 * A covered screen closes once it is on top again, because iOS cannot dismiss a modal from under
 * another one.
 */
export function useCloseRoute(): () => void {
  const navigation = useRootNavigation();
  const { key } = useRoute();
  return useCallback(
    function closeRoute() {
      const routeKeys = navigation.getState().routes.map((route) => route.key);
      if (routeKeys.at(-1) === key) {
        navigation.pop();
      } else if (routeKeys.includes(key)) {
        const unsubscribe = navigation.addListener('focus', () => {
          unsubscribe();
          closeRoute();
        });
      }
    },
    [navigation, key],
  );
}
