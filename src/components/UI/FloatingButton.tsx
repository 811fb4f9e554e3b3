import { MAIN_ACTION_SIZE, RADII, SHADOWS } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface FloatingButtonProps {
  icon: IconName;
  label: string;
  onPress: () => void;
  variant?: 'primary' | 'secondary';
}

/** A round action button; its parent positions it. */
export function FloatingButton({ icon, label, onPress, variant = 'primary' }: FloatingButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, styles[variant]]}
    >
      <Icon name={icon} size={24} color={variant === 'primary' ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    width: MAIN_ACTION_SIZE,
    height: MAIN_ACTION_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    boxShadow: SHADOWS.lg,
  },
  primary: { backgroundColor: palette.primary },
  secondary: { backgroundColor: palette.surface, borderWidth: 1, borderColor: palette.border },
}));
