import { useOptionPicker } from '../../hooks/useChoice';
import { MIN_TOUCH_SIZE, RADII, SPACING } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Icon, type IconName } from '../UI/Icon';
import { Touchable } from '../UI/Touchable';
import { Typography } from '../UI/Typography';

interface OptionButtonProps<T> {
  icon: IconName;
  title: string;
  values: readonly T[];
  getLabel: (value: T) => string;
  value: T;
  onChange: (value: T) => void;
}

/** A chip that shows the current filter or order, and opens a list of the others. */
export function OptionButton<T extends string>({
  icon,
  title,
  values,
  getLabel,
  value,
  onChange,
}: OptionButtonProps<T>) {
  const styles = useStyles();
  const pickOption = useOptionPicker();

  async function handlePress() {
    const options = values.map((option) => ({ value: option, label: getLabel(option) }));
    const pickedValue = await pickOption({ title, options, selectedValue: value });
    if (pickedValue !== undefined) onChange(pickedValue);
  }

  return (
    <Touchable
      aria-label={`${title}, ${getLabel(value)}`}
      onPress={handlePress}
      style={styles.chip}
    >
      <Icon name={icon} size={16} />
      <Typography variant="caption" weight="medium">
        {getLabel(value)}
      </Typography>
    </Touchable>
  );
}

const useStyles = defineStyles((palette) => ({
  chip: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
    paddingHorizontal: SPACING.md,
    borderWidth: 1,
    borderColor: palette.border,
    borderRadius: RADII.pill,
  },
}));
