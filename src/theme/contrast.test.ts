import { PALETTES, TONE_COLORS } from './palettes';
import { PROJECT_HUES, getProjectShades } from './projectColors';

const MIN_CONTRAST_RATIO = 4.5;

/** The relative luminance of WCAG 2. */
function getLuminance(hexColor) {
  const [red, green, blue] = [1, 3, 5]
    .map((offset) => parseInt(hexColor.slice(offset, offset + 2), 16) / 255)
    .map((channel) => (channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4));
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function getContrastRatio(firstColor, secondColor) {
  const luminances = [getLuminance(firstColor), getLuminance(secondColor)];
  return (Math.max(...luminances) + 0.05) / (Math.min(...luminances) + 0.05);
}

const TEXT_COLORS = [
  'text',
  'textSecondary',
  'textTertiary',
  'infoText',
  'successText',
  'warningText',
  'dangerText',
];
const COLOR_PAIRS = [
  ...['background', 'surface', 'surfaceMuted'].flatMap((surface) =>
    TEXT_COLORS.map((text) => [text, surface]),
  ),
  ...Object.values(TONE_COLORS).map(({ text, tint }) => [text, tint]),
  ['onPrimary', 'primary'],
  ['onInverseSurface', 'inverseSurface'],
];

describe.each(['light', 'dark'])('the %s theme', (scheme) => {
  test.each(COLOR_PAIRS)('%s on %s reaches 4.5:1', (text, surface) => {
    expect(
      getContrastRatio(PALETTES[scheme][text], PALETTES[scheme][surface]),
    ).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
  });

  test.each([...PROJECT_HUES, { name: 'neutral', color: null }])(
    '$name project text on its tint reaches 4.5:1',
    ({ color }) => {
      const { text, tint } = getProjectShades(color, scheme);

      expect(getContrastRatio(text, tint)).toBeGreaterThanOrEqual(MIN_CONTRAST_RATIO);
    },
  );
});
