import { useTranslation } from 'react-i18next';

import { AccountSection } from '../../components/Account/AccountSection';
import { CalendarsSection } from '../../components/Calendars/CalendarsSection';
import { DataSection } from '../../components/Csv/DataSection';
import { DashboardsSection } from '../../components/Dashboard/DashboardsSection';
import { PlanSection } from '../../components/Plan/PlanSection';
import { MoneySection } from '../../components/Project/MoneySection';
import { BreakRuleSection } from '../../components/Report/BreakRuleSection';
import { AiConsentSection } from '../../components/Rewrite/AiConsentSection';
import { SyncSection } from '../../components/Sync/SyncSection';
import { WorkspaceSection } from '../../components/Team/WorkspaceSection';
import { TrackingSection } from '../../components/Timer/TrackingSection';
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
        <TrackingSection />
        <MoneySection />
        <BreakRuleSection />
        <CalendarsSection />
        <DashboardsSection />
        <AiConsentSection />
        <SyncSection />
        <DataSection />
        <AccountSection />
      </ScrollBody>
    </ScreenLayout>
  );
}
