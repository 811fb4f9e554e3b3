import { StatusBar } from 'expo-status-bar';
import { setBackgroundColorAsync } from 'expo-system-ui';
import { useEffect, type ReactNode } from 'react';
import { Appearance, Platform, useColorScheme } from 'react-native';

import type { ThemeSetting } from '../../store/themePreference';
import { PALETTES } from '../../theme/palettes';
import { ColorSchemeContext } from '../../theme/useTheme';

interface ThemeScopeProps {
  setting: ThemeSetting;
  children: ReactNode;
}

/** Applies the theme to `children` and to the phone's own status bar, keyboard and pickers. */
export function ThemeScope({ setting, children }: ThemeScopeProps) {
  const systemScheme = useColorScheme() === 'dark' ? 'dark' : 'light';
  const scheme = setting === 'system' ? systemScheme : setting;

  useEffect(() => {
    if (Platform.OS !== 'web')
      Appearance.setColorScheme(setting === 'system' ? 'unspecified' : setting);
  }, [setting]);

  useEffect(() => {
    void setBackgroundColorAsync(PALETTES[scheme].background);
  }, [scheme]);

  return (
    <ColorSchemeContext value={scheme}>
      <StatusBar style={scheme === 'dark' ? 'light' : 'dark'} />
      {children}
    </ColorSchemeContext>
  );
}
