import type { Theme } from '@react-navigation/native';
import { useMemo } from 'react';

import { FONT_FAMILIES } from '../theme/tokens';
import { useTheme } from '../theme/useTheme';

const FONTS: Theme['fonts'] = {
  regular: { fontFamily: FONT_FAMILIES.regular, fontWeight: 'normal' },
  medium: { fontFamily: FONT_FAMILIES.medium, fontWeight: 'normal' },
  bold: { fontFamily: FONT_FAMILIES.semibold, fontWeight: 'normal' },
  heavy: { fontFamily: FONT_FAMILIES.bold, fontWeight: 'normal' },
};

export function useNavigationTheme(): Theme {
  const { scheme, palette } = useTheme();
  return useMemo(
    () => ({
      dark: scheme === 'dark',
      fonts: FONTS,
      colors: {
        primary: palette.primary,
        background: palette.background,
        card: palette.background,
        text: palette.text,
        border: palette.border,
        notification: palette.danger,
      },
    }),
    [scheme, palette],
  );
}
