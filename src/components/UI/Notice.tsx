import { StyleSheet, View } from 'react-native';

import { TONE_COLORS, type Tone } from '../../theme/palettes';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { LabelValueLayout } from './LabelValueLayout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

const TONE_ICONS: Record<Tone, IconName> = {
  neutral: 'information-circle-outline',
  info: 'information-circle-outline',
  success: 'checkmark-circle-outline',
  warning: 'warning-outline',
  danger: 'alert-circle-outline',
};

interface NoticeProps {
  message: string;
  tone?: Tone;
  icon?: IconName;
  action?: { label: string; onPress: () => void };
}

/** An inline message or banner. */
export function Notice({ message, tone = 'neutral', icon, action }: NoticeProps) {
  const { palette } = useTheme();
  const toneColors = TONE_COLORS[tone];
  const actionButton = action && (
    <Touchable aria-label={action.label} onPress={() => action.onPress()} style={styles.action}>
      <Typography
        variant="caption"
        weight="semibold"
        color={tone === 'neutral' ? 'text' : toneColors.text}
      >
        {action.label}
      </Typography>
    </Touchable>
  );
  return (
    <View style={[styles.notice, { backgroundColor: palette[toneColors.tint] }]}>
      <Icon name={icon ?? TONE_ICONS[tone]} size={18} color={toneColors.text} />
      <LabelValueLayout value={actionButton}>
        <Typography
          role={tone === 'danger' ? 'alert' : undefined}
          variant="caption"
          color={toneColors.text}
          style={styles.message}
        >
          {message}
        </Typography>
      </LabelValueLayout>
    </View>
  );
}

const styles = StyleSheet.create({
  notice: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.md,
  },
  message: { paddingVertical: SPACING.md },
  action: {
    minWidth: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
  },
});
