import { useOptionPicker } from '../../hooks/useChoice';
import { DropdownChip } from '../UI/DropdownChip';
import type { IconName } from '../UI/Icon';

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
  const pickOption = useOptionPicker();

  async function handlePress() {
    const options = values.map((option) => ({ value: option, label: getLabel(option) }));
    const pickedValue = await pickOption({ title, options, selectedValue: value });
    if (pickedValue !== undefined) onChange(pickedValue);
  }

  return (
    <DropdownChip label={title} valueText={getLabel(value)} icon={icon} onPress={handlePress} />
  );
}
