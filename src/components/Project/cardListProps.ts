import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';

export const cardListStyles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  card: { paddingBottom: SPACING.sm },
});

/** The props that the project and client lists share. */
export const CARD_LIST_PROPS = {
  contentContainerStyle: cardListStyles.content,
  keyboardDismissMode: 'on-drag',
} as const;
