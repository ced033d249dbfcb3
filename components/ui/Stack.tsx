import type { ReactElement } from 'react';
import { StyleSheet, View, type ViewProps } from 'react-native';

import { SPACING } from '@/theme/layout';

interface StackProps extends ViewProps {
  gap?: keyof typeof SPACING;
  /** Takes the free space of the parent row or column. */
  isFlexible?: boolean;
}

export function Column({
  gap,
  isFlexible,
  style,
  ...viewProps
}: StackProps): ReactElement {
  return (
    <View
      {...viewProps}
      style={[
        gap && { gap: SPACING[gap] },
        isFlexible && styles.flexible,
        style,
      ]}
    />
  );
}

interface RowProps extends StackProps {
  canWrap?: boolean;
  /** Pushes the children to both ends. */
  isSpread?: boolean;
}

export function Row({
  gap = 'sm',
  canWrap,
  isSpread,
  style,
  ...stackProps
}: RowProps): ReactElement {
  return (
    <Column
      {...stackProps}
      gap={gap}
      style={[
        styles.row,
        canWrap && styles.wrapping,
        isSpread && styles.spread,
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'center' },
  flexible: { flex: 1, minWidth: 0 },
  wrapping: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});
