import { StyleSheet } from 'react-native';

import { SPACING } from '../../theme/tokens';

export const cardListStyles = StyleSheet.create({
  content: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.lg },
  card: { paddingBottom: SPACING.sm },
});

/** The FlashList props that the project and client lists share. */
export const CARD_LIST_PROPS = {
  contentContainerStyle: cardListStyles.content,
  keyboardShouldPersistTaps: 'handled',
  keyboardDismissMode: 'on-drag',
  // Otherwise a new order or search scrolls after the row that was on top.
  maintainVisibleContentPosition: { disabled: true },
} as const;
