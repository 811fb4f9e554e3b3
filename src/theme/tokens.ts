export const SPACING = { xxs: 2, xs: 4, sm: 8, md: 12, lg: 16, xl: 20, xxl: 24, xxxl: 32 } as const;

export const RADII = { sm: 8, md: 12, lg: 16, xl: 20, sheet: 24, pill: 999 } as const;

export const MIN_TOUCH_SIZE = 44;
export const MAIN_ACTION_SIZE = 56;
export const TAB_BAR_HEIGHT = 56;
export const MAX_SHEET_WIDTH = 560;
export const SIDEBAR_WIDTH = 232;

/** Caps headings and buttons, which are large already, so that content still fits at 200% text. */
export const MAX_PROMINENT_FONT_SCALE = 1.5;

export const PRESSED_OPACITY = 0.6;
export const DISABLED_OPACITY = 0.4;

/** Values for the `boxShadow` style. */
export const SHADOWS = {
  sm: '0px 1px 2px rgba(0, 0, 0, 0.06)',
  md: '0px 2px 6px rgba(0, 0, 0, 0.08)',
  lg: '0px 4px 12px rgba(0, 0, 0, 0.1)',
} as const;

/** Each weight is a family of its own, because Android ignores `fontWeight` for loaded fonts. */
export const FONT_FAMILIES = {
  regular: 'Inter_400Regular',
  medium: 'Inter_500Medium',
  semibold: 'Inter_600SemiBold',
  bold: 'Inter_700Bold',
} as const;

export const TEXT_STYLES = {
  display: { fontSize: 30, lineHeight: 36, fontFamily: FONT_FAMILIES.bold, letterSpacing: -1.2 },
  figure: { fontSize: 28, lineHeight: 34, fontFamily: FONT_FAMILIES.semibold, letterSpacing: -1 },
  title: { fontSize: 24, lineHeight: 30, fontFamily: FONT_FAMILIES.semibold, letterSpacing: -0.8 },
  subtitle: { fontSize: 18, lineHeight: 24, fontFamily: FONT_FAMILIES.medium, letterSpacing: -0.4 },
  body: { fontSize: 16, lineHeight: 22, fontFamily: FONT_FAMILIES.regular, letterSpacing: -0.2 },
  caption: { fontSize: 13, lineHeight: 18, fontFamily: FONT_FAMILIES.regular, letterSpacing: 0 },
  label: { fontSize: 12, lineHeight: 16, fontFamily: FONT_FAMILIES.medium, letterSpacing: 0.1 },
} as const;
