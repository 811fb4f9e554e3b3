import {
  FlashList,
  useFlashListContext,
  type FlashListProps,
  type FlashListRef,
} from '@shopify/flash-list';
import type { Ref } from 'react';
import { View, type LayoutChangeEvent, type ViewProps } from 'react-native';

/**
 * The app's virtualised list. It reuses a row's view and state for other items.
 *
 * Never change `data` in a transition or from a deferred value. FlashList assigns its cells while it
 * renders, so after a discarded render it calls `renderItem` with an undefined item.
 */
export function RecyclingList<Item>(
  props: FlashListProps<Item> & { ref?: Ref<FlashListRef<Item>> },
) {
  return (
    <FlashList
      CellRendererComponent={ListCell}
      keyboardShouldPersistTaps="handled"
      // Otherwise the list follows the row that was on top, and hides a row inserted above it.
      maintainVisibleContentPosition={{ disabled: true }}
      {...props}
    />
  );
}

/**
 * A phone can deliver a cell's layout event after shorter `data` has removed its `index`. FlashList
 * then throws, which ends the app: https://github.com/Shopify/flash-list/issues/2291
 */
function ListCell({ index, onLayout, ...viewProps }: ViewProps & { index: number }) {
  const listContext = useFlashListContext();

  function handleLayout(event: LayoutChangeEvent) {
    if (listContext?.getRef()?.getLayout(index)) onLayout?.(event);
  }

  return <View {...viewProps} onLayout={handleLayout} />;
}
