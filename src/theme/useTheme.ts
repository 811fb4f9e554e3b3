import { createContext, useContext } from 'react';
import { StyleSheet } from 'react-native';

import { PALETTES, type ColorScheme, type Palette } from './palettes';

export const ColorSchemeContext = createContext<ColorScheme>('light');

export function useTheme(): { scheme: ColorScheme; palette: Palette } {
  const scheme = useContext(ColorSchemeContext);
  return { scheme, palette: PALETTES[scheme] };
}

/** Builds a style sheet once for each theme, and returns a hook that selects the current one. */
export function defineStyles<T extends StyleSheet.NamedStyles<T>>(
  buildStyles: (
    palette: Palette,
    scheme: ColorScheme,
  ) => T & StyleSheet.NamedStyles<Record<string, unknown>>,
): () => T {
  const styleSheets = {
    light: StyleSheet.create(buildStyles(PALETTES.light, 'light')),
    dark: StyleSheet.create(buildStyles(PALETTES.dark, 'dark')),
  };
  return function useStyles() {
    return styleSheets[useContext(ColorSchemeContext)];
  };
}
