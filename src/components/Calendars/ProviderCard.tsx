import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';
import { useStore } from 'zustand';

import { findConnection, findConnectionFailure } from '../../domain/calendars/connections';
import { formatIsoDate } from '../../domain/time/days';
import { useAppStore } from '../../hooks/useAppStore';
import { useToday } from '../../hooks/useClock';
import { formatClockTime, formatDate } from '../../locales/dateFormats';
import { translator } from '../../locales/translator';
import type { CalendarConnector } from '../../services/calendars/CalendarConnector';
import { SPACING } from '../../theme/tokens';
import { Button } from '../UI/Button';
import { Card } from '../UI/Card';
import { Notice } from '../UI/Notice';
import { ConnectionRows } from './ConnectionRows';
import { FailureNotice } from './FailureNotice';
import { ProviderHeading } from './ProviderHeading';
import { useConnectionActions } from './useConnectionActions';

interface ProviderCardProps {
  connector: CalendarConnector;
  canSync: boolean;
  canDisconnect: boolean;
}

/** One provider's connection and actions. It is hidden when there is nothing to show or do. */
export function ProviderCard({ connector, canSync, canDisconnect }: ProviderCardProps) {
  const { t } = useTranslation();
  const today = useToday();
  const { provider, canConnect } = connector;
  const { hasCredential, isSyncing } = useStore(connector.stateStore);
  const connection = useAppStore((state) => findConnection(state, provider));
  const { pendingAction, actionFailure, ...actions } = useConnectionActions(connector);
  if (!connection && !canConnect) return null;

  const syncFailure = connection && findConnectionFailure(connection);
  const failure = actionFailure ?? syncFailure;
  const isAccessLost = syncFailure === 'unauthorized' || syncFailure === 'accessDenied';
  const isOnOtherDevice = connection && canConnect && hasCredential === false;
  const isIdle = pendingAction === null;

  function getStatusText(): string {
    if (!connection) return t('calendars.notConnected');
    return isSyncing ? t('calendars.syncing') : formatLastSync(connection.last_sync_at, today);
  }

  function findConnectLabel(): string | null {
    if (!connection) return t('calendars.connect');
    if (isAccessLost && canConnect) return t('calendars.reconnect');
    return isOnOtherDevice ? t('calendars.connectHere') : null;
  }
  const connectLabel = findConnectLabel();

  return (
    <View role="group" aria-label={t(`calendarProvider.${provider}`)}>
      <Card style={[styles.card, connection && styles.cardWithRows]}>
        <ProviderHeading provider={provider} statusText={getStatusText()} />
        {failure && <FailureNotice failure={failure} />}
        {isOnOtherDevice && !failure && <Notice message={t('calendars.otherDevice')} />}
        {connectLabel && (
          <Button
            isCompact
            variant={connection ? 'primary' : 'secondary'}
            label={connectLabel}
            isDisabled={!canSync || !isIdle}
            isLoading={pendingAction === 'connect'}
            onPress={actions.connectProvider}
          />
        )}
        {connection && (
          <ConnectionRows
            connection={connection}
            hasAccess={hasCredential === true && connection.status !== 'reauth'}
            canSync={canSync && isIdle && !isSyncing}
            canDisconnect={canDisconnect && isIdle}
            onSync={actions.syncProvider}
            onDisconnect={actions.disconnectProvider}
          />
        )}
      </Card>
    </View>
  );
}

function formatLastSync(timestamp: number | null, today: string): string {
  if (timestamp === null) return translator.t('calendars.neverSynced');
  const time = formatClockTime(timestamp);
  return formatIsoDate(timestamp) === today
    ? translator.t('calendars.syncedToday', { time })
    : translator.t('calendars.syncedOn', { date: formatDate(timestamp, 'dayMonth'), time });
}

const styles = StyleSheet.create({
  card: { gap: SPACING.md },
  cardWithRows: { paddingBottom: 0 },
});
