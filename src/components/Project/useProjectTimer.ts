import type { Project } from '../../domain/documents/project';
import type { Todo } from '../../domain/documents/todo';
import { getProjectAssignmentFields } from '../../domain/entries/entryFields';
import { useAppStore } from '../../hooks/useAppStore';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useTimerActions } from '../../hooks/useTimerActions';
import { selectRunningEntry } from '../../store/selectors';

/** Returns whether the user's timer runs on `project` (and on `todo`), and starts or stops it. */
export function useProjectTimer(project: Project, todo?: Todo) {
  const { startTimer, stopTimer } = useTimerActions();
  const runTapAction = useDoubleTapGuard();
  const isRunning = useAppStore((state) => {
    const entry = selectRunningEntry(state);
    return entry?.project_id === project.id && (!todo || entry.task_id === todo.id);
  });

  function toggleTimer(): Promise<boolean> {
    if (isRunning) return stopTimer();
    return startTimer({
      ...getProjectAssignmentFields(project),
      ...(todo && { task_id: todo.id, description: todo.title }),
    });
  }

  return {
    isRunning,
    isAvailable: isRunning || project.status !== 'archived',
    toggleTimer: () => runTapAction(toggleTimer),
  };
}
