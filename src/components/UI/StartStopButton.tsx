import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Icon } from './Icon';
import { Touchable } from './Touchable';

interface StartStopButtonProps {
  label: string;
  isRunning: boolean;
  onPress: () => void;
}

/** The timer control of a row or card. */
export function StartStopButton({ label, isRunning, onPress }: StartStopButtonProps) {
  const styles = useStyles();
  return (
    <Touchable
      aria-label={label}
      onPress={() => onPress()}
      style={[styles.button, isRunning && styles.running]}
    >
      <Icon name={isRunning ? 'stop' : 'play'} size={18} color={isRunning ? 'onPrimary' : 'text'} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADII.pill,
    backgroundColor: palette.surfaceMuted,
  },
  running: { backgroundColor: palette.primary },
}));
