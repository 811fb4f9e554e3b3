import type { ColorScheme } from './palettes';

/** `solid` is for dots, edges and bars, `tint` for fills, and `text` for text on `tint`. */
export interface ProjectShades {
  solid: string;
  tint: string;
  text: string;
}

/** A project stores the `color` of its hue. */
export const PROJECT_HUES = [
  {
    name: 'blue',
    color: '#3b82f6',
    light: { solid: '#3b82f6', tint: '#d4e4fd', text: '#1e3a8a' },
    dark: { solid: '#3b82f6', tint: '#192f52', text: '#bfdbfe' },
  },
  {
    name: 'orange',
    color: '#f97316',
    light: { solid: '#f97316', tint: '#fee0cc', text: '#7c2d12' },
    dark: { solid: '#f97316', tint: '#522a0f', text: '#fed7aa' },
  },
  {
    name: 'green',
    color: '#22a559',
    light: { solid: '#22a559', tint: '#ceebda', text: '#14532d' },
    dark: { solid: '#22a559', tint: '#123923', text: '#bbf7d0' },
  },
  {
    name: 'violet',
    color: '#8b5cf6',
    light: { solid: '#8b5cf6', tint: '#e5dbfd', text: '#4c1d95' },
    dark: { solid: '#8b5cf6', tint: '#312352', text: '#ddd6fe' },
  },
  {
    name: 'pink',
    color: '#ec4899',
    light: { solid: '#ec4899', tint: '#fbd7e9', text: '#831843' },
    dark: { solid: '#ec4899', tint: '#4f1d36', text: '#fbcfe8' },
  },
  {
    name: 'teal',
    color: '#14b8a6',
    light: { solid: '#14b8a6', tint: '#cbefeb', text: '#134e4a' },
    dark: { solid: '#14b8a6', tint: '#0e3f3a', text: '#99f6e4' },
  },
  {
    name: 'yellow',
    color: '#eab308',
    light: { solid: '#eab308', tint: '#faeec9', text: '#713f12' },
    dark: { solid: '#eab308', tint: '#4e3d0b', text: '#fef08a' },
  },
  {
    name: 'red',
    color: '#ef4444',
    light: { solid: '#ef4444', tint: '#fbd6d6', text: '#7f1d1d' },
    dark: { solid: '#ef4444', tint: '#4f1c1d', text: '#fecaca' },
  },
  {
    name: 'cyan',
    color: '#0ea5d9',
    light: { solid: '#0ea5d9', tint: '#caebf7', text: '#0c4a6e' },
    dark: { solid: '#0ea5d9', tint: '#0c394a', text: '#bae6fd' },
  },
  {
    name: 'lime',
    color: '#84b816',
    light: { solid: '#84b816', tint: '#e4efcc', text: '#365314' },
    dark: { solid: '#84b816', tint: '#2f3f0f', text: '#d9f99d' },
  },
  {
    name: 'magenta',
    color: '#c840e0',
    light: { solid: '#c840e0', tint: '#f3d5f8', text: '#701a75' },
    dark: { solid: '#c840e0', tint: '#441b4c', text: '#f5d0fe' },
  },
  {
    name: 'brown',
    color: '#a1704a',
    light: { solid: '#a1704a', tint: '#eae0d7', text: '#55351c' },
    dark: { solid: '#a1704a', tint: '#38291f', text: '#ecd5c0' },
  },
] as const;

/** For breaks and entries without a project. */
const NEUTRAL_HUE = {
  light: { solid: '#8a919b', tint: '#eceef1', text: '#374151' },
  dark: { solid: '#8a919b', tint: '#2a2c30', text: '#e5e7eb' },
};

export function getProjectShades(
  color: string | null | undefined,
  scheme: ColorScheme,
): ProjectShades {
  return (PROJECT_HUES.find((hue) => hue.color === color) ?? NEUTRAL_HUE)[scheme];
}

/** Returns the first hue among those that occur least often in `usedColors`. */
export function pickProjectColor(usedColors: readonly string[]): string {
  const countUses = (color: string) => usedColors.filter((usedColor) => usedColor === color).length;
  return PROJECT_HUES.map<string>((hue) => hue.color).reduce((leastUsed, color) =>
    countUses(color) < countUses(leastUsed) ? color : leastUsed,
  );
}
