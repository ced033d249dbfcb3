import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { describeRate, RateRing } from '@/components/charts/RateRing';
import { Button } from '@/components/ui/Button';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { useFormatter } from '@/contexts/ServicesContext';
import {
  calculateBatchDates,
  countDaysToTransplant,
} from '@/domain/batch-dates';
import type { BatchSummary } from '@/domain/batch-summary';
import { describeWindowProgress } from '@/domain/batch-text';
import {
  capitalizeText,
  formatCount,
  formatDayDistance,
  joinDetails,
} from '@/domain/text';

export function WindowBatchRow({
  summary,
}: {
  summary: BatchSummary;
}): ReactElement {
  const navigation = useNavigation();
  const { id: batchId, variety } = summary.batch;
  return (
    <ListRow
      leading={<RateRing ratePct={summary.germinationRatePct} />}
      title={variety}
      detail={describeWindowProgress(summary)}
      accessoryLabel={describeRate(summary.germinationRatePct)}
      control={
        <Button
          label="Count"
          accessibilityLabel={`Count ${variety}`}
          variant="secondary"
          isSmall
          onPress={() => navigation.navigate('ObservationEditor', { batchId })}
        />
      }
      onPress={() => navigation.navigate('BatchDetail', { batchId })}
    />
  );
}

export function TransplantBatchRow({
  summary,
}: {
  summary: BatchSummary;
}): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { batch } = summary;
  const { transplantDate } = calculateBatchDates(batch);
  const daysLeft = countDaysToTransplant(batch, summary.dayNumber) ?? 0;
  const dueText =
    daysLeft < 0
      ? `${formatCount(-daysLeft, 'day')} late`
      : capitalizeText(formatDayDistance(daysLeft));
  return (
    <ListRow
      leading={<RateRing ratePct={summary.germinationRatePct} />}
      title={batch.variety}
      detail={joinDetails(
        transplantDate && formatter.formatShortDate(transplantDate),
        batch.location
      )}
      accessory={
        <Pill label={dueText} tone={daysLeft < 0 ? 'danger' : 'success'} />
      }
      accessoryLabel={dueText}
      onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
    />
  );
}
