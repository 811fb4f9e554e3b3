import { useTranslation } from 'react-i18next';
import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Typography } from '../UI/Typography';

export function RewritingIndicator() {
  const { t } = useTranslation();
  const { palette } = useTheme();
  return (
    <View style={styles.row}>
      <ActivityIndicator aria-hidden color={palette.textSecondary} />
      <Typography color="textSecondary">{t('rewrite.loading')}</Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
