import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/forms/SearchField';
import { BottomSheet } from '@/components/modals/BottomSheet';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { VirtualList } from '@/components/ui/VirtualList';
import { useFormatter } from '@/contexts/ServicesContext';
import type { BatchListItem } from '@/domain/batch-list';
import { describeSowing } from '@/domain/batch-text';
import { toLocalDate } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { useBatchSearch } from '@/hooks/useBatchSearch';
import { SPACING } from '@/theme/layout';
import type { Batch } from '@/types/records';

interface BatchPickerSheetProps {
  items: readonly BatchListItem[];
  onClose: (batch: Batch | null) => void;
}

export function BatchPickerSheet({
  items,
  onClose,
}: BatchPickerSheetProps): ReactElement {
  const formatter = useFormatter();
  const [searchText, setSearchText] = useState('');
  const result = useBatchSearch(items, searchText);

  function describeBatch(item: BatchListItem): string {
    const { batch, status, earliestOpenTask } = item;
    // The planned batches of a succession differ only in their task.
    const plannedTask = status === 'planned' ? earliestOpenTask : null;
    return joinDetails(
      batch.location,
      plannedTask
        ? `Planned for ${formatter.formatShortDate(toLocalDate(plannedTask.dueAt))}`
        : describeSowing(item, formatter),
      status === 'done' && 'Done'
    );
  }

  return (
    <BottomSheet
      title="Choose a batch"
      isFullHeight
      onDismiss={() => onClose(null)}
    >
      <View style={styles.search}>
        <SearchField value={searchText} onChange={setSearchText} />
      </View>
      <VirtualList
        data={result.items}
        keyExtractor={({ batch }) => batch.id}
        contentContainerStyle={styles.list}
        ListEmptyComponent={
          <AppText color="textSecondary" isCentered style={styles.empty}>
            {items.length === 0
              ? 'Add a batch first, then link tasks to it.'
              : 'No batch matches your search.'}
          </AppText>
        }
        renderItem={({ item }) => (
          <ListRow
            title={item.batch.variety}
            detail={describeBatch(item)}
            onPress={() => onClose(item.batch)}
          />
        )}
      />
    </BottomSheet>
  );
}

const styles = StyleSheet.create({
  search: { paddingHorizontal: SPACING.lg, paddingBottom: SPACING.sm },
  list: { paddingBottom: 2 * SPACING.xl },
  empty: { padding: SPACING.xl },
});
