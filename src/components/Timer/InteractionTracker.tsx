import { useCallback, type ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { useAppStoreApi } from '../../hooks/useAppStore';
import { recordInteraction } from '../../store/timerActivity';
import { TypingListenerContext } from '../UI/useTextChangeHandler';

interface InteractionTrackerProps {
  children: ReactNode;
}

/** Observes touches and typing inside `children` for inactivity detection, and handles neither. */
export function InteractionTracker({ children }: InteractionTrackerProps) {
  const store = useAppStoreApi();
  const handleInteraction = useCallback(() => recordInteraction(store), [store]);

  function handleTouchCapture() {
    handleInteraction();
    return false;
  }

  return (
    <View onStartShouldSetResponderCapture={handleTouchCapture} style={styles.container}>
      <TypingListenerContext value={handleInteraction}>{children}</TypingListenerContext>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1 },
});
