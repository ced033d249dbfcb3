import { useState, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { SearchField } from '@/components/forms/SearchField';
import { BottomSheet } from '@/components/modals/BottomSheet';
import { AppText } from '@/components/ui/AppText';
import { ListRow } from '@/components/ui/ListRow';
import { VirtualList } from '@/components/ui/VirtualList';
import { useFormatter } from '@/contexts/ServicesContext';
import { joinDetails } from '@/domain/text';
import { useBatchSearch } from '@/hooks/useBatchSearch';
import { SPACING } from '@/theme/layout';
import type { Batch } from '@/types/records';

interface BatchPickerSheetProps {
  items: readonly { batch: Batch }[];
  onClose: (batch: Batch | null) => void;
}

export function BatchPickerSheet({
  items,
  onClose,
}: BatchPickerSheetProps): ReactElement {
  const formatter = useFormatter();
  const [searchText, setSearchText] = useState('');
  const result = useBatchSearch(items, searchText);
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
        renderItem={({ item: { batch } }) => (
          <ListRow
            title={batch.variety}
            detail={joinDetails(
              batch.location,
              batch.sowDate
                ? `Sown ${formatter.formatShortDate(batch.sowDate)}`
                : 'Not sown yet',
              batch.status === 'done' && 'Done'
            )}
            onPress={() => onClose(batch)}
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
