import { ActivityIndicator, StyleSheet, View } from 'react-native';

import { SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Typography } from './Typography';

interface LoadingPlaceholderProps {
  message: string;
}

export function LoadingPlaceholder({ message }: LoadingPlaceholderProps) {
  const { palette } = useTheme();
  return (
    <View style={styles.container}>
      <ActivityIndicator accessibilityLabel={message} color={palette.textSecondary} />
      <Typography color="textSecondary" isCentered>
        {message}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.md,
    padding: SPACING.xxxl,
  },
});
