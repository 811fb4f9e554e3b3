import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { canSyncCalendars } from '../../domain/calendars/connections';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { SPACING } from '../../theme/tokens';
import { Notice } from '../UI/Notice';

/** Names a provider whose sign-in has expired, and opens the Calendars screen. */
export function ReauthBanner() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const canReconnect = useAppStore(canSyncCalendars);
  const provider = useAppStore(
    (state) =>
      state.tables.externalCalendars.list().find(({ status }) => status === 'reauth')?.provider,
  );
  if (!provider || !canReconnect) return null;

  return (
    <View style={styles.banner}>
      <Notice
        tone="warning"
        message={t('calendars.reauthBanner', { provider: t(`calendarProvider.${provider}`) })}
        action={{
          label: t('calendars.reconnect'),
          onPress: () => navigation.navigate('Calendars'),
        }}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  banner: { marginHorizontal: SPACING.lg, marginBottom: SPACING.sm },
});
