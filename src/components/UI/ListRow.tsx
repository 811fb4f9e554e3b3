import type { ReactNode } from 'react';
import { View } from 'react-native';

import { MAIN_ACTION_SIZE, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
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
  trailing,
  isDestructive,
  isDisabled,
  onPress,
}: ListRowProps) {
  const styles = useStyles();
  const titleColor = isDestructive ? 'dangerText' : 'text';
  const content = (
    <>
      {icon ? <Icon name={icon} color={titleColor} /> : leading}
      <View style={styles.titles}>
        <Typography color={titleColor} numberOfLines={maxLineCount}>
          {title}
        </Typography>
        {subtitle ? (
          <Typography variant="caption" color="textSecondary" numberOfLines={maxLineCount}>
            {subtitle}
          </Typography>
        ) : null}
      </View>
      {value ? (
        <Typography color="textSecondary" isTabular numberOfLines={2} style={styles.value}>
          {value}
        </Typography>
      ) : null}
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
  titles: { flex: 1 },
  value: { maxWidth: '45%', textAlign: 'right' },
}));
