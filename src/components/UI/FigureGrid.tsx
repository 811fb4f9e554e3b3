import { StyleSheet, View, useWindowDimensions } from 'react-native';

import type { PaletteColor } from '../../theme/palettes';
import { MAX_SHEET_WIDTH, SPACING, TEXT_STYLES } from '../../theme/tokens';
import { Card } from './Card';
import { Typography } from './Typography';

const MIN_CARD_WIDTH = 136;
/** The characters of the smallest value variant that fit `MIN_CARD_WIDTH`. */
const FITTING_VALUE_LENGTH = 10;
const VALUE_CHARACTER_WIDTH = 11;
/** The mean width of the characters of an amount, as a share of the font size. */
const CHARACTER_WIDTH_EM = 0.6;
/** A card's padding and border on both sides. */
const CARD_INSET = 2 * (SPACING.lg + 1);
const LARGE_VARIANTS = ['figure', 'title'] as const;

export interface Figure {
  label: string;
  value: string;
  note?: string;
  color?: PaletteColor;
}

interface FigureGridProps {
  figures: readonly Figure[];
}

/** Returns the largest text variant in which the longest value fits `cardWidth`. */
function getValueVariant(figures: readonly Figure[], cardWidth: number) {
  const maxLength = Math.max(...figures.map((figure) => figure.value.length));
  const maxFontSize = (cardWidth - CARD_INSET) / (maxLength * CHARACTER_WIDTH_EM);
  return (
    LARGE_VARIANTS.find((variant) => TEXT_STYLES[variant].fontSize <= maxFontSize) ?? 'subtitle'
  );
}

/** Widens the card of a long `value`, which would otherwise wrap in the middle of a number. */
function getMinCardWidth(value: string): number {
  return MIN_CARD_WIDTH + Math.max(0, value.length - FITTING_VALUE_LENGTH) * VALUE_CHARACTER_WIDTH;
}

/** Cards of headline numbers in two columns, or one with large text. */
export function FigureGrid({ figures }: FigureGridProps) {
  const { fontScale, width } = useWindowDimensions();
  const maxCardWidth = Math.min(width, MAX_SHEET_WIDTH) - 2 * SPACING.xxl;
  const valueVariant = getValueVariant(figures, (maxCardWidth - SPACING.md) / 2 / fontScale);
  return (
    <View style={styles.grid}>
      {figures.map(({ label, value, note, color }) => (
        <Card
          key={label}
          style={[
            styles.card,
            { minWidth: Math.min(getMinCardWidth(value) * fontScale, maxCardWidth) },
          ]}
        >
          <View
            accessible
            role="group"
            aria-label={[label, value, note].filter(Boolean).join(', ')}
            style={styles.texts}
          >
            <Typography variant="caption" color="textSecondary">
              {label}
            </Typography>
            <Typography variant={valueVariant} weight="semibold" color={color} isTabular>
              {value}
            </Typography>
            {note ? (
              <Typography variant="label" color="textTertiary">
                {note}
              </Typography>
            ) : null}
          </View>
        </Card>
      ))}
    </View>
  );
}

const styles = StyleSheet.create({
  grid: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
  card: { flexGrow: 1, flexBasis: '40%' },
  texts: { gap: SPACING.xs },
});
