import { memo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { CountStepper } from '@/components/forms/CountStepper';
import { FieldError } from '@/components/forms/FormField';
import { AppText } from '@/components/ui/AppText';
import { Button } from '@/components/ui/Button';
import { Column, Row } from '@/components/ui/Stack';
import type { BatchSummary } from '@/domain/batch-summary';
import { describeWindowProgress } from '@/domain/batch-text';
import { createCountTextSchema } from '@/domain/schemas/observation-form';
import { formatCount, formatCountChange, joinDetails } from '@/domain/text';
import { SPACING } from '@/theme/layout';

import { LowerCountNote } from './LowerCountNote';

interface BulkObservationRowProps {
  summary: BatchSummary;
  /** `undefined` while the tray is untouched. */
  countText: string | undefined;
  onChange: (batchId: string, countText: string | undefined) => void;
}

export const BulkObservationRow = memo(function BulkObservationRow({
  summary,
  countText,
  onChange,
}: BulkObservationRowProps): ReactElement {
  const { batch, latestObservation } = summary;
  const previousCount = latestObservation?.sproutedCount ?? 0;
  const parsedCount =
    countText === undefined
      ? undefined
      : createCountTextSchema(batch.seedQuantity).safeParse(countText);
  const countChange = (parsedCount?.data ?? previousCount) - previousCount;
  const changeText =
    countChange === 0 ? 'Same' : formatCountChange(countChange);

  return (
    <Column gap="sm" style={styles.row}>
      <Column>
        <AppText variant="cardTitle" numberOfLines={2}>
          {batch.variety}
        </AppText>
        <AppText variant="caption" color="textSecondary">
          {joinDetails(
            formatCount(batch.seedQuantity, 'seed'),
            describeWindowProgress(summary)
          )}
        </AppText>
      </Column>
      <Row canWrap isSpread>
        <Column
          style={batch.seedQuantity > 99 ? styles.wideStepper : styles.stepper}
        >
          <CountStepper
            // A recycled input would keep the focus and type into another batch.
            key={batch.id}
            label={`${batch.variety} count`}
            value={countText ?? String(previousCount)}
            maximum={batch.seedQuantity}
            onChange={text => onChange(batch.id, text)}
          />
        </Column>
        {countText === undefined ? (
          <Button
            label="No change"
            accessibilityLabel={`${batch.variety}, no change`}
            variant="secondary"
            isSmall
            onPress={() => onChange(batch.id, String(previousCount))}
          />
        ) : (
          <Button
            label={changeText}
            accessibilityLabel={`${batch.variety}, ${changeText}, counted. Clear`}
            icon="checkmark"
            variant="success"
            isSmall
            onPress={() => onChange(batch.id, undefined)}
          />
        )}
      </Row>
      <LowerCountNote count={parsedCount?.data} previousCount={previousCount} />
      <FieldError message={parsedCount?.error?.issues[0]?.message} />
    </Column>
  );
});

const styles = StyleSheet.create({
  row: { paddingHorizontal: 14, paddingVertical: SPACING.md },
  stepper: { width: '56%', minWidth: 148 },
  wideStepper: { width: 190 },
});
