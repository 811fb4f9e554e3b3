import { useEffect, useRef } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAX_DESCRIPTION_LENGTH } from '../../domain/documents/limits';
import { useAiGate } from '../../hooks/useAiAccess';
import { useAppStore, useAppStoreApi } from '../../hooks/useAppStore';
import { useIsOnline } from '../../hooks/useIsOnline';
import { usePrompt } from '../../hooks/usePrompt';
import { useToast } from '../../hooks/useToast';
import { recordRewrite, selectOriginalNote } from '../../store/recentRewrites';
import { SPACING } from '../../theme/tokens';
import type { RewriteSource } from '../../types/rewriteRoutes';
import { Button } from '../UI/Button';
import { Typography } from '../UI/Typography';

interface RewriteButtonProps extends RewriteSource {
  onChangeText: (text: string) => void;
}

function findDisabledReason(text: string, isOnline: boolean) {
  if (!isOnline) return 'rewrite.needsConnection';
  if (text.trim() === '') return 'rewrite.needsText';
  return text.length > MAX_DESCRIPTION_LENGTH ? 'rewrite.needsShorterText' : null;
}

/** Rewrites the description field of a form, and offers Undo while it holds an accepted proposal. */
export function RewriteButton({ text, projectId, taskId, onChangeText }: RewriteButtonProps) {
  const { t } = useTranslation();
  const store = useAppStoreApi();
  const runWithAccess = useAiGate('ai');
  const openPrompt = usePrompt();
  const showToast = useToast();
  const disabledReason = findDisabledReason(text, useIsOnline());
  const originalNote = useAppStore((state) => selectOriginalNote(state, text));

  const latestPropsRef = useRef({ text, onChangeText });
  useEffect(() => {
    latestPropsRef.current = { text, onChangeText };
  });

  async function handleRewrite() {
    const accepted = await runWithAccess(() => openPrompt('Rewrite', { text, projectId, taskId }));
    if (accepted === undefined || accepted === text) return;
    if (latestPropsRef.current.text !== text) {
      showToast({ message: t('rewrite.outdated'), isWarning: true });
      return;
    }
    recordRewrite(store.getState(), { original: text, accepted });
    latestPropsRef.current.onChangeText(accepted);
  }

  return (
    <View style={styles.row}>
      <Button
        label={t('rewrite.action')}
        icon="sparkles-outline"
        variant="secondary"
        isCompact
        isDisabled={disabledReason !== null}
        onPress={handleRewrite}
      />
      {originalNote !== undefined && (
        <Button
          label={t('rewrite.undo')}
          icon="arrow-undo-outline"
          variant="text"
          isCompact
          onPress={() => onChangeText(originalNote)}
        />
      )}
      {disabledReason && (
        <Typography variant="caption" color="textSecondary" style={styles.reason}>
          {t(disabledReason)}
        </Typography>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', flexWrap: 'wrap', alignItems: 'center', gap: SPACING.sm },
  reason: { flexGrow: 1, flexShrink: 1, flexBasis: 120 },
});
