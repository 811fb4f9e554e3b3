import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectIsAdmin } from '../../store/selectors';
import { AiConsentRow } from '../Rewrite/AiConsentRow';
import { ListRow } from '../UI/ListRow';
import { SectionHeading } from '../UI/SectionHeading';

/** The features through which data enters or leaves the workspace. */
export function ConnectionsSection() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isAdmin = useAppStore(selectIsAdmin);
  const connections = useAppStore((state) => state.tables.externalCalendars.list());
  const providerNames = connections.map(({ provider }) => t(`calendarProvider.${provider}`));
  return (
    <View>
      <SectionHeading title={t('settings.connections')} />
      <ListRow
        icon="calendar-outline"
        title={t('calendars.settingsRow')}
        subtitle={providerNames.join(', ') || t('calendars.settingsHint')}
        onPress={() => navigation.navigate('Calendars')}
      />
      {isAdmin && (
        <ListRow
          icon="link-outline"
          title={t('dashboards.title')}
          subtitle={t('dashboards.hint')}
          onPress={() => navigation.navigate('Dashboards')}
        />
      )}
      <AiConsentRow />
    </View>
  );
}
