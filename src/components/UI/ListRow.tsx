import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAIN_ACTION_SIZE, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { LabelValueLayout } from './LabelValueLayout';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

export interface ListRowProps {
  title: string;
  subtitle?: string;
  /** Truncates the title and the subtitle after this many lines each. */
  maxLineCount?: number;
  icon?: IconName;
  leading?: ReactNode;
  value?: string;
  /** Drawn instead of `value`, which screen readers still announce. */
  valueContent?: ReactNode;
  /** Replaces the chevron of a pressable row; null removes it. */
  trailing?: ReactNode;
  isDestructive?: boolean;
  isDisabled?: boolean;
  onPress?: () => void;
}

export function ListRow({
  title,
  subtitle,
  maxLineCount,
  icon,
  leading,
  value,
  valueContent,
  trailing,
  isDestructive,
  isDisabled,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const titleColor = isDestructive ? 'dangerText' : 'text';
  const valueText = value ? (
    <Typography color="textSecondary" isTabular numberOfLines={2}>
      {value}
    </Typography>
  ) : null;
  const content = (
    <>
      {icon ? <Icon name={icon} color={titleColor} /> : leading}
      <LabelValueLayout value={valueContent ?? valueText}>
        <Typography color={titleColor} numberOfLines={maxLineCount}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Typography>
        ) : null}
      </LabelValueLayout>
      {trailing}
    </>
  );

  if (!onPress) return <View style={styles.row}>{content}</View>;
  return (
    <Touchable
      aria-label={[title, value, subtitle].filter(Boolean).join(', ')}
      disabled={isDisabled}
      onPress={() => onPress()}
      style={styles.row}
    >
      {content}
      {trailing === undefined && <Icon name="chevron-forward" size={18} color="textTertiary" />}
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  row: {
    minHeight: MAIN_ACTION_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.sm,
    borderBottomWidth: 1,
    borderBottomColor: palette.borderSoft,
  },
}));
