import type { ReactNode } from 'react';

import { useIsStackedLayout } from '../../theme/useIsStackedLayout';
import { Icon } from './Icon';
import { ListRow } from './ListRow';
import { Touchable } from './Touchable';

interface OptionRowProps {
  label: string;
  description?: string;
  leading?: ReactNode;
  isSelected: boolean;
  /** `checkbox` for a list in which several rows can be selected. */
  role?: 'radio' | 'checkbox';
  onPress: () => void;
}

export function OptionRow({
  label,
  description,
  leading,
  isSelected,
  role = 'radio',
  onPress,
}: OptionRowProps) {
  const isStacked = useIsStackedLayout();
  return (
    <Touchable
      role={role}
      aria-label={description ? `${label}, ${description}` : label}
      aria-checked={isSelected}
      onPress={() => onPress()}
    >
      <ListRow
        title={label}
        subtitle={description}
        maxLineCount={isStacked ? 4 : 2}
        leading={leading}
        trailing={isSelected && <Icon name="checkmark" />}
      />
    </Touchable>
  );
}
