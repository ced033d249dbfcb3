import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeObservation } from '@/components/observations/observation-text';
import { PhotoButton } from '@/components/observations/PhotoButton';
import { AppText } from '@/components/ui/AppText';
import { RowGroup } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Column } from '@/components/ui/Stack';
import { useFormatter } from '@/contexts/ServicesContext';
import { calculateDayNumber } from '@/domain/batch-dates';
import type { BatchSummary } from '@/domain/batch-summary';
import { formatCount, formatCountChange, formatInteger } from '@/domain/text';
import type { TimelineEntry } from '@/domain/timeline';
import { SPACING } from '@/theme/layout';

interface BatchTimelineRowProps {
  entry: TimelineEntry;
  summary: BatchSummary;
}

export function BatchTimelineRow({
  entry,
  summary,
}: BatchTimelineRowProps): ReactElement {
  const formatter = useFormatter();
  const dayNumber = calculateDayNumber(summary.batch, entry.date);
  return (
    <View style={styles.row}>
      <View accessible style={styles.date}>
        {dayNumber !== null && dayNumber >= 0 && (
          <AppText
            variant="captionStrong"
            isCompact
          >{`Day ${dayNumber}`}</AppText>
        )}
        <AppText variant="small" color="textSecondary" isCompact>
          {formatter.formatShortDate(entry.date)}
        </AppText>
      </View>
      <Column isFlexible>
        <RowGroup>
          <EntryContent entry={entry} summary={summary} />
        </RowGroup>
      </Column>
    </View>
  );
}

function EntryContent({
  entry,
  summary: { batch, dayNumber, isReadOnly },
}: BatchTimelineRowProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();

  if (entry.kind === 'batch') {
    const isSown = dayNumber !== null && dayNumber >= 0;
    return (
      <ListRow
        leading={<IconDisc icon="arrow-down" size={28} />}
        title={`${formatCount(batch.seedQuantity, 'seed')} ${isSown ? 'sown' : 'planned'}`}
      />
    );
  }

  if (entry.kind === 'task') {
    return (
      <ListRow
        leading={<IconDisc icon="checkmark" tone="success" size={28} />}
        title={entry.task.title}
        detail={`Done at ${formatter.formatTime(entry.instant)}`}
        accessory={null}
        onPress={
          isReadOnly
            ? undefined
            : () => navigation.navigate('TaskEditor', { taskId: entry.id })
        }
      />
    );
  }

  const { observation, countChange } = entry;
  return (
    <ListRow
      title={`${formatInteger(observation.sproutedCount)} sprouted`}
      titleBadge={
        countChange !== 0 && (
          <Pill
            label={formatCountChange(countChange)}
            tone={countChange > 0 ? 'success' : 'danger'}
          />
        )
      }
      detail={
        describeObservation(observation) ||
        formatter.formatTime(observation.observedAt)
      }
      accessory={null}
      control={<PhotoButton observation={observation} />}
      onPress={
        isReadOnly
          ? undefined
          : () =>
              navigation.navigate('ObservationEditor', {
                batchId: batch.id,
                observationId: observation.id,
              })
      }
    />
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', gap: SPACING.sm, paddingBottom: SPACING.sm },
  date: { width: 60, paddingTop: SPACING.md },
});
