import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Illustration } from '@/components/illustrations/Illustration';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingAddButton';
import { SectionedList } from '@/components/ui/SectionedList';
import { usePlatform, useToday } from '@/contexts/ServicesContext';
import {
  groupByDueDate,
  type DueGroup,
  type TaskListItem,
} from '@/domain/task-list';

import { TaskRow } from './TaskRow';

const GROUP_TITLES: Record<DueGroup, string> = {
  overdue: 'Overdue',
  today: 'Today',
  tomorrow: 'Tomorrow',
  thisWeek: 'This week',
  later: 'Later',
};

interface OpenTaskListProps {
  header: ReactElement;
  /** Soonest first. */
  items: readonly TaskListItem[];
}

export function OpenTaskList({
  header,
  items,
}: OpenTaskListProps): ReactElement {
  const navigation = useNavigation();
  const groups = groupByDueDate(
    items,
    useToday(),
    usePlatform().locale.firstWeekday
  );
  const sections = [...groups].map(([group, groupItems]) => ({
    title: GROUP_TITLES[group],
    items: groupItems.map(item => ({
      item,
      hasDate: group === 'thisWeek' || group === 'later',
    })),
  }));
  return (
    <SectionedList
      sections={sections}
      getItemKey={({ item }) => item.task.id}
      renderItem={row => (
        <TaskRow
          {...row}
          onPress={() =>
            navigation.navigate('TaskEditor', { taskId: row.item.task.id })
          }
        />
      )}
      bottomPadding={FLOATING_BUTTON_CLEARANCE}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <EmptyState
          illustration={<Illustration scene="calendar" size={150} />}
          title="No open tasks"
          message="Plan watering, potting up and hardening off, and get a reminder when it’s time."
        >
          <Button
            label="Plan a task"
            icon="add"
            onPress={() => navigation.navigate('TaskEditor')}
          />
        </EmptyState>
      }
    />
  );
}
