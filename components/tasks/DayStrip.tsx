import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';

import type { CalendarDay } from '@/domain/calendar';
import { MIN_TOUCH_SIZE } from '@/theme/layout';
import type { CalendarDate } from '@/types/records';

import { CalendarDayCell } from './CalendarDayCell';

export interface DaySelectorProps {
  /** One whole month. */
  days: readonly CalendarDay[];
  selectedDate: CalendarDate;
  onSelect: (date: CalendarDate) => void;
}

export function DayStrip({
  days,
  selectedDate,
  onSelect,
}: DaySelectorProps): ReactElement {
  const scrollView = useRef<ScrollView>(null);
  const [width, setWidth] = useState(0);
  const scrollOffset = useRef(0);
  const selectedIndex = days.findIndex(day => day.date === selectedDate);

  // Centres a selected day that is out of view. A tapped day stays under the thumb.
  useEffect(() => {
    const center = (selectedIndex + 0.5) * MIN_TOUCH_SIZE;
    const isVisible =
      center > scrollOffset.current && center < scrollOffset.current + width;
    if (width === 0 || selectedIndex < 0 || isVisible) return;
    scrollView.current?.scrollTo({
      x: Math.max(0, center - width / 2),
      animated: false,
    });
  }, [selectedIndex, width]);

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      showsHorizontalScrollIndicator={false}
      scrollEventThrottle={50}
      onScroll={event =>
        (scrollOffset.current = event.nativeEvent.contentOffset.x)
      }
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
    >
      {days.map(day => (
        <View key={day.date} style={styles.day}>
          <CalendarDayCell
            day={day}
            isSelected={day.date === selectedDate}
            hasWeekday
            onSelect={onSelect}
          />
        </View>
      ))}
    </ScrollView>
  );
}

const styles = StyleSheet.create({ day: { width: MIN_TOUCH_SIZE } });
