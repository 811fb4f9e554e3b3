import type { Preference } from './preferences';

export type ThemeSetting = 'system' | 'light' | 'dark';

export const THEME_PREFERENCE: Preference<ThemeSetting> = { key: 'theme', defaultValue: 'system' };
