import type { ReactElement, ReactNode } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { FLOATING_BUTTON_CLEARANCE } from '@/components/ui/FloatingAddButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionedList } from '@/components/ui/SectionedList';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { useFormatter, useToday } from '@/contexts/ServicesContext';
import type { CalendarEntry } from '@/domain/calendar';
import { getMonthStart } from '@/domain/dates';
import { useQuery } from '@/hooks/useQuery';
import type { CalendarDate } from '@/types/records';

import { CalendarCard } from './CalendarCard';
import { CalendarEntryRow } from './CalendarEntryRow';

function getEntryKey(entry: CalendarEntry): string {
  return `${entry.kind}/${'task' in entry ? entry.task.id : entry.batch.id}`;
}

interface TaskCalendarProps {
  header: ReactNode;
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

/** The calendar and the list of the selected day. Today's list starts with what is overdue. */
export function TaskCalendar({
  header,
  selectedDate,
  onSelect,
}: TaskCalendarProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const monthStart = getMonthStart(selectedDate);
  const query = useQuery(
    services => services.taskQueries.getCalendarMonth(monthStart),
    monthStart
  );
  const isToday = selectedDate === today;
  const dayHeader = {
    title: formatter.formatFullDate(selectedDate),
    action: isToday
      ? undefined
      : { label: 'Back to today', onPress: () => onSelect(today) },
  };

  return (
    <QueryContent query={query}>
      {({ days, overdueTasks }) => {
        // Undefined while the newly selected month loads.
        const entries = days.find(day => day.date === selectedDate)?.entries;
        const overdueEntries = overdueTasks.map((item): CalendarEntry => ({
          kind: 'task',
          ...item,
        }));
        return (
          <SectionedList
            sections={[
              { title: 'Overdue', items: isToday ? overdueEntries : [] },
              { ...dayHeader, items: entries ?? [] },
            ]}
            getItemKey={getEntryKey}
            renderItem={entry => <CalendarEntryRow entry={entry} />}
            bottomPadding={FLOATING_BUTTON_CLEARANCE}
            ListHeaderComponent={
              <Column gap="md">
                {header}
                <CalendarCard
                  days={days}
                  selectedDate={selectedDate}
                  onSelect={onSelect}
                />
              </Column>
            }
            ListFooterComponent={
              entries?.length === 0 ? (
                <>
                  <SectionHeader {...dayHeader} />
                  <Card>
                    <AppText color="textSecondary">
                      Nothing planned. Tap + to add a task for this day.
                    </AppText>
                  </Card>
                </>
              ) : null
            }
          />
        );
      }}
    </QueryContent>
  );
}
