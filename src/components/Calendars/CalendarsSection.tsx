import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { ListRow } from '../UI/ListRow';
import { SectionHeading } from '../UI/SectionHeading';

export function CalendarsSection() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const connections = useAppStore((state) => state.tables.externalCalendars.list());
  const providerNames = connections.map(({ provider }) => t(`calendarProvider.${provider}`));
  return (
    <View>
      <SectionHeading title={t('calendars.title')} />
      <ListRow
        icon="calendar-outline"
        title={t('calendars.settingsRow')}
        subtitle={providerNames.join(', ') || t('calendars.settingsHint')}
        onPress={() => navigation.navigate('Calendars')}
      />
    </View>
  );
}
