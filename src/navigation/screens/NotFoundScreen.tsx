import { useTranslation } from 'react-i18next';

import { EmptyPlaceholder } from '../../components/UI/EmptyPlaceholder';
import type { RootScreenProps } from '../../types/routes';

export function NotFoundScreen({ navigation }: RootScreenProps<'NotFound'>) {
  const { t } = useTranslation();
  return (
    <EmptyPlaceholder
      icon="compass-outline"
      title={t('notFound.heading')}
      message={t('notFound.message')}
      action={{
        label: t('notFound.openTimeline'),
        onPress: () => navigation.popTo('Main', { screen: 'Timeline' }),
      }}
    />
  );
}
