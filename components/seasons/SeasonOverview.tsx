import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { View } from 'react-native';

import { Legend } from '@/components/charts/Legend';
import { PhaseBar } from '@/components/charts/PhaseBar';
import { AppText } from '@/components/ui/AppText';
import { CardSegment } from '@/components/ui/Card';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { VirtualList } from '@/components/ui/VirtualList';
import { useFormatter, useToday } from '@/contexts/ServicesContext';
import { createStyleHook } from '@/contexts/ThemeContext';
import type { BatchSummary } from '@/domain/batch-summary';
import { describeSowing } from '@/domain/batch-text';
import { countDaysBetween, getYear } from '@/domain/dates';
import { calculateMonthAxis, type MonthAxis } from '@/domain/month-axis';
import { describeRate, formatRate } from '@/domain/text';
import type { SeasonReport } from '@/services/season-query.service';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';
import type { CalendarDate } from '@/types/records';

import { SeasonViewEmptyState } from './SeasonViewEmptyState';

/** The axis is repeated this often, so that one is on screen in a long season. */
const ROWS_PER_AXIS = 10;

interface SeasonOverviewProps {
  header: ReactElement;
  report: SeasonReport;
}

/** One phase bar per batch, on a month axis. */
export function SeasonOverview({
  header,
  report: { season, summaries },
}: SeasonOverviewProps): ReactElement {
  const styles = useStyles();
  const currentDate = useToday();
  const today = season.archivedAt === null ? currentDate : null;
  const axis = useMemo(
    () =>
      calculateMonthAxis(
        summaries.map(({ batch }) => batch),
        today
      ),
    [summaries, today]
  );
  return (
    <VirtualList
      data={summaries}
      keyExtractor={({ batch }) => batch.id}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={SeasonViewEmptyState}
      renderItem={({ item, index }) => {
        const isLast = index === summaries.length - 1;
        return (
          <CardSegment isFirst={index === 0} isLast={isLast} hasDivider={false}>
            {axis && index % ROWS_PER_AXIS === 0 && item.batch.sowDate && (
              <MonthLabels axis={axis} />
            )}
            <OverviewRow summary={item} axis={axis} today={today} />
            {isLast && axis && (
              <View style={styles.legend}>
                <Legend
                  kinds={
                    today
                      ? ['window', 'transplant', 'today']
                      : ['window', 'transplant']
                  }
                />
              </View>
            )}
          </CardSegment>
        );
      }}
    />
  );
}

function MonthLabels({ axis }: { axis: MonthAxis }): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const years = axis.ticks.map(tick => getYear(tick.date));
  const hasSeveralYears = new Set(years).size > 1;
  return (
    <View
      aria-hidden
      style={[styles.axis, hasSeveralYears && styles.axisWithYears]}
    >
      {axis.ticks.map(({ date, dayIndex }, index) => (
        <View
          key={date}
          style={[
            styles.tick,
            { left: `${(dayIndex / axis.dayCount) * 100}%` },
          ]}
        >
          <AppText
            variant="overline"
            color="textSecondary"
            maxFontSizeMultiplier={1}
            numberOfLines={1}
          >
            {formatter.formatMonth(date)}
          </AppText>
          {hasSeveralYears && years[index] !== years[index - 1] && (
            <AppText
              variant="small"
              color="textSecondary"
              maxFontSizeMultiplier={1}
            >
              {years[index]}
            </AppText>
          )}
        </View>
      ))}
    </View>
  );
}

interface OverviewRowProps {
  summary: BatchSummary;
  axis: MonthAxis | null;
  today: CalendarDate | null;
}

function OverviewRow({ summary, axis, today }: OverviewRowProps): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { batch, germinationRatePct } = summary;
  const sowingText = describeSowing(summary, useFormatter());
  return (
    <Touchable
      label={`${batch.variety}, ${sowingText}, ${describeRate(germinationRatePct)}`}
      onPress={() => navigation.navigate('BatchDetail', { batchId: batch.id })}
      style={styles.row}
    >
      <Row isSpread>
        <AppText variant="label" numberOfLines={1}>
          {batch.variety}
        </AppText>
        <AppText variant="caption" color="textSecondary" style={styles.rate}>
          {formatRate(germinationRatePct)}
        </AppText>
      </Row>
      {axis && batch.sowDate ? (
        <PhaseBar
          offsets={batch}
          dayCount={axis.dayCount}
          sowDayIndex={countDaysBetween(axis.startDate, batch.sowDate)}
          todayIndex={today ? countDaysBetween(axis.startDate, today) : null}
        />
      ) : (
        <AppText variant="small" color="textSecondary">
          {sowingText}
        </AppText>
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  header: { paddingBottom: SPACING.md },
  axis: {
    height: 16,
    marginHorizontal: 14,
    marginTop: 14,
    marginBottom: SPACING.xs,
  },
  axisWithYears: { height: 32 },
  tick: {
    position: 'absolute',
    paddingLeft: SPACING.xs,
    borderLeftWidth: 1,
    borderLeftColor: colors.borderStrong,
  },
  row: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 14,
    paddingVertical: 6,
  },
  rate: { flexShrink: 0 },
  legend: { padding: 14, paddingTop: SPACING.sm },
}));
