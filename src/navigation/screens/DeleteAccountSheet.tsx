import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useDeleteAccount } from '../../components/Account/useDeleteAccount';
import { Button } from '../../components/UI/Button';
import { ListRow } from '../../components/UI/ListRow';
import { Notice } from '../../components/UI/Notice';
import { OfflineNotice } from '../../components/UI/OfflineNotice';
import { Sheet } from '../../components/UI/Sheet';
import { SwitchRow } from '../../components/UI/SwitchRow';
import { Typography } from '../../components/UI/Typography';
import { useAppStore } from '../../hooks/useAppStore';
import { useCloseRoute } from '../../hooks/useCloseRoute';
import { useIsOnline } from '../../hooks/useIsOnline';

const CONSEQUENCES = [
  { key: 'ownData', icon: 'trash-outline' },
  { key: 'teamData', icon: 'people-outline' },
  { key: 'subscription', icon: 'card-outline' },
] as const;

export function DeleteAccountSheet() {
  const { t } = useTranslation();
  const closeRoute = useCloseRoute();
  const isOnline = useIsOnline();
  const email = useAppStore((state) => state.user.email);
  const { isDeleting, failureMessage, startDeletion } = useDeleteAccount();
  // The button opens under the Settings row, where a double tap would otherwise press it.
  const [isAcknowledged, setIsAcknowledged] = useState(false);

  const footer = (
    <>
      {failureMessage ? <Notice tone="danger" message={failureMessage} /> : null}
      {!isOnline && <OfflineNotice message={t('callFailure.offline')} />}
      <Button
        variant="destructive"
        label={t('deleteAccount.submit')}
        isDisabled={!isOnline || !isAcknowledged}
        isLoading={isDeleting}
        onPress={startDeletion}
      />
    </>
  );

  return (
    <Sheet title={t('deleteAccount.title')} onClose={closeRoute} footer={footer}>
      <Typography color="textSecondary">{t('deleteAccount.message', { email })}</Typography>
      <View>
        {CONSEQUENCES.map(({ key, icon }) => (
          <ListRow
            key={key}
            icon={icon}
            title={t(`deleteAccount.${key}`)}
            subtitle={t(`deleteAccount.${key}Detail`)}
          />
        ))}
        <SwitchRow
          title={t('deleteAccount.acknowledge')}
          value={isAcknowledged}
          onChange={setIsAcknowledged}
        />
      </View>
    </Sheet>
  );
}
