import { Icon } from '../UI/Icon';

interface SelectionIconProps {
  isSelected: boolean;
}

export function SelectionIcon({ isSelected }: SelectionIconProps) {
  return isSelected ? (
    <Icon name="checkmark-circle" />
  ) : (
    <Icon name="ellipse-outline" color="textTertiary" />
  );
}
