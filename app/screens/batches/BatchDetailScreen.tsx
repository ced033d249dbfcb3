import { useMemo, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { BatchFooter } from '@/components/batches/BatchFooter';
import { BatchOverview } from '@/components/batches/BatchOverview';
import { BatchTimelineRow } from '@/components/batches/BatchTimelineRow';
import { IconButton } from '@/components/ui/IconButton';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { VirtualList } from '@/components/ui/VirtualList';
import { useServices } from '@/contexts/ServicesContext';
import { buildTimeline } from '@/domain/timeline';
import { useActionSheet } from '@/hooks/useActionSheet';
import { useBatchActions } from '@/hooks/useBatchActions';
import { useQuery } from '@/hooks/useQuery';
import type { BatchDetail } from '@/services/batch-query.service';

export function BatchDetailScreen({
  navigation,
  route,
}: ScreenProps<'BatchDetail'>): ReactElement {
  const { batchId } = route.params;
  const { batches } = useServices();
  const query = useQuery(
    services => services.batchQueries.getBatchDetail(batchId),
    batchId
  );
  const showActionSheet = useActionSheet();
  const { toggleArchived, markDone, deleteBatch } = useBatchActions();

  function showMenu({ summary: { batch, status } }: BatchDetail): void {
    showActionSheet(batch.variety, [
      {
        icon: 'create-outline',
        label: 'Edit',
        onPress: () => navigation.navigate('BatchEditor', { batchId }),
      },
      status === 'planned' && {
        icon: 'add',
        label: 'Add observation',
        onPress: () => navigation.navigate('ObservationEditor', { batchId }),
      },
      {
        icon: 'copy-outline',
        label: 'Sow again',
        onPress: () =>
          navigation.navigate('BatchEditor', { sourceBatchId: batchId }),
      },
      status === 'done'
        ? {
            icon: 'refresh',
            label: 'Reopen',
            onPress: () => batches.reopenBatch(batchId),
          }
        : {
            icon: 'checkmark-done',
            label: 'Mark done',
            onPress: () => markDone(batch),
          },
      {
        icon: 'archive-outline',
        label: batch.archived ? 'Unarchive' : 'Archive',
        onPress: () => toggleArchived(batch),
      },
      {
        icon: 'trash-outline',
        label: 'Delete',
        isDestructive: true,
        onPress: () => deleteBatch(batch, () => navigation.goBack()),
      },
    ]);
  }

  const detail = query.data;
  return (
    <Screen
      title={detail?.summary.batch.variety ?? ''}
      headerAction={
        detail &&
        !detail.summary.isReadOnly && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Batch options"
            isOutlined
            onPress={() => showMenu(detail)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {data =>
          data ? (
            <BatchContent detail={data} />
          ) : (
            <MissingRecord recordName="batch" />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function BatchContent({ detail }: { detail: BatchDetail }): ReactElement {
  const { summary, observations, completedTasks } = detail;
  const entries = useMemo(
    () =>
      buildTimeline([summary.batch], observations, completedTasks).reverse(),
    [summary, observations, completedTasks]
  );
  return (
    <>
      <VirtualList
        data={entries}
        keyExtractor={entry => entry.id}
        getItemType={entry => entry.kind}
        renderItem={({ item }) => (
          <BatchTimelineRow entry={item} summary={summary} />
        )}
        ListHeaderComponent={<BatchOverview detail={detail} />}
        hasInputs
      />
      <BatchFooter summary={summary} />
    </>
  );
}
