import { useTranslation } from 'react-i18next';

import type { Project } from '../../domain/documents/project';
import type { Todo } from '../../domain/documents/todo';
import { MIN_TOUCH_SIZE, RADII } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Icon } from '../UI/Icon';
import { Touchable } from '../UI/Touchable';
import { useProjectTimer } from './useProjectTimer';

interface TimerToggleProps {
  project: Project;
  todo?: Todo;
}

/** Starts a timer on a project or todo in one tap, and stops it while it runs. */
export function TimerToggle({ project, todo }: TimerToggleProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  const { isRunning, isAvailable, toggleTimer } = useProjectTimer(project, todo);
  if (!isAvailable) return null;

  const name = todo?.title ?? project.name;
  return (
    <Touchable
      aria-label={t(isRunning ? 'project.stopTimerFor' : 'project.startTimerFor', { name })}
      onPress={toggleTimer}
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
