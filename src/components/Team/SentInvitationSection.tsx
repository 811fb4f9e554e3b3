import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useIsOnline } from '../../hooks/useIsOnline';
import { SPACING } from '../../theme/tokens';
import { Notice } from '../UI/Notice';
import { OfflineNotice } from '../UI/OfflineNotice';
import { SectionHeading } from '../UI/SectionHeading';
import { Typography } from '../UI/Typography';
import { SentInvitationRow } from './SentInvitationRow';
import { useSentInvitations } from './useSentInvitations';

export function SentInvitationSection() {
  const { t } = useTranslation();
  const isOnline = useIsOnline();
  const { invitations, hasFailure, reloadInvitations } = useSentInvitations();

  function renderStatus() {
    if (!isOnline) return <OfflineNotice message={t('sentInvitations.offline')} />;
    if (hasFailure) {
      const action = { label: t('common.tryAgain'), onPress: reloadInvitations };
      return <Notice tone="warning" message={t('sentInvitations.loadFailed')} action={action} />;
    }
    if (invitations?.length) return null;
    return (
      <Typography color="textSecondary">
        {t(invitations ? 'sentInvitations.none' : 'sentInvitations.loading')}
      </Typography>
    );
  }

  return (
    <View>
      <View style={styles.heading}>
        <SectionHeading title={t('sentInvitations.title')} />
        {renderStatus()}
      </View>
      {invitations?.map((invitation) => (
        <SentInvitationRow
          key={invitation.email}
          invitation={invitation}
          onChange={reloadInvitations}
        />
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  heading: { gap: SPACING.sm },
});
