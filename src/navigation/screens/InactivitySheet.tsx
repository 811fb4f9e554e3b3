import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { IdleSummary } from '../../components/Timer/IdleSummary';
import { Button } from '../../components/UI/Button';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import { useAppStore } from '../../hooks/useAppStore';
import { usePromptReply } from '../../hooks/usePrompt';
import { selectRunningEntry } from '../../store/selectors';
import { selectIdleSchedule } from '../../store/timerActivity';
import type { RootScreenProps } from '../../types/routes';

const ANSWERS = ['keep', 'discard', 'discardAndContinue'] as const;

export function InactivitySheet({ route }: RootScreenProps<'Inactivity'>) {
  const { t } = useTranslation();
  const sendReply = usePromptReply(route);
  const entry = useAppStore(selectRunningEntry);
  const idleStart = useAppStore((state) => selectIdleSchedule(state)?.idleStart);
  const isCurrent = entry?.id === route.params.entryId && idleStart !== undefined;

  // Another device can stop the timer while the prompt is open.
  useEffect(() => {
    if (!isCurrent) sendReply();
  }, [isCurrent, sendReply]);

  if (!isCurrent) return null;
  return (
    <Sheet
      title={t('inactivity.title')}
      onClose={() => sendReply()}
      footer={ANSWERS.map((answer) => (
        <Button
          key={answer}
          label={t(`inactivity.${answer}`)}
          variant={answer === 'keep' ? 'primary' : 'secondary'}
          onPress={() => sendReply(answer)}
        />
      ))}
    >
      <Typography color="textSecondary">{t('inactivity.message')}</Typography>
      <IdleSummary entry={entry} idleStart={idleStart} />
    </Sheet>
  );
}
