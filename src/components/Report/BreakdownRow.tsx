import { StyleSheet, View } from 'react-native';

import { formatHoursMinutes } from '../../domain/time/formatHoursMinutes';
import { MIN_TOUCH_SIZE, SPACING } from '../../theme/tokens';
import { Icon } from '../UI/Icon';
import { LabelValueLayout } from '../UI/LabelValueLayout';
import { ProgressIndicator } from '../UI/ProgressIndicator';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

interface BreakdownRowProps {
  title: string;
  subtitle?: string;
  workMs: number;
  /** The hours that fill the bar. */
  maxMs: number;
  amountText?: string;
  barColor?: string;
  onPress: () => void;
}

export function BreakdownRow({
  title,
  subtitle,
  workMs,
  maxMs,
  amountText,
  barColor,
  onPress,
}: BreakdownRowProps) {
  const durationText = formatHoursMinutes(workMs);
  const figures = (
    <>
      <Typography weight="semibold" isTabular>
        {durationText}
      </Typography>
      {amountText ? (
        <Typography variant="caption" color="textSecondary" isTabular>
          {amountText}
        </Typography>
      ) : null}
    </>
  );
  return (
    <Touchable
      aria-label={[title, subtitle, durationText, amountText].filter(Boolean).join(', ')}
      onPress={() => onPress()}
      style={styles.row}
    >
      <View style={styles.texts}>
        <LabelValueLayout value={figures}>
          <Typography numberOfLines={2}>{title}</Typography>
          {subtitle ? (
            <Typography variant="caption" color="textSecondary" numberOfLines={2}>
              {subtitle}
            </Typography>
          ) : null}
        </LabelValueLayout>
        <Icon name="chevron-forward" size={18} color="textTertiary" />
      </View>
      <View aria-hidden>
        <ProgressIndicator
          label={title}
          fraction={maxMs === 0 ? 0 : workMs / maxMs}
          color={barColor}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: MIN_TOUCH_SIZE, gap: SPACING.sm, paddingVertical: SPACING.sm },
  texts: { flexDirection: 'row', alignItems: 'center', gap: SPACING.sm },
});
