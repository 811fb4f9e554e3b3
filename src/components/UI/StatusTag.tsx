import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, type Tone } from '../../theme/palettes';
import { RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Typography } from './Typography';

interface StatusTagProps {
  label: string;
  tone?: Tone;
  icon?: IconName;
}

export function StatusTag({ label, tone = 'neutral', icon }: StatusTagProps) {
  const { palette } = useTheme();
  const toneColors = TONE_COLORS[tone];
  return (
    <View style={[styles.tag, { backgroundColor: palette[toneColors.tint] }]}>
      {icon && <Icon name={icon} size={13} color={toneColors.text} />}
      <Typography variant="label" color={toneColors.text} style={styles.label}>
        {label}
      </Typography>
    </View>
  );
}

const styles = StyleSheet.create({
  tag: {
    maxWidth: '100%',
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.sm,
    paddingVertical: SPACING.xs,
    borderRadius: RADII.md,
  },
  label: { flexShrink: 1 },
});
