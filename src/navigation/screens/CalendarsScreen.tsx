import { useTranslation } from 'react-i18next';

import { ProviderCard } from '../../components/Calendars/ProviderCard';
import { useCalendarConnectors } from '../../components/Calendars/useCalendarConnectors';
import { EmptyPlaceholder } from '../../components/UI/EmptyPlaceholder';
import { Notice } from '../../components/UI/Notice';
import { OfflineNotice } from '../../components/UI/OfflineNotice';
import { ScrollBody } from '../../components/UI/ScrollBody';
import { Typography } from '../../components/UI/Typography';
import { canSyncCalendars } from '../../domain/calendars/connections';
import { useAppStore } from '../../hooks/useAppStore';
import { useHasFeature, useRequireFeature } from '../../hooks/useFeature';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';

export function CalendarsScreen() {
  const { t } = useTranslation();
  const connectors = Object.values(useCalendarConnectors());
  const requireFeature = useRequireFeature();
  const hasKeychain = useServices().calendars.credentials !== null;
  const isOnline = useIsOnline();
  const isInPlan = useHasFeature('calendars');
  const isAllowed = useAppStore(canSyncCalendars);
  const hasConnection = useAppStore((state) => state.tables.externalCalendars.list().length > 0);
  const planAction = { label: t('calendars.seePlans'), onPress: () => requireFeature('calendars') };

  if (!isInPlan && !hasConnection) {
    return (
      <ScrollBody>
        <EmptyPlaceholder
          icon="calendar-outline"
          title={t('calendars.lockedTitle')}
          message={t('calendars.lockedMessage')}
          action={planAction}
        />
      </ScrollBody>
    );
  }

  return (
    <ScrollBody>
      <Typography color="textSecondary">{t('calendars.introduction')}</Typography>
      {!isAllowed && (
        <Notice
          tone="warning"
          message={t('calendars.paused')}
          action={isInPlan ? undefined : planAction}
        />
      )}
      {!isOnline && <OfflineNotice message={t('calendars.offline')} />}
      {!connectors.some(({ canConnect }) => canConnect) && (
        <Notice
          tone="info"
          message={t(hasKeychain ? 'calendars.notAvailable' : 'calendars.connectOnPhone')}
        />
      )}
      {connectors.map((connector) => (
        <ProviderCard
          key={connector.provider}
          connector={connector}
          canSync={isAllowed && isOnline}
          canDisconnect={isOnline}
        />
      ))}
    </ScrollBody>
  );
}
