import { useTranslation } from 'react-i18next';

import { useAppStore } from '../../hooks/useAppStore';
import { useTimerActions } from '../../hooks/useTimerActions';
import { selectRunningEntry } from '../../store/selectors';
import { FloatingButton } from '../UI/FloatingButton';

export function TimerButton() {
  const { t } = useTranslation();
  const { startTimer, stopTimer } = useTimerActions();
  const isRunning = useAppStore((state) => selectRunningEntry(state) !== undefined);
  return isRunning ? (
    <FloatingButton icon="stop" label={t('timer.stop')} onPress={stopTimer} />
  ) : (
    <FloatingButton icon="play" label={t('timer.start')} onPress={startTimer} />
  );
}
