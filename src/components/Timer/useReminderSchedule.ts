import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { useShallow } from 'zustand/react/shallow';

import { listTimerReminders } from '../../domain/timer/reminders';
import { useAppStore } from '../../hooks/useAppStore';
import { usePreference } from '../../hooks/usePreference';
import { useServices } from '../../hooks/useServices';
import { useToast } from '../../hooks/useToast';
import { formatClockTime } from '../../locales/dateFormats';
import { selectRunningEntry } from '../../store/selectors';
import { selectIdleSchedule } from '../../store/timerActivity';
import { REMINDERS_PREFERENCE } from './useReminderSetting';

/** Keeps the device's scheduled notifications equal to the running timer's reminders. */
export function useReminderSchedule(): void {
  const { t } = useTranslation();
  const { notifications } = useServices();
  const showToast = useToast();
  const [isEnabled] = usePreference(REMINDERS_PREFERENCE);
  const start = useAppStore((state) => (isEnabled ? selectRunningEntry(state)?.start : undefined));
  const idleSchedule = useAppStore(
    useShallow((state) => (isEnabled ? selectIdleSchedule(state) : null)),
  );

  // No cleanup: Android unmounts the app when its activity ends, and the reminders must outlive that.
  useEffect(() => {
    const reminders =
      start === undefined ? [] : listTimerReminders(start, idleSchedule, Date.now());
    const requests = reminders.map(({ kind, since, dueAt }) => ({
      title: t(`timerReminders.${kind}.title`),
      body: t(`timerReminders.${kind}.body`, { time: formatClockTime(since) }),
      dueAt,
    }));
    notifications
      .replaceAll(requests)
      .catch(() => showToast({ message: t('timerReminders.failed'), isWarning: true }));
  }, [start, idleSchedule, notifications, showToast, t]);
}
