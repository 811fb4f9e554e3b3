import { usePreventRemove } from '@react-navigation/native';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { useToast } from '../../hooks/useToast';
import { useUnsavedWork } from '../../hooks/useUnsavedWork';
import { SPACING } from '../../theme/tokens';
import { ProgressIndicator } from '../UI/ProgressIndicator';
import { Typography } from '../UI/Typography';
import type { ImportPhase } from './useCsvImport';

interface ImportProgressProps {
  phase: ImportPhase;
  fraction: number;
}

export function ImportProgress({ phase, fraction }: ImportProgressProps) {
  const { t } = useTranslation();
  const showToast = useToast();
  const title = t(`csvImport.progress.${phase}`);
  // Leaving during a write would lose its Undo, and unloading the page would leave it incomplete.
  const isWriting = phase === 'importing' || phase === 'reverting';
  usePreventRemove(isWriting, () => showToast({ message: t('csvImport.waitToLeave') }));
  useUnsavedWork(isWriting);

  return (
    <View style={styles.container}>
      <Typography aria-live="polite" variant="subtitle" isCentered>
        {title}
      </Typography>
      <ProgressIndicator label={title} fraction={fraction} />
      <Typography color="textSecondary" isCentered>
        {t('csvImport.keepOpen')}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: { flex: 1, justifyContent: 'center', gap: SPACING.lg, padding: SPACING.xxxl },
});
