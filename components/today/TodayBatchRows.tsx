import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { RateRing } from '@/components/charts/RateRing';
import { Button } from '@/components/ui/Button';
import { IconButton } from '@/components/ui/IconButton';
import { IconDisc } from '@/components/ui/IconDisc';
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
  describeRate,
  capitalizeText,
  formatCount,
  formatDayDistance,
  joinDetails,
} from '@/domain/text';
import { useAction } from '@/hooks/useAction';
import { useBatchActions } from '@/hooks/useBatchActions';

export function SowingBatchRow({
  summary: { batch },
}: {
  summary: BatchSummary;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <ListRow
      leading={<IconDisc icon="arrow-down" size={48} />}
      title={batch.variety}
      detail={joinDetails(
        formatCount(batch.seedQuantity, 'seed'),
        batch.location
      )}
      onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
    />
  );
}

interface WindowBatchRowProps {
  summary: BatchSummary;
  hasLocation: boolean;
}

export function WindowBatchRow({
  summary,
  hasLocation,
}: WindowBatchRowProps): ReactElement {
  const navigation = useNavigation();
  const { id: batchId, variety, location } = summary.batch;
  return (
    <ListRow
      leading={<RateRing ratePct={summary.germinationRatePct} />}
      title={variety}
      detail={joinDetails(
        hasLocation && location,
        describeWindowProgress(summary)
      )}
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
  const runAction = useAction();
  const { markDone } = useBatchActions();
  const { batch } = summary;
  const { transplantDate } = calculateBatchDates(batch);
  const daysLeft = countDaysToTransplant(batch, summary.dayNumber) ?? 0;
  const dueText =
    daysLeft < 0
      ? `${formatCount(-daysLeft, 'day')} late`
      : capitalizeText(formatDayDistance(daysLeft));
  const isDue = daysLeft <= 0;
  const pill = (
    <Pill label={dueText} tone={daysLeft < 0 ? 'danger' : 'success'} />
  );
  return (
    <ListRow
      leading={<RateRing ratePct={summary.germinationRatePct} />}
      title={batch.variety}
      detail={joinDetails(
        transplantDate && formatter.formatShortDate(transplantDate),
        batch.location
      )}
      titleBadge={isDue && pill}
      accessory={!isDue && pill}
      accessoryLabel={dueText}
      control={
        isDue && (
          <IconButton
            icon="checkmark-done"
            label={`Mark ${batch.variety} done`}
            isOutlined
            onPress={() => runAction(() => markDone(batch))}
          />
        )
      }
      onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
    />
  );
}
