import { StackActions, useRoute } from '@react-navigation/native';
import { useCallback } from 'react';

import { useRootNavigation } from './useRootNavigation';

/** Returns a function that closes the current screen. Unlike `goBack`, a second call does nothing. */
export function useCloseRoute(): () => void {
  const navigation = useRootNavigation();
  const { key } = useRoute();
  return useCallback(() => {
    const state = navigation.getState();
    if (state.routes.some((route) => route.key === key)) {
      navigation.dispatch({ ...StackActions.pop(), source: key, target: state.key });
    }
  }, [navigation, key]);
}
