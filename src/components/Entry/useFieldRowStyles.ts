import { useWindowDimensions } from 'react-native';

import { SPACING } from '../../theme/tokens';

/** Returns the styles of fields that share a row, and stack when the text is large. */
export function useFieldRowStyles() {
  const { fontScale } = useWindowDimensions();
  return {
    row: { flexDirection: 'row', flexWrap: 'wrap', gap: SPACING.md },
    field: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * fontScale },
    dateField: { flexGrow: 1, flexShrink: 1, flexBasis: 120 * fontScale, minWidth: 160 },
  } as const;
}
