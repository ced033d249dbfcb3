import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { Legend } from '@/components/charts/Legend';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter, useToday } from '@/contexts/ServicesContext';
import { addMonths, getMonthStart } from '@/domain/dates';
import { useViewStore } from '@/hooks/useViewStore';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

import { CALENDAR_MARK_KINDS } from './CalendarDayCell';
import { DayStrip, type DaySelectorProps } from './DayStrip';
import { MonthGrid } from './MonthGrid';

/** A strip of the month's days that expands to the whole month. */
export function CalendarCard(props: DaySelectorProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const isExpanded = useViewStore(state => state.isMonthExpanded);
  const monthTitle = formatter.formatMonthYear(props.selectedDate);

  function changeMonth(step: number): void {
    const monthStart = addMonths(getMonthStart(props.selectedDate), step);
    props.onSelect(monthStart === getMonthStart(today) ? today : monthStart);
  }

  return (
    <Card style={styles.card}>
      <View style={styles.header}>
        <Touchable
          label={`${monthTitle}, ${isExpanded ? 'show one row of days' : 'show the whole month'}`}
          aria-expanded={isExpanded}
          onPress={() =>
            useViewStore.setState({ isMonthExpanded: !isExpanded })
          }
          style={styles.title}
        >
          <AppText variant="section" isCompact>
            {monthTitle}
          </AppText>
          <Icon
            name={isExpanded ? 'chevron-up' : 'chevron-down'}
            size={18}
            color="textSecondary"
          />
        </Touchable>
        <IconButton
          icon="chevron-back"
          label="Previous month"
          onPress={() => changeMonth(-1)}
        />
        <IconButton
          icon="chevron-forward"
          label="Next month"
          onPress={() => changeMonth(1)}
        />
      </View>
      {isExpanded ? (
        <>
          <MonthGrid {...props} />
          <View style={styles.legend}>
            <Legend kinds={CALENDAR_MARK_KINDS} />
          </View>
        </>
      ) : (
        <DayStrip {...props} />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { padding: 0, paddingBottom: SPACING.sm, gap: 0 },
  header: { flexDirection: 'row', paddingLeft: 14, paddingTop: 2 },
  title: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.xs,
  },
  legend: { paddingHorizontal: 14, paddingVertical: SPACING.xs },
});
