import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Illustration } from '@/components/illustrations/Illustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { useFormatter } from '@/contexts/ServicesContext';
import type { TodayOverview } from '@/services/today.service';

export function NoBatchesState({
  overview,
}: {
  overview: TodayOverview;
}): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<Illustration scene="tray" />}
      title="No batches yet"
      message="Record what you sow, and Sowbook shows you when to look for sprouts and when to transplant."
    >
      <Button
        label={overview.hasAnyBatch ? 'Add a batch' : 'Add your first batch'}
        icon="add"
        onPress={() => navigation.navigate('BatchEditor')}
      />
      {!overview.hasAnyBatch && (
        <Button
          label="Restore a backup"
          variant="text"
          onPress={() => navigation.navigate('Restore')}
        />
      )}
    </EmptyState>
  );
}

export function NothingDueState({
  overview: { upcomingEvent, hasCountableBatch },
}: {
  overview: TodayOverview;
}): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  return (
    <EmptyState
      illustration={<Illustration scene="calendar" size={150} />}
      title="Nothing due"
      message={
        upcomingEvent
          ? `Next up, ${formatter.formatFullDate(upcomingEvent.date)}: ${upcomingEvent.description}`
          : 'There’s nothing coming up either.'
      }
    >
      {hasCountableBatch ? (
        <Button
          label="Check trays"
          variant="secondary"
          onPress={() => navigation.navigate('BulkObservation')}
        />
      ) : (
        <Button
          label="Add a batch"
          icon="add"
          variant="secondary"
          onPress={() => navigation.navigate('BatchEditor')}
        />
      )}
    </EmptyState>
  );
}
