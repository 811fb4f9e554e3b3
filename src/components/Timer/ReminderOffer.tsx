import { useTranslation } from 'react-i18next';

import { Notice } from '../UI/Notice';
import { useReminderSetting } from './useReminderSetting';

/** Offers timer reminders until the user has accepted or declined them. */
export function ReminderOffer() {
  const { t } = useTranslation();
  const { isAnswered, enableReminders } = useReminderSetting();
  if (isAnswered) return null;
  return (
    <Notice
      icon="notifications-outline"
      message={t('timerReminders.offer')}
      action={{ label: t('timerReminders.offerAction'), onPress: enableReminders }}
    />
  );
}
