import { useTranslation } from 'react-i18next';
import { Linking } from 'react-native';

import type { CalendarFailure } from '../../domain/calendars/calendarResult';
import { useServices } from '../../hooks/useServices';
import { Notice } from '../UI/Notice';

interface FailureNoticeProps {
  failure: CalendarFailure;
  onRetry?: () => void;
}

export function FailureNotice({ failure, onRetry }: FailureNoticeProps) {
  const { t } = useTranslation();
  const { phoneCalendars } = useServices().calendars;
  const action =
    failure === 'permissionDenied' && phoneCalendars
      ? { label: t('calendars.openSettings'), onPress: () => Linking.openSettings() }
      : onRetry && { label: t('common.tryAgain'), onPress: onRetry };
  return <Notice tone="danger" message={t(`calendarFailure.${failure}`)} action={action} />;
}
