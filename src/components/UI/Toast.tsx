import { View } from 'react-native';

import { MIN_TOUCH_SIZE, RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface ToastProps {
  message: string;
  isWarning?: boolean;
  actionLabel?: string;
  onAction: () => void;
}

export function Toast({ message, isWarning, actionLabel, onAction }: ToastProps) {
  const styles = useStyles();
  return (
    <View style={styles.toast}>
      <View style={styles.content}>
        {isWarning && <Icon name="warning" size={18} color="warning" />}
        <Typography
          role="status"
          variant="caption"
          weight="medium"
          color="onInverseSurface"
          style={styles.message}
        >
          {message}
        </Typography>
      </View>
      {actionLabel ? (
        <Touchable aria-label={actionLabel} onPress={onAction} style={styles.action}>
          <Typography weight="semibold" color="onInverseSurface">
            {actionLabel}
          </Typography>
        </Touchable>
      ) : null}
    </View>
  );
}

// Only the action takes touches, so that a toast never blocks what lies under it.
const useStyles = defineStyles((palette) => ({
  toast: {
    flexDirection: 'row',
    alignItems: 'center',
    borderRadius: RADII.sm,
    backgroundColor: palette.inverseSurface,
    boxShadow: SHADOWS.lg,
    pointerEvents: 'box-none',
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    padding: SPACING.lg,
    pointerEvents: 'none',
  },
  message: { flex: 1 },
  action: { minHeight: MIN_TOUCH_SIZE, justifyContent: 'center', paddingHorizontal: SPACING.lg },
}));
