import { View, type AccessibilityActionInfo, type ViewProps } from 'react-native';

import { ACTIVATE_ACTION } from './blockActions';

const DEFAULT_ACTIONS = [ACTIVATE_ACTION];

interface GridButtonProps extends Pick<ViewProps, 'style' | 'children'> {
  label: string;
  actions?: readonly AccessibilityActionInfo[];
  onAction: (actionName: string) => void;
}

/** A button for screen readers only. Touches go to the grid's gestures, which hit-test for it. */
export function GridButton({
  label,
  actions = DEFAULT_ACTIONS,
  onAction,
  style,
  children,
}: GridButtonProps) {
  return (
    <View
      accessible
      role="button"
      aria-label={label}
      accessibilityActions={actions}
      onAccessibilityAction={(event) => onAction(event.nativeEvent.actionName)}
      onAccessibilityTap={() => onAction(ACTIVATE_ACTION.name)}
      style={style}
    >
      {children}
    </View>
  );
}
