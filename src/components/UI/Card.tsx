import type { ReactNode } from 'react';
import { View, type StyleProp, type ViewStyle } from 'react-native';

import { RADII, SHADOWS, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';

interface CardProps {
  children: ReactNode;
  stripeColor?: string;
  style?: StyleProp<ViewStyle>;
}

export function Card({ children, stripeColor, style }: CardProps) {
  const styles = useStyles();
  return (
    <View style={[styles.card, style]}>
      {stripeColor !== undefined && (
        <View style={[styles.stripe, { backgroundColor: stripeColor }]} />
      )}
      {children}
    </View>
  );
}

const useStyles = defineStyles((palette) => ({
  card: {
    gap: SPACING.sm,
    padding: SPACING.lg,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.lg,
    backgroundColor: palette.surface,
    boxShadow: SHADOWS.sm,
    overflow: 'hidden',
  },
  stripe: { position: 'absolute', top: 0, bottom: 0, left: 0, width: 4 },
}));
