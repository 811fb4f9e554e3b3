import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import type { UnbilledTime } from '../../domain/clients/unbilledTime';
import type { Client } from '../../domain/documents/client';
import { compareByStart } from '../../domain/tables/TimedDocumentTable';
import { useAppStore } from '../../hooks/useAppStore';
import { useRootNavigation } from '../../hooks/useRootNavigation';
import { useToast } from '../../hooks/useToast';
import { shareText } from '../../services/shareText';
import { SPACING } from '../../theme/tokens';
import { useRewriteAll } from '../Rewrite/useRewriteAll';
import { useRewriteDisabledReason } from '../Rewrite/useRewriteDisabledReason';
import { Button } from '../UI/Button';
import { Typography } from '../UI/Typography';
import { formatUnbilledSummary } from './formatUnbilledSummary';

interface UnbilledActionsProps {
  client: Client;
  unbilled: UnbilledTime;
}

export function UnbilledActions({ client, unbilled }: UnbilledActionsProps) {
  const { t } = useTranslation();
  const navigation = useRootNavigation();
  const currency = useAppStore((state) => state.workspace.currency);
  const showToast = useToast();
  const rewriteAll = useRewriteAll();
  const rewriteDisabledReason = useRewriteDisabledReason(unbilled.entries);
  const hasEntries = unbilled.entries.length > 0;

  async function handleShare() {
    try {
      const destination = await shareText(formatUnbilledSummary(client, unbilled, currency));
      if (destination === 'clipboard') showToast({ message: t('unbilled.copied') });
    } catch {
      showToast({ message: t('unbilled.shareFailed'), isWarning: true });
    }
  }

  return (
    <View style={styles.actions}>
      {hasEntries && (
        <View style={styles.row}>
          <Button
            label={t('unbilled.share')}
            icon="share-outline"
            variant="secondary"
            isCompact
            style={styles.button}
            onPress={handleShare}
          />
          <Button
            label={t('rewriteAll.title')}
            icon="sparkles-outline"
            variant="secondary"
            isCompact
            style={styles.button}
            isDisabled={rewriteDisabledReason !== null}
            onPress={() => rewriteAll([...unbilled.entries].sort(compareByStart))}
          />
        </View>
      )}
      {hasEntries && rewriteDisabledReason && (
        <Typography variant="caption" color="textSecondary" isCentered>
          {rewriteDisabledReason.text}
        </Typography>
      )}
      <Button
        label={t('unbilled.markBilledAction')}
        variant={hasEntries ? 'primary' : 'secondary'}
        isCompact
        onPress={() => navigation.navigate('BilledThrough', { clientId: client.id })}
      />
    </View>
  );
}

const styles = StyleSheet.create({
  actions: { gap: SPACING.sm },
  row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.sm },
  button: { flexGrow: 1 },
});
