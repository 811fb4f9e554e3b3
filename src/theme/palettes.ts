export type ColorScheme = 'light' | 'dark';

const LIGHT_PALETTE = {
  background: '#ffffff',
  surface: '#ffffff',
  surfaceMuted: '#f8f8f8',
  border: '#e1e5e9',
  borderSoft: '#f0f0f0',
  scrim: 'rgba(0, 0, 0, 0.4)',

  text: '#000000',
  textSecondary: '#666666',
  textTertiary: '#707070',

  /** Primary and selected controls. */
  primary: '#000000',
  onPrimary: '#ffffff',
  /** Toasts and the price card, which are dark in both themes. */
  inverseSurface: '#1c1c1e',
  onInverseSurface: '#ffffff',
  switchTrackOn: '#000000',
  switchThumbOn: '#ffffff',
  switchThumbOff: '#ffffff',

  info: '#007aff',
  infoText: '#0058b8',
  infoTint: '#e8f2ff',
  success: '#10b981',
  successText: '#046c4e',
  successTint: '#e3f8f0',
  warning: '#f59e0b',
  warningText: '#92400e',
  warningTint: '#fef4dc',
  danger: '#ef4444',
  dangerText: '#b91c1c',
  dangerTint: '#feecec',
};

export type Palette = typeof LIGHT_PALETTE;
export type PaletteColor = keyof Palette;

const DARK_PALETTE: Palette = {
  background: '#0b0b0c',
  surface: '#161618',
  surfaceMuted: '#1f1f22',
  border: '#35373c',
  borderSoft: '#26272b',
  scrim: 'rgba(0, 0, 0, 0.6)',

  text: '#ffffff',
  textSecondary: '#b0b0b6',
  textTertiary: '#96969d',

  primary: '#ffffff',
  onPrimary: '#000000',
  inverseSurface: '#323236',
  onInverseSurface: '#ffffff',
  // Android's thumb overhangs its track, so a black one would lack contrast on these surfaces.
  switchTrackOn: '#96969d',
  switchThumbOn: '#ffffff',
  switchThumbOff: '#7c7c83',

  info: '#3d9bff',
  infoText: '#8cc2ff',
  infoTint: '#10263f',
  success: '#10b981',
  successText: '#6ee7b7',
  successTint: '#0c2c22',
  warning: '#f59e0b',
  warningText: '#fcd34d',
  warningTint: '#36270a',
  danger: '#f25c5c',
  dangerText: '#fca5a5',
  dangerTint: '#3b1517',
};

export const PALETTES: Record<ColorScheme, Palette> = { light: LIGHT_PALETTE, dark: DARK_PALETTE };

export type Tone = 'neutral' | 'info' | 'success' | 'warning' | 'danger';

export const TONE_COLORS: Record<Tone, Record<'solid' | 'tint' | 'text', PaletteColor>> = {
  neutral: { solid: 'primary', tint: 'surfaceMuted', text: 'textSecondary' },
  info: { solid: 'info', tint: 'infoTint', text: 'infoText' },
  success: { solid: 'success', tint: 'successTint', text: 'successText' },
  warning: { solid: 'warning', tint: 'warningTint', text: 'warningText' },
  danger: { solid: 'danger', tint: 'dangerTint', text: 'dangerText' },
};
