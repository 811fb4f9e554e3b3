import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectIsAdmin } from '../../store/selectors';
import { ListRow } from '../UI/ListRow';
import { SectionHeading } from '../UI/SectionHeading';

export function DashboardsSection() {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isAdmin = useAppStore(selectIsAdmin);
  if (!isAdmin) return null;

  return (
    <View>
      <SectionHeading title={t('dashboards.section')} />
      <ListRow
        icon="link-outline"
        title={t('dashboards.title')}
        subtitle={t('dashboards.hint')}
        onPress={() => navigation.navigate('Dashboards')}
      />
    </View>
  );
}
