import {
  AndroidHaptics,
  ImpactFeedbackStyle,
  impactAsync,
  performAndroidHapticsAsync,
  selectionAsync,
} from 'expo-haptics';
import { Platform } from 'react-native';

// On Android, `impactAsync` and `selectionAsync` run the vibrator for about 50 ms, which merges
// consecutive snaps into one vibration. The two constants below exist on every API level.

export function playDragStartHaptic(): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Long_Press);
  else void impactAsync(ImpactFeedbackStyle.Medium);
}

export function playSnapHaptic(): void {
  if (Platform.OS === 'android') void performAndroidHapticsAsync(AndroidHaptics.Clock_Tick);
  else void selectionAsync();
}
