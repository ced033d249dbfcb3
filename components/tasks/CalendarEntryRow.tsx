import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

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

  const isWindow = entry.kind === 'window';
  return (
    <ListRow
      leading={
        <IconDisc
          icon={isWindow ? 'leaf' : 'flag'}
          tone={isWindow ? 'germination' : 'success'}
          size={DISC_SIZE}
        />
      }
      title={isWindow ? WINDOW_TITLES[entry.phase] : 'Transplant'}
      detail={joinDetails(entry.batch.variety, entry.batch.location)}
      accessory={null}
      onPress={() =>
        navigation.navigate('BatchDetail', { batchId: entry.batch.id })
      }
    />
  );
}
