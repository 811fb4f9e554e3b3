import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { DateAndTimeFields } from '../../components/Timer/DateAndTimeFields';
import { Button } from '../../components/UI/Button';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import { findRangeError } from '../../domain/entries/findRangeError';
import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { LONG_TIMER_MS } from '../../domain/timer/reminders';
import { usePromptReply } from '../../hooks/usePrompt';
import { formatClockTime, formatDate } from '../../locales/dateFormats';
import { getValidationMessage } from '../../locales/validationMessages';
import type { RootScreenProps } from '../../types/routes';

export function TimerEndSheet({ route }: RootScreenProps<'TimerEnd'>) {
  const { t } = useTranslation();
  const { start } = route.params;
  const sendReply = usePromptReply(route);
  const [end, setEnd] = useState(start + LONG_TIMER_MS);
  const rangeError = findRangeError({ start, end });
  return (
    <Sheet
      title={t('timerEnd.title')}
      onClose={() => sendReply()}
      footer={
        <Button
          label={
            rangeError
              ? t('timer.stopAndSave')
              : t('timerEnd.confirm', { duration: formatHoursMinutes(end - start) })
          }
          isDisabled={rangeError !== null}
          onPress={() => sendReply({ end })}
        />
      }
    >
      <Typography color="textSecondary">
        {t('timerEnd.message', {
          start: `${formatDate(start, 'weekdayDayMonth')}, ${formatClockTime(start)}`,
        })}
      </Typography>
      <DateAndTimeFields
        timeLabel={t('entry.end')}
        value={end}
        error={rangeError ? getValidationMessage(rangeError) : undefined}
        onChange={setEnd}
      />
    </Sheet>
  );
}
