import { useTranslation } from 'react-i18next';

import { TimerForm } from '../../components/Timer/TimerForm';
import { EmptyPlaceholder } from '../../components/UI/EmptyPlaceholder';
import { Sheet } from '../../components/UI/Sheet';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useTimerActions } from '../../hooks/useTimerActions';
import { selectRunningEntry } from '../../store/selectors';

export function TimerSheet() {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const { startTimer } = useTimerActions();
  const entry = useAppStore(selectRunningEntry);

  if (entry) return <TimerForm key={entry.id} entry={entry} />;
  return (
    <Sheet title={t('timer.title')} onClose={closeRoute}>
      <EmptyPlaceholder
        icon="timer-outline"
        title={t('timer.notRunning')}
        action={{ label: t('timer.start'), onPress: startTimer }}
      />
    </Sheet>
  );
}
