import { useNavigation } from '@react-navigation/native';
import { useCallback, useState, type ReactElement } from 'react';

import { OpenTaskList } from '@/components/tasks/OpenTaskList';
import { ReminderBanner } from '@/components/tasks/ReminderBanner';
import { TaskCalendar } from '@/components/tasks/TaskCalendar';
import { FloatingAddButton } from '@/components/ui/FloatingAddButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { TabScreen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { useToday } from '@/contexts/ServicesContext';
import { formatInteger } from '@/domain/text';
import { useQuery } from '@/hooks/useQuery';
import { useViewStore } from '@/hooks/useViewStore';
import type { CalendarDate } from '@/types/records';

const VIEW_OPTIONS = [
  { value: 'calendar', label: 'Calendar' },
  { value: 'list', label: 'All open' },
] as const;

export function TasksScreen(): ReactElement {
  const navigation = useNavigation();
  const today = useToday();
  const taskView = useViewStore(state => state.taskView);
  // A selection lasts for the day on which it was made.
  const [selection, setSelection] = useState({ date: today, madeOn: today });
  const selectedDate = selection.madeOn === today ? selection.date : today;
  const selectDate = useCallback(
    (date: CalendarDate) => setSelection({ date, madeOn: today }),
    [today]
  );
  const query = useQuery(services => services.taskQueries.listOpenTasks());

  const header = (
    <Column gap="md">
      <SegmentedControl
        label="View"
        options={VIEW_OPTIONS}
        value={taskView}
        onChange={view => useViewStore.setState({ taskView: view })}
      />
      <ReminderBanner tasks={query.data?.map(item => item.task) ?? []} />
    </Column>
  );
  return (
    <TabScreen
      title="Tasks"
      subtitle={query.data ? `${formatInteger(query.data.length)} open` : ''}
    >
      {taskView === 'calendar' ? (
        <TaskCalendar
          header={header}
          selectedDate={selectedDate}
          onSelect={selectDate}
        />
      ) : (
        <QueryContent query={query}>
          {items => <OpenTaskList header={header} items={items} />}
        </QueryContent>
      )}
      <FloatingAddButton
        label="Add task"
        onPress={() =>
          navigation.navigate('TaskEditor', {
            dueDate: taskView === 'calendar' ? selectedDate : today,
          })
        }
      />
    </TabScreen>
  );
}
