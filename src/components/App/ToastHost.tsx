import { useEffect } from 'react';
import { AccessibilityInfo, Platform, StyleSheet, View } from 'react-native';
import { useKeyboardState } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { FullWindowOverlay } from 'react-native-screens';
import { useStore } from 'zustand';

import { useToastStore } from '../../hooks/useToast';
import type { VisibleToast } from '../../store/createToastStore';
import {
  MAIN_ACTION_SIZE,
  MAX_SHEET_WIDTH,
  MIN_TOUCH_SIZE,
  SIDEBAR_WIDTH,
  SPACING,
  TAB_BAR_HEIGHT,
} from '../../theme/tokens';
import { useIsWideLayout } from '../../theme/useIsWideLayout';
import { Toast } from '../UI/Toast';

const TOAST_DURATION_MS = 7000;

/** The kind of route under the toasts. */
export type ToastBackdrop = 'timeline' | 'tab' | 'screen' | 'sheet';

interface ToastHostProps {
  backdrop: ToastBackdrop;
}

export function ToastHost({ backdrop }: ToastHostProps) {
  const { toasts, dismissToast } = useStore(useToastStore());
  const { top, bottom } = useSafeAreaInsets();
  const isWide = useIsWideLayout();
  const keyboardHeight = useKeyboardState((state) => (state.isVisible ? state.height : 0));
  if (toasts.length === 0) return null;

  const left = (isWide ? SIDEBAR_WIDTH : 0) + SPACING.lg;
  const tabBarHeight = isWide ? 0 : TAB_BAR_HEIGHT;
  const tabBottom = Math.max(bottom + tabBarHeight, keyboardHeight) + SPACING.xl;
  // Clear of the keyboard, of the timeline's floating buttons, and of the pinned actions of a sheet.
  const position = {
    timeline: { left, bottom: tabBottom, right: MAIN_ACTION_SIZE + SPACING.xxxl },
    tab: { left, bottom: tabBottom },
    screen: { left, bottom: Math.max(bottom, keyboardHeight) + SPACING.xl },
    sheet: { top: top + SPACING.sm },
  }[backdrop];

  const region = (
    <View testID="toasts" style={[styles.region, position]}>
      <View style={[styles.column, backdrop === 'sheet' && styles.sheetColumn]}>
        {toasts.map((toast) => (
          <TimedToast key={toast.id} toast={toast} onDismiss={dismissToast} />
        ))}
      </View>
    </View>
  );
  if (Platform.OS !== 'ios') return region;
  // iOS presents modal routes above the root view, where they would cover a toast.
  return (
    <FullWindowOverlay unstable_accessibilityContainerViewIsModal={false}>
      {region}
    </FullWindowOverlay>
  );
}

interface TimedToastProps {
  toast: VisibleToast;
  onDismiss: (id: number) => void;
}

function TimedToast({ toast: { id, message, isWarning, action }, onDismiss }: TimedToastProps) {
  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(message);
    const timer = setTimeout(() => onDismiss(id), TOAST_DURATION_MS);
    return () => clearTimeout(timer);
  }, [id, message, onDismiss]);

  function handleAction() {
    onDismiss(id);
    action?.onPress();
  }

  return (
    <Toast
      message={message}
      isWarning={isWarning}
      actionLabel={action?.label}
      onAction={handleAction}
    />
  );
}

const styles = StyleSheet.create({
  region: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    alignItems: 'center',
    pointerEvents: 'box-none',
  },
  column: { width: '100%', maxWidth: MAX_SHEET_WIDTH, gap: SPACING.sm, pointerEvents: 'box-none' },
  // Undo would otherwise cover the Close button of a tall sheet.
  sheetColumn: { paddingRight: MIN_TOUCH_SIZE },
});
