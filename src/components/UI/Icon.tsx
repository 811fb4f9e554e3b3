import Ionicons from '@expo/vector-icons/Ionicons';

import type { PaletteColor } from '../../theme/palettes';
import { useTheme } from '../../theme/useTheme';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: PaletteColor;
}

/** A decorative icon; the control around it carries the label. */
export function Icon({ name, size = 22, color = 'text' }: IconProps) {
  const { palette } = useTheme();
  return <Ionicons aria-hidden name={name} size={size} color={palette[color]} />;
}
