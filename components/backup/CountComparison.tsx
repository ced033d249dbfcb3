import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { formatInteger } from '@/domain/text';
import { SPACING } from '@/theme/layout';
import type { RecordCounts } from '@/types/records';

const COUNT_ROWS: readonly { key: keyof RecordCounts; label: string }[] = [
  { key: 'seasons', label: 'Seasons' },
  { key: 'batches', label: 'Batches' },
  { key: 'observations', label: 'Observations' },
  { key: 'photos', label: 'Photos' },
  { key: 'tasks', label: 'Tasks' },
];

interface CountComparisonProps {
  currentCounts: RecordCounts;
  backupCounts: RecordCounts;
}

function describeLowerCount(count: number): string {
  return count === 0 ? 'none' : `only ${formatInteger(count)}`;
}

export function hasFewerRecords({
  currentCounts,
  backupCounts,
}: CountComparisonProps): boolean {
  return COUNT_ROWS.some(({ key }) => backupCounts[key] < currentCounts[key]);
}

export function CountComparison({
  currentCounts,
  backupCounts,
}: CountComparisonProps): ReactElement {
  return (
    <RowGroup>
      <Row aria-hidden style={[styles.row, styles.header]}>
        {['Current', 'Backup'].map(heading => (
          <AppText
            key={heading}
            variant="overline"
            color="textSecondary"
            isCompact
            style={styles.count}
          >
            {heading}
          </AppText>
        ))}
      </Row>
      {COUNT_ROWS.map(({ key, label }) => {
        const currentText = formatInteger(currentCounts[key]);
        const backupText = formatInteger(backupCounts[key]);
        const isLower = backupCounts[key] < currentCounts[key];
        return (
          <Row
            key={key}
            accessible
            aria-label={`${label}: ${currentText} on this phone, ${backupText} in the backup`}
            style={styles.row}
          >
            <AppText variant="bodyStrong" isCompact style={styles.label}>
              {label}
            </AppText>
            <AppText color="textSecondary" isCompact style={styles.count}>
              {currentText}
            </AppText>
            <AppText
              variant="cardTitle"
              color={isLower ? 'germinationText' : 'text'}
              isCompact
              style={styles.count}
            >
              {isLower ? describeLowerCount(backupCounts[key]) : backupText}
            </AppText>
          </Row>
        );
      })}
    </RowGroup>
  );
}

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  header: { justifyContent: 'flex-end' },
  label: { flex: 1 },
  count: { width: '27%', textAlign: 'right' },
});
