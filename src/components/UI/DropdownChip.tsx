import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';
import { Typography } from './Typography';

interface DropdownChipProps {
  /** Names the setting for screen readers. */
  label: string;
  valueText: string;
  icon?: IconName;
  isHighlighted?: boolean;
  onPress: () => void;
}

/** Shows the current filter or order of a list. A press should open the alternatives. */
export function DropdownChip({
  label,
  valueText,
  icon,
  isHighlighted,
  onPress,
}: DropdownChipProps) {
  const styles = useStyles();
  const color = isHighlighted ? 'onPrimary' : 'text';
  return (
    <Touchable
      aria-label={`${label}, ${valueText}`}
      onPress={() => onPress()}
      style={[styles.chip, isHighlighted && styles.highlighted]}
    >
      {icon && <Icon name={icon} size={16} color={color} />}
      <Typography
        variant="caption"
        weight="medium"
        color={color}
        numberOfLines={1}
        style={styles.value}
      >
        {valueText}
      </Typography>
      <Icon name="chevron-down" size={14} color={color} />
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  chip: {
    flexGrow: 1,
    maxWidth: '100%',
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.pill,
  },
  highlighted: { borderColor: palette.primary, backgroundColor: palette.primary },
  value: { flexShrink: 1 },
}));
