import { useTranslation } from 'react-i18next';

import { AccountSection } from '../../components/Account/AccountSection';
import { DataSection } from '../../components/Csv/DataSection';
import { PlanSection } from '../../components/Plan/PlanSection';
import { MoneySection } from '../../components/Project/MoneySection';
import { ConnectionsSection } from '../../components/Settings/ConnectionsSection';
import { PreferencesSection } from '../../components/Settings/PreferencesSection';
import { SyncSection } from '../../components/Sync/SyncSection';
import { WorkspaceSection } from '../../components/Team/WorkspaceSection';
import { ScreenLayout } from '../../components/UI/ScreenLayout';
import { ScrollBody } from '../../components/UI/ScrollBody';
import { TitleBar } from '../../components/UI/TitleBar';

export function SettingsScreen() {
  const { t } = useTranslation();
  return (
    <ScreenLayout>
      <TitleBar title={t('tabs.Settings')} />
      <ScrollBody>
        <PlanSection />
        <WorkspaceSection />
        <PreferencesSection />
        <MoneySection />
        <ConnectionsSection />
        <SyncSection />
        <DataSection />
        <AccountSection />
      </ScrollBody>
    </ScreenLayout>
  );
}
