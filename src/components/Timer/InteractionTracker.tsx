import type { ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStoreApi } from '../../hooks/useAppStore';
import { recordInteraction } from '../../store/timerActivity';

interface InteractionTrackerProps {
  children: ReactNode;
}

/** Observes every touch inside `children` for inactivity detection, and handles none of them. */
export function InteractionTracker({ children }: InteractionTrackerProps) {
  const store = useAppStoreApi();

  function handleTouchCapture() {
    recordInteraction(store);
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={handleTouchCapture} style={styles.container}>
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
