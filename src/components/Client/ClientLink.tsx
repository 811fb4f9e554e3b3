import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import type { Client } from '../../domain/documents/client';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { selectIsAdmin } from '../../store/selectors';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { Icon } from '../UI/Icon';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

interface ClientLinkProps {
  client: Client | undefined;
}

/** A client's name, or "No client". An admin can tap it to open the client. */
export function ClientLink({ client }: ClientLinkProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const isAdmin = useAppStore(selectIsAdmin);
  const name = (
    <Typography weight="medium" numberOfLines={1} style={styles.name}>
      {client?.name ?? t('common.noClient')}
    </Typography>
  );
  if (!client || !isAdmin) return name;

  return (
    <Touchable
      aria-label={t('project.openClient', { name: client.name })}
      onPress={() => navigation.navigate('ClientDetail', { clientId: client.id }, { pop: true })}
      style={styles.link}
    >
      {name}
      <Icon name="chevron-forward" size={14} color="textTertiary" />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  link: {
    minHeight: MIN_TOUCH_SIZE,
    flexShrink: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xxs,
  },
  name: { flexShrink: 1 },
});
