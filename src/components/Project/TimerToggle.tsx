import { useTranslation } from 'react-i18next';

import type { Project } from '../../domain/documents/project';
import type { Todo } from '../../domain/documents/todo';
import { StartStopButton } from '../UI/StartStopButton';
import { useProjectTimer } from './useProjectTimer';

interface TimerToggleProps {
  project: Project;
  todo?: Todo;
}

/** Starts a timer on a project or todo in one tap, and stops it while it runs. */
export function TimerToggle({ project, todo }: TimerToggleProps) {
  const { t } = useTranslation();
  const { isRunning, isAvailable, toggleTimer } = useProjectTimer(project, todo);
  if (!isAvailable) return null;

  const name = todo?.title ?? project.name;
  return (
    <StartStopButton
      label={t(isRunning ? 'project.stopTimerFor' : 'project.startTimerFor', { name })}
      isRunning={isRunning}
      onPress={toggleTimer}
    />
  );
}
