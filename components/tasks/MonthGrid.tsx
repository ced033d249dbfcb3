import { createContext, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Calendar, type DateData } from 'react-native-calendars';

import { AppText } from '@/components/ui/AppText';
import { useFormatter, usePlatform } from '@/contexts/ServicesContext';
import { addDays } from '@/domain/dates';
import { useRequiredContext } from '@/hooks/useRequiredContext';
import { SPACING } from '@/theme/layout';

import { CalendarDayCell } from './CalendarDayCell';
import type { DaySelectorProps } from './DayStrip';

const ANY_SUNDAY = '2023-01-01';
const CALENDAR_THEME = {
  calendarBackground: 'transparent',
  weekVerticalMargin: 0,
};

// Calendar memoises its days, so the cells get their state from a context.
const MonthGridContext = createContext<DaySelectorProps | null>(null);

export function MonthGrid(props: DaySelectorProps): ReactElement {
  const monthStart = props.days[0]?.date ?? props.selectedDate;
  return (
    <MonthGridContext value={props}>
      <Calendar
        key={monthStart}
        initialDate={monthStart}
        firstDay={usePlatform().locale.firstWeekday}
        hideExtraDays
        theme={CALENDAR_THEME}
        customHeader={WeekdayHeader}
        dayComponent={GridDay}
      />
    </MonthGridContext>
  );
}

function WeekdayHeader(): ReactElement {
  const formatter = useFormatter();
  const { firstWeekday } = usePlatform().locale;
  return (
    <View aria-hidden style={styles.weekdays}>
      {Array.from({ length: 7 }, (_, index) => (
        <AppText
          key={index}
          variant="smallStrong"
          color="textSecondary"
          isCentered
          isCompact
          style={styles.weekday}
        >
          {formatter.formatWeekday(
            addDays(ANY_SUNDAY, firstWeekday + index),
            'narrow'
          )}
        </AppText>
      ))}
    </View>
  );
}

function GridDay({ date }: { date?: DateData }): ReactElement | null {
  const { days, selectedDate, onSelect } = useRequiredContext(
    MonthGridContext,
    'MonthGridContext'
  );
  const day = date && days[date.day - 1];
  if (!day) return null;
  return (
    <CalendarDayCell
      day={day}
      isSelected={day.date === selectedDate}
      onSelect={onSelect}
    />
  );
}

const styles = StyleSheet.create({
  weekdays: { flexDirection: 'row', paddingBottom: SPACING.xs },
  weekday: { flex: 1 },
});
