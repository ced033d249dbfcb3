import type { ReactElement } from 'react';
import { View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { createStyleHook } from '@/contexts/ThemeContext';
import { RADIUS, SPACING } from '@/theme/layout';

const ROWS = [
  ['Variety', 'Seeds', 'Sown'],
  ['Tomato', '20', '1 Mar 2026'],
  ['Sweet pea', '32', '18/10/2025'],
  ['Basil', '30', ''],
];
const COLUMN_WEIGHTS = [5, 3.4, 5.4];

/** A drawing of a spreadsheet that the import can read. */
export function SpreadsheetExample(): ReactElement {
  const styles = useStyles();
  return (
    <View
      accessible
      role="img"
      aria-label="An example spreadsheet with the headings Variety, Seeds and Sown"
      style={styles.table}
    >
      {ROWS.map((cells, rowIndex) => (
        <View
          key={rowIndex}
          style={[styles.row, rowIndex === 0 ? styles.header : styles.body]}
        >
          {cells.map((cell, columnIndex) => (
            <AppText
              key={columnIndex}
              variant={rowIndex === 0 ? 'captionStrong' : 'caption'}
              color={rowIndex === 0 ? 'onHero' : 'text'}
              isCompact
              numberOfLines={1}
              style={[styles.cell, { flex: COLUMN_WEIGHTS[columnIndex] }]}
            >
              {cell}
            </AppText>
          ))}
        </View>
      ))}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  table: {
    overflow: 'hidden',
    borderWidth: 1,
    borderColor: colors.border,
    borderRadius: RADIUS.card,
    backgroundColor: colors.surface,
  },
  row: { flexDirection: 'row', paddingHorizontal: 14, gap: SPACING.sm },
  header: { backgroundColor: colors.heroSurface },
  body: { borderTopWidth: 1, borderTopColor: colors.border },
  cell: { paddingVertical: 10 },
}));
