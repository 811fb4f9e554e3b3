import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { Linking, Platform } from 'react-native';

import { useConfirm } from '../../hooks/useChoice';
import { useOnForeground } from '../../hooks/useOnForeground';
import { usePreference } from '../../hooks/usePreference';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import type { Preference } from '../../store/preferences';

/** Null until the user has answered the offer of reminders. */
export const REMINDERS_PREFERENCE: Preference<boolean | null> = {
  key: 'timerReminders',
  defaultValue: null,
};

export function useReminderSetting() {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const askConfirmation = useConfirm();
  const showToast = useToast();
  const [setting, setSetting] = usePreference(REMINDERS_PREFERENCE);
  const [hasPermission, setHasPermission] = useState(true);

  const refreshPermission = useCallback(() => {
    void notifications.hasPermission().then(setHasPermission);
  }, [notifications]);
  useEffect(() => refreshPermission(), [refreshPermission]);
  useOnForeground(refreshPermission);

  /** Explains the reminders first, because the system shows its own prompt only once. */
  async function enableReminders() {
    const isAccepted = await askConfirmation({
      title: t('timerReminders.explanationTitle'),
      message: t('timerReminders.explanation'),
      confirmLabel: t('timerReminders.allow'),
      cancelLabel: t('timerReminders.decline'),
    });
    const isGranted = isAccepted && (await notifications.requestPermission());
    setSetting(isGranted);
    refreshPermission();
    if (isAccepted && !isGranted) {
      const action = {
        label: t('timerReminders.openSettings'),
        onPress: () => Linking.openSettings(),
      };
      showToast({
        message: t('timerReminders.denied'),
        isWarning: true,
        action: Platform.OS === 'web' ? undefined : action,
      });
    }
  }

  return {
    isAnswered: setting !== null,
    isEnabled: setting === true && hasPermission,
    enableReminders,
    disableReminders: () => setSetting(false),
  };
}
