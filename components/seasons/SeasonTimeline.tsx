import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { describeObservation } from '@/components/observations/observation-text';
import { PhotoButton } from '@/components/observations/PhotoButton';
import { AppText } from '@/components/ui/AppText';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { SectionedList } from '@/components/ui/SectionedList';
import { useFormatter, useToday } from '@/contexts/ServicesContext';
import { isSownBy } from '@/domain/batch-dates';
import { groupBy } from '@/domain/collections';
import { getMonthStart } from '@/domain/dates';
import { formatCount, formatInteger, joinDetails } from '@/domain/text';
import type { TimelineEntry } from '@/domain/timeline';
import { useQuery } from '@/hooks/useQuery';
import type { CalendarDate, Season } from '@/types/records';

import { SeasonViewEmptyState } from './SeasonViewEmptyState';

interface SeasonTimelineProps {
  header: ReactElement;
  season: Season;
}

export function SeasonTimeline({
  header,
  season,
}: SeasonTimelineProps): ReactElement {
  const formatter = useFormatter();
  const today = useToday();
  const query = useQuery(
    services => services.seasonQueries.getTimeline(season.id),
    season.id
  );
  const sections = useMemo(
    () =>
      [...groupBy(query.data ?? [], entry => getMonthStart(entry.date))].map(
        ([monthStart, items]) => ({
          title: formatter.formatMonthYear(monthStart),
          items,
        })
      ),
    [query.data, formatter]
  );
  return (
    <SectionedList
      sections={sections}
      getItemKey={entry => entry.id}
      renderItem={entry => (
        <TimelineRow entry={entry} referenceDate={season.archivedAt ?? today} />
      )}
      ListHeaderComponent={header}
      ListEmptyComponent={
        <QueryContent query={query}>
          {() => <SeasonViewEmptyState />}
        </QueryContent>
      }
    />
  );
}

interface TimelineRowProps {
  entry: TimelineEntry;
  /** A later sowing is shown as planned. */
  referenceDate: CalendarDate;
}

function TimelineRow({ entry, referenceDate }: TimelineRowProps): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { batch, date } = entry;

  function renderRow(
    icon: ReactElement,
    title: string,
    detail: string
  ): ReactElement {
    return (
      <ListRow
        leading={
          <>
            <View style={styles.date}>
              <AppText variant="cardTitle" isCompact>
                {Number(date.slice(8))}
              </AppText>
              <AppText
                variant="small"
                color="textSecondary"
                maxFontSizeMultiplier={1}
              >
                {formatter.formatWeekday(date, 'short')}
              </AppText>
            </View>
            {icon}
          </>
        }
        title={title}
        detail={detail}
        detailLineCount={4}
        accessory={null}
        accessoryLabel={formatter.formatLongDate(date)}
        control={
          entry.kind === 'observation' && (
            <PhotoButton observation={entry.observation} />
          )
        }
        onPress={
          batch
            ? () => navigation.navigate('BatchDetail', { batchId: batch.id })
            : undefined
        }
      />
    );
  }

  switch (entry.kind) {
    case 'batch': {
      const { variety, seedQuantity, location } = entry.batch;
      const seedsText = `${formatCount(seedQuantity, 'seed')} ${isSownBy(entry.batch, referenceDate) ? 'sown' : 'planned'}`;
      return renderRow(
        <IconDisc icon="arrow-down" size={28} />,
        variety,
        joinDetails(seedsText, location)
      );
    }
    case 'observation': {
      const countText = `${formatInteger(entry.observation.sproutedCount)} sprouted`;
      return renderRow(
        <IconDisc icon="leaf" tone="germination" size={28} />,
        entry.batch.variety,
        joinDetails(countText, describeObservation(entry.observation))
      );
    }
    case 'task': {
      const isCompleted = entry.task.completedAt !== null;
      return renderRow(
        <IconDisc
          icon={isCompleted ? 'checkmark' : 'ellipse-outline'}
          tone={isCompleted ? 'success' : 'neutral'}
          size={28}
        />,
        entry.task.title,
        joinDetails(isCompleted ? 'Done' : 'Not done', batch?.variety)
      );
    }
  }
}

const styles = StyleSheet.create({
  date: { minWidth: 28, alignItems: 'center' },
});
