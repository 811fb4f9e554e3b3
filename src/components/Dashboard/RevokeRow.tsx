import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { useConfirm } from '../../hooks/useChoice';
import { useIsOnline } from '../../hooks/useIsOnline';
import { useToast } from '../../hooks/useToast';
import { ListRow } from '../UI/ListRow';
import { useDashboardRequests } from './useDashboardRequests';

interface RevokeRowProps {
  token: string;
  onRevoked: () => void;
}

export function RevokeRow({ token, onRevoked }: RevokeRowProps) {
  const { t } = useTranslation();
  const confirm = useConfirm();
  const showToast = useToast();
  const isOnline = useIsOnline();
  const { revokeDashboard } = useDashboardRequests();
  const [isRevoking, setIsRevoking] = useState(false);

  async function handlePress() {
    const isConfirmed = await confirm({
      title: t('dashboardLink.revokeTitle'),
      message: t('dashboardLink.revokeMessage'),
      confirmLabel: t('dashboardLink.revokeConfirm'),
      isDestructive: true,
    });
    if (!isConfirmed) return;

    setIsRevoking(true);
    const result = await revokeDashboard(token);
    setIsRevoking(false);
    if (result.status === 'ok') {
      showToast({ message: t('dashboardLink.revoked') });
      onRevoked();
    } else {
      const reason = t(`callFailure.${result.reason}`);
      showToast({ message: t('dashboardLink.revokeFailed', { reason }), isWarning: true });
    }
  }

  return (
    <ListRow
      icon="close-circle-outline"
      title={t(isRevoking ? 'dashboardLink.revoking' : 'dashboardLink.revoke')}
      trailing={null}
      isDestructive
      isDisabled={isRevoking || !isOnline}
      onPress={handlePress}
    />
  );
}
