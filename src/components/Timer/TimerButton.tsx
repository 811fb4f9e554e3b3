import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useDoubleTapGuard } from '../../hooks/useDoubleTapGuard';
import { useTimerActions } from '../../hooks/useTimerActions';
import { selectRunningEntry } from '../../store/selectors';
import { FloatingButton } from '../UI/FloatingButton';

export function TimerButton() {
  const { t } = useTranslation();
  const { startTimer, stopTimer } = useTimerActions();
  const isRunning = useAppStore((state) => selectRunningEntry(state) !== undefined);
  const runTapAction = useDoubleTapGuard();
  return (
    <FloatingButton
      icon={isRunning ? 'stop' : 'play'}
      label={t(isRunning ? 'timer.stop' : 'timer.start')}
      onPress={() => runTapAction(isRunning ? stopTimer : startTimer)}
    />
  );
}
