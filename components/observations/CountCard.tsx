import type { ReactElement } from 'react';
import { useController, useFormContext, useWatch } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { CountStepper } from '@/components/forms/CountStepper';
import { FieldError } from '@/components/forms/FormField';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Column } from '@/components/ui/Stack';
import {
  calculateGerminationRate,
  findObservationAt,
} from '@/domain/germination';
import {
  createCountTextSchema,
  type ObservationFormValues,
} from '@/domain/schemas/observation-form';
import { abbreviateText, formatCount, formatRate } from '@/domain/text';
import { SPACING } from '@/theme/layout';
import type { Batch, Observation } from '@/types/records';

import { LowerCountNote } from './LowerCountNote';

interface CountCardProps {
  batch: Batch;
  /** The batch's other observations, oldest first. */
  otherObservations: readonly Observation[];
}

export function CountCard({
  batch,
  otherObservations,
}: CountCardProps): ReactElement {
  const { control } = useFormContext<ObservationFormValues>();
  const {
    field: { value: countText, onChange: setCountText },
    fieldState,
  } = useController({ control, name: 'sproutedCount' });
  const observedAt = useWatch({ control, name: 'observedAt' });
  const count = createCountTextSchema(batch.seedQuantity).safeParse(
    countText
  ).data;
  const previousCount = findObservationAt(
    otherObservations,
    observedAt
  )?.sproutedCount;
  const countChange =
    count === undefined || previousCount === undefined
      ? 0
      : count - previousCount;

  return (
    <Card style={styles.card}>
      <AppText
        variant="overline"
        color="textSecondary"
        isControl
        isCentered
      >{`${abbreviateText(batch.variety, 30)} · total sprouted so far`}</AppText>
      <Column style={styles.stepper}>
        <CountStepper
          label="Sprouted count"
          value={countText}
          maximum={batch.seedQuantity}
          isLarge
          onChange={setCountText}
        />
      </Column>
      <Column gap="xs" style={styles.notes}>
        <AppText variant="caption" color="textSecondary" isCentered>
          {`of ${formatCount(batch.seedQuantity, 'seed')}`}
          {count !== undefined && (
            <>
              {' · '}
              <AppText variant="captionStrong" color="successText">
                {formatRate(
                  calculateGerminationRate(count, batch.seedQuantity)
                )}
              </AppText>
            </>
          )}
          {countChange > 0 && ` · ${countChange} more than before`}
        </AppText>
        <LowerCountNote count={count} previousCount={previousCount} />
        <FieldError message={fieldState.error?.message} />
      </Column>
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: SPACING.lg },
  stepper: { width: '100%', maxWidth: 300, alignSelf: 'center' },
  notes: { alignItems: 'center' },
});
