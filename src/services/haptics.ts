import { ImpactFeedbackStyle, impactAsync, selectionAsync } from 'expo-haptics';

export function playDragStartHaptic(): void {
  void impactAsync(ImpactFeedbackStyle.Medium);
}

export function playSnapHaptic(): void {
  void selectionAsync();
}
