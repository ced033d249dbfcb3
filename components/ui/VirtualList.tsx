import { FlashList, type FlashListProps } from '@shopify/flash-list';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/layout';

import { KeyboardScrollView } from './KeyboardScrollView';

// The default holds the first visible row in place, which hides rows added above it.
const NO_POSITION_ANCHOR = { disabled: true };

export interface VirtualListProps<Item> extends FlashListProps<Item> {
  bottomPadding?: number;
  /** Keeps a focused input of the list above the keyboard. */
  hasInputs?: boolean;
}

/** The scrolling content of a screen with any number of rows. Rows are recycled, so they keep no state. */
export function VirtualList<Item>({
  bottomPadding = SPACING.xl,
  hasInputs = false,
  ...listProps
}: VirtualListProps<Item>): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + bottomPadding;
  return (
    <FlashList
      keyboardShouldPersistTaps="handled"
      maintainVisibleContentPosition={NO_POSITION_ANCHOR}
      contentContainerStyle={{ paddingHorizontal: SPACING.lg, paddingBottom }}
      {...(hasInputs && { renderScrollComponent: KeyboardScrollView })}
      {...listProps}
    />
  );
}
