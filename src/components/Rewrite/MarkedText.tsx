import { Text } from 'react-native';

import type { TextSpan } from '../../domain/rewrite/markDifferences';
import { FONT_FAMILIES } from '../../theme/tokens';
import { defineStyles } from '../../theme/useTheme';
import { Typography, type TypographyProps } from '../UI/Typography';

interface MarkedTextProps extends Pick<TypographyProps, 'variant'> {
  spans: readonly TextSpan[];
  side: 'original' | 'proposal';
}

/** One side of a comparison. Each mark differs in weight or decoration as well as in colour. */
export function MarkedText({ spans, side, variant }: MarkedTextProps) {
  const styles = useStyles();
  const markStyles = {
    changed: side === 'original' ? styles.removed : styles.added,
    mismatch: styles.mismatch,
  };
  return (
    <Typography variant={variant} color={side === 'original' ? 'textSecondary' : 'text'}>
      {spans.map(({ text, mark }, index) =>
        mark === 'unchanged' ? (
          text
        ) : (
          <Text key={index} style={markStyles[mark]}>
            {text}
          </Text>
        ),
      )}
    </Typography>
  );
}

const useStyles = defineStyles((palette) => ({
  removed: { textDecorationLine: 'line-through' },
  added: {
    fontFamily: FONT_FAMILIES.medium,
    color: palette.successText,
    backgroundColor: palette.successTint,
  },
  mismatch: {
    fontFamily: FONT_FAMILIES.semibold,
    color: palette.dangerText,
    backgroundColor: palette.dangerTint,
    textDecorationLine: 'underline',
  },
}));
