import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { ExternalCalendar } from '../../domain/documents/externalCalendar';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ListRow } from '../UI/ListRow';

interface ConnectionRowsProps {
  connection: ExternalCalendar;
  /** Without access to the provider, this device can only disconnect. */
  hasAccess: boolean;
  canSync: boolean;
  canDisconnect: boolean;
  onSync: () => void;
  onDisconnect: () => void;
}

/** The actions at the bottom of a connected provider's card. */
export function ConnectionRows({
  connection,
  hasAccess,
  canSync,
  canDisconnect,
  onSync,
  onDisconnect,
}: ConnectionRowsProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const { provider } = connection;
  return (
    <View style={styles.rows}>
      {hasAccess && (
        <>
          <ListRow
            icon="list-outline"
            title={t('calendars.choose')}
            value={String(connection.calendar_ids.length)}
            isDisabled={!canSync}
            onPress={() => navigation.navigate('CalendarSelection', { provider })}
          />
          <ListRow
            icon="sync-outline"
            title={t('calendars.syncNow')}
            trailing={null}
            isDisabled={!canSync}
            onPress={onSync}
          />
        </>
      )}
      <ListRow
        icon="unlink-outline"
        title={t('calendars.disconnect')}
        trailing={null}
        isDestructive
        isDisabled={!canDisconnect}
        onPress={onDisconnect}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  // The card clips the last row's divider.
  rows: { marginBottom: -1 },
});
