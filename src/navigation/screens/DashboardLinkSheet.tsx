import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { UnavailableSheet } from '../../components/App/UnavailableSheet';
import { DashboardRow } from '../../components/Dashboard/DashboardRow';
import { RevokeRow } from '../../components/Dashboard/RevokeRow';
import { useDashboards } from '../../components/Dashboard/useDashboards';
import { useLinkActions } from '../../components/Dashboard/useLinkActions';
import { Button } from '../../components/UI/Button';
import { Card } from '../../components/UI/Card';
import { ListRow } from '../../components/UI/ListRow';
import { OfflineNotice } from '../../components/UI/OfflineNotice';
import { Sheet } from '../../components/UI/Sheet';
import { Typography } from '../../components/UI/Typography';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useRequireFeature } from '../../hooks/useFeature';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useServices } from '../../hooks/useServices';
import type { RootScreenProps } from '../../types/routes';

export function DashboardLinkSheet({ route, navigation }: RootScreenProps<'DashboardLink'>) {
  const { t } = useTranslation();
  const { token } = route.params;
  const closeRoute = useCloseRoute();
  const isOnline = useIsOnline();
  const requireFeature = useRequireFeature();
  const dashboard = useDashboards().find(({ id }) => id === token);
  const link = `${useServices().dashboardUrl}?token=${token}`;
  const { shareLink, copyLink, openLink } = useLinkActions(link);
  if (!dashboard) return <UnavailableSheet message={t('dashboards.unavailable')} />;

  async function handleEdit() {
    if (await requireFeature('dashboards')) navigation.navigate('DashboardEditor', { token });
  }

  return (
    <Sheet
      title={t('dashboardLink.title')}
      onClose={closeRoute}
      footer={<Button icon="share-outline" label={t('dashboardLink.share')} onPress={shareLink} />}
    >
      <DashboardRow dashboard={dashboard} />
      <Card>
        <Typography selectable variant="caption" weight="medium">
          {link}
        </Typography>
        <Typography variant="caption" color="textSecondary">
          {t('dashboardLink.hint')}
        </Typography>
      </Card>
      {!isOnline && <OfflineNotice message={t('dashboards.offline')} />}
      <View>
        <ListRow
          icon="copy-outline"
          title={t('dashboardLink.copy')}
          trailing={null}
          onPress={copyLink}
        />
        <ListRow
          icon="open-outline"
          title={t('dashboardLink.open')}
          trailing={null}
          onPress={openLink}
        />
        <ListRow icon="options-outline" title={t('dashboardLink.edit')} onPress={handleEdit} />
        <RevokeRow token={token} onRevoked={closeRoute} />
      </View>
    </Sheet>
  );
}
