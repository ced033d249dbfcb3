import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { MARK_LABELS } from '@/components/charts/Legend';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { useFormatter } from '@/contexts/ServicesContext';
import type { CalendarEntry } from '@/domain/calendar';
import { joinDetails } from '@/domain/text';

import { TaskRow } from './TaskRow';

const WINDOW_TITLES = {
  start: 'Window opens',
  middle: 'In its window',
  end: 'Window ends',
};
const BATCH_ENTRY_ICONS = {
  sowing: { icon: 'arrow-down', tone: 'primary' },
  window: { icon: 'leaf', tone: 'germination' },
  transplant: { icon: 'flag', tone: 'success' },
} as const;
const DISC_SIZE = 26;

export function CalendarEntryRow({
  entry,
}: {
  entry: CalendarEntry;
}): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();

  if (entry.kind === 'task' || entry.kind === 'repeat') {
    const { task, batch } = entry;
    const openTask = (): void =>
      navigation.navigate('TaskEditor', { taskId: task.id });
    if (entry.kind === 'task')
      return <TaskRow item={entry} onPress={openTask} />;
    return (
      <ListRow
        leading={<IconDisc icon="repeat" size={DISC_SIZE} />}
        title={task.title}
        detail={joinDetails(
          formatter.formatTime(task.dueAt),
          batch?.variety,
          'Upcoming repeat'
        )}
        accessory={null}
        onPress={openTask}
      />
    );
  }

  return (
    <ListRow
      leading={<IconDisc {...BATCH_ENTRY_ICONS[entry.kind]} size={DISC_SIZE} />}
      title={
        entry.kind === 'window'
          ? WINDOW_TITLES[entry.phase]
          : MARK_LABELS[entry.kind]
      }
      detail={joinDetails(entry.batch.variety, entry.batch.location)}
      accessory={null}
      onPress={() =>
        navigation.navigate('BatchDetail', { batchId: entry.batch.id })
      }
    />
  );
}
