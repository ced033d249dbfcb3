import type { ReactElement } from 'react';
import { View, type DimensionValue, type ViewStyle } from 'react-native';

import { createStyleHook } from '@/contexts/ThemeContext';
import { hasWindow } from '@/domain/batch-dates';
import { RADIUS } from '@/theme/layout';
import type { DayOffsets } from '@/types/records';

const BAR_HEIGHT = 8;
const MARKER_HEIGHT = 16;

interface PhaseBarProps {
  offsets: DayOffsets;
  /** The days that the full width stands for. */
  dayCount: number;
  /** Positions on that axis, in days. */
  sowDayIndex: number;
  todayIndex: number | null;
}

/** The wait, the germination window, growth and the transplant date. The row around it has the text. */
export function PhaseBar({
  offsets,
  dayCount,
  sowDayIndex,
  todayIndex,
}: PhaseBarProps): ReactElement {
  const styles = useStyles();
  const { germStartDays, germEndDays, transplantDays } = offsets;
  const toPercent = (days: number): DimensionValue =>
    `${(days / dayCount) * 100}%`;
  const getSpan = (startDay: number, endDay: number): ViewStyle => ({
    left: toPercent(sowDayIndex + startDay),
    width: toPercent(endDay - startDay),
  });
  return (
    <View aria-hidden style={styles.bar}>
      <View style={styles.baseline} />
      <View style={[styles.phase, styles.waiting, getSpan(0, germEndDays)]} />
      {transplantDays !== null && transplantDays > germStartDays && (
        <View
          style={[
            styles.phase,
            styles.growing,
            getSpan(germStartDays, transplantDays),
          ]}
        />
      )}
      {hasWindow(offsets) && (
        <View
          style={[
            styles.phase,
            styles.window,
            getSpan(germStartDays, germEndDays),
          ]}
        />
      )}
      {transplantDays !== null && (
        <View
          style={[
            styles.phase,
            styles.transplant,
            getSpan(transplantDays, transplantDays),
          ]}
        />
      )}
      {todayIndex !== null && (
        <View style={[styles.today, { left: toPercent(todayIndex) }]} />
      )}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  bar: { height: MARKER_HEIGHT, justifyContent: 'center' },
  baseline: { height: 1, backgroundColor: colors.border },
  phase: {
    position: 'absolute',
    minWidth: BAR_HEIGHT,
    height: BAR_HEIGHT,
    borderRadius: RADIUS.round,
  },
  waiting: { backgroundColor: colors.border },
  window: { backgroundColor: colors.germination },
  growing: { backgroundColor: colors.growthBar },
  transplant: {
    marginLeft: -BAR_HEIGHT / 2,
    borderRadius: 2,
    backgroundColor: colors.success,
    transform: [{ rotate: '45deg' }],
  },
  today: {
    position: 'absolute',
    width: 3,
    height: MARKER_HEIGHT,
    marginLeft: -1.5,
    borderRadius: 2,
    backgroundColor: colors.text,
  },
}));
