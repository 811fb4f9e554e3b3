import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RADII, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { FieldFrame } from '../UI/FieldFrame';

interface ComparisonPanelProps {
  side: 'original' | 'proposal';
  children: ReactNode;
}

export function ComparisonPanel({ side, children }: ComparisonPanelProps) {
  const { t } = useTranslation();
  const styles = useStyles();
  return (
    <FieldFrame label={t(`rewrite.${side}`)}>
      <View
        aria-live={side === 'proposal' ? 'polite' : undefined}
        style={[styles.panel, styles[side]]}
      >
        {children}
      </View>
    </FieldFrame>
  );
}

const useStyles = defineStyles((palette) => ({
  panel: {
    gap: SPACING.md,
    paddingHorizontal: SPACING.lg,
    paddingVertical: SPACING.md,
    borderRadius: RADII.lg,
  },
  original: { backgroundColor: palette.surfaceMuted },
  // Tall enough for a typical proposal, so that the sheet does not move when one arrives.
  proposal: {
    minHeight: 104,
    justifyContent: 'space-between',
    borderWidth: 1.5,
    borderColor: palette.border,
  },
}));
