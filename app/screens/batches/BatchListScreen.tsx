import { useNavigation } from '@react-navigation/native';
import { useMemo, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { StatusFilterChips } from '@/components/batches/StatusFilterChips';
import { SwipeableBatchCard } from '@/components/batches/SwipeableBatchCard';
import { SearchField } from '@/components/forms/SearchField';
import { Illustration } from '@/components/illustrations/Illustration';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { EmptyState } from '@/components/ui/EmptyState';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
} from '@/components/ui/FloatingAddButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { TabScreen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import { VirtualList } from '@/components/ui/VirtualList';
import { matchesStatusFilter, type BatchListItem } from '@/domain/batch-list';
import { formatSeasonTitle } from '@/domain/seasons';
import { formatBatchCount, joinDetails } from '@/domain/text';
import { useBatchSearch } from '@/hooks/useBatchSearch';
import { useQuery } from '@/hooks/useQuery';
import { useViewStore } from '@/hooks/useViewStore';
import { SPACING } from '@/theme/layout';

export function BatchListScreen(): ReactElement {
  const includeArchived = useViewStore(state => state.includeArchived);
  const query = useQuery(
    services => services.batchQueries.getBatchList(includeArchived),
    includeArchived
  );
  const subtitle = query.data
    ? joinDetails(
        includeArchived
          ? 'All seasons'
          : formatSeasonTitle(query.data.activeSeason),
        formatBatchCount(query.data.items.length)
      )
    : '';
  return (
    <TabScreen title="Batches" subtitle={subtitle}>
      <QueryContent query={query}>
        {({ items, hasAnyBatch }) =>
          hasAnyBatch ? (
            <FilteredBatchList items={items} />
          ) : (
            <ScrollBody>
              <EmptySeasonState />
            </ScrollBody>
          )
        }
      </QueryContent>
    </TabScreen>
  );
}

function FilteredBatchList({
  items,
}: {
  items: readonly BatchListItem[];
}): ReactElement {
  const navigation = useNavigation();
  const { searchText, statusFilter, includeArchived } = useViewStore();
  const result = useBatchSearch(items, searchText);
  const visibleItems = useMemo(
    () =>
      result.items.filter(item =>
        matchesStatusFilter(item.status, statusFilter)
      ),
    [result, statusFilter]
  );
  return (
    <>
      <VirtualList
        data={visibleItems}
        keyExtractor={item => item.batch.id}
        renderItem={({ item }) => <SwipeableBatchCard item={item} />}
        keyboardDismissMode="on-drag"
        bottomPadding={FLOATING_BUTTON_CLEARANCE}
        ListHeaderComponent={
          <Column>
            <Column gap="sm">
              <SearchField
                value={searchText}
                onChange={text => useViewStore.setState({ searchText: text })}
              />
              <StatusFilterChips
                items={result.items}
                value={statusFilter}
                onChange={filter =>
                  useViewStore.setState({ statusFilter: filter })
                }
              />
            </Column>
            <SwitchRow
              label="Include archived"
              value={includeArchived}
              onChange={isOn =>
                useViewStore.setState({ includeArchived: isOn })
              }
            />
            {result.isCloseMatch && visibleItems.length > 0 && (
              <Column style={styles.notice}>
                <Banner
                  icon="sparkles"
                  message="No exact match. These are close matches."
                />
              </Column>
            )}
          </Column>
        }
        ListEmptyComponent={
          items.length === 0 && searchText === ''
            ? EmptySeasonState
            : NoMatchState
        }
      />
      {items.length > 0 && (
        <FloatingAddButton
          label="Add batch"
          onPress={() => navigation.navigate('BatchEditor')}
        />
      )}
    </>
  );
}

function EmptySeasonState(): ReactElement {
  const navigation = useNavigation();
  return (
    <EmptyState
      illustration={<Illustration scene="tray" size={160} />}
      title="Nothing sown this season"
      message="A batch is one variety, sown in one place on one day."
    >
      <Button
        label="Add batch"
        icon="add"
        onPress={() => navigation.navigate('BatchEditor')}
      />
      <Button
        label="Import a spreadsheet"
        variant="text"
        onPress={() => navigation.navigate('Import')}
      />
    </EmptyState>
  );
}

function NoMatchState(): ReactElement {
  return (
    <EmptyState
      illustration={<Illustration scene="search" size={120} />}
      title="No matching batches"
      message="Try another word or filter, or include archived batches."
    >
      <Button
        label="Show all batches"
        variant="secondary"
        onPress={() =>
          useViewStore.setState({ searchText: '', statusFilter: 'all' })
        }
      />
    </EmptyState>
  );
}

const styles = StyleSheet.create({ notice: { paddingBottom: SPACING.md } });
