import { StyleSheet, Text, type TextProps } from 'react-native';

import type { PaletteColor } from '../../theme/palettes';
import { FONT_FAMILIES, MAX_PROMINENT_FONT_SCALE, TEXT_STYLES } from '../../theme/tokens';
import { useTheme } from '../../theme/useTheme';

export interface TypographyProps extends TextProps {
  variant?: keyof typeof TEXT_STYLES;
  color?: PaletteColor;
  weight?: keyof typeof FONT_FAMILIES;
  /** Gives all digits one width; use it for times and amounts. */
  isTabular?: boolean;
  isCentered?: boolean;
}

export function Typography({
  variant = 'body',
  color = 'text',
  weight,
  isTabular,
  isCentered,
  style,
  ...textProps
}: TypographyProps) {
  const { palette } = useTheme();
  const isProminent = TEXT_STYLES[variant].fontSize >= TEXT_STYLES.title.fontSize;
  return (
    <Text
      maxFontSizeMultiplier={isProminent ? MAX_PROMINENT_FONT_SCALE : undefined}
      {...textProps}
      style={[
        styles[variant],
        { color: palette[color] },
        weight && { fontFamily: FONT_FAMILIES[weight] },
        isTabular && styles.tabular,
        isCentered && styles.centered,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  ...TEXT_STYLES,
  tabular: { fontVariant: ['tabular-nums'] },
  centered: { textAlign: 'center' },
});
