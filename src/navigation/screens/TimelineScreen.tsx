import { useTranslation } from 'react-i18next';

import { ScreenLayout } from '../../components/UI/ScreenLayout';
import { TitleBar } from '../../components/UI/TitleBar';

export function TimelineScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <TitleBar title={t('tabs.Timeline')} />
    </ScreenLayout>
  );
}
