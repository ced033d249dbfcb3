import { memo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Mark, MARK_LABELS } from '@/components/charts/Legend';
import { AppText } from '@/components/ui/AppText';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter, useToday } from '@/contexts/ServicesContext';
import { createStyleHook } from '@/contexts/ThemeContext';
import type { CalendarDay } from '@/domain/calendar';
import { joinLabelParts } from '@/domain/text';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';
import type { CalendarDate } from '@/types/records';

export const CALENDAR_MARK_KINDS = [
  'task',
  'repeat',
  'sowing',
  'window',
  'transplant',
] as const;
const CIRCLE_SIZE = 34;

interface CalendarDayCellProps {
  day: CalendarDay;
  isSelected: boolean;
  hasWeekday?: boolean;
  onSelect: (date: CalendarDate) => void;
}

export const CalendarDayCell = memo(function CalendarDayCell({
  day: { date, entries },
  isSelected,
  hasWeekday,
  onSelect,
}: CalendarDayCellProps): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const isToday = date === useToday();
  const markKinds = CALENDAR_MARK_KINDS.filter(kind =>
    entries.some(entry => entry.kind === kind)
  );
  const label = [
    formatter.formatFullDate(date),
    isToday && 'today',
    ...markKinds.map(kind => MARK_LABELS[kind]),
  ];
  return (
    <Touchable
      label={joinLabelParts(label)}
      aria-selected={isSelected}
      onPress={() => onSelect(date)}
      style={styles.cell}
    >
      {hasWeekday && (
        <AppText
          variant="small"
          color="textSecondary"
          isCompact
          style={styles.weekday}
        >
          {formatter.formatWeekday(date, 'short')}
        </AppText>
      )}
      <View
        style={[
          styles.circle,
          isToday && styles.today,
          isSelected && styles.selected,
        ]}
      >
        <AppText
          variant="bodyStrong"
          color={isSelected ? 'onPrimary' : 'text'}
          isCompact
        >
          {Number(date.slice(8))}
        </AppText>
      </View>
      <View style={styles.marks}>
        {markKinds.map(kind => (
          <Mark key={kind} kind={kind} />
        ))}
      </View>
    </Touchable>
  );
});

const useStyles = createStyleHook(colors => ({
  cell: {
    alignSelf: 'stretch',
    minHeight: MIN_TOUCH_SIZE,
    alignItems: 'center',
  },
  weekday: { marginBottom: 2 },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.surface,
  },
  today: { borderColor: colors.primary },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  marks: { height: 12, flexDirection: 'row', alignItems: 'center', gap: 1.5 },
}));
