import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { BackupPrompt } from '@/components/backup/BackupPrompt';
import { ReminderBanner } from '@/components/tasks/ReminderBanner';
import { TaskRow } from '@/components/tasks/TaskRow';
import {
  SowingBatchRow,
  TransplantBatchRow,
  WindowBatchRow,
} from '@/components/today/TodayBatchRows';
import {
  NoBatchesState,
  NothingDueState,
} from '@/components/today/TodayEmptyStates';
import { Button } from '@/components/ui/Button';
import { MetricTiles } from '@/components/ui/MetricTiles';
import { QueryContent } from '@/components/ui/QueryContent';
import { TabScreen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionedList, type ListSection } from '@/components/ui/SectionedList';
import { Column } from '@/components/ui/Stack';
import { useFormatter, useToday } from '@/contexts/ServicesContext';
import type { BatchSummary } from '@/domain/batch-summary';
import type { TaskListItem } from '@/domain/task-list';
import { formatInteger } from '@/domain/text';
import { useQuery } from '@/hooks/useQuery';
import type { TodayOverview } from '@/services/today.service';
import { SPACING } from '@/theme/layout';

type TodayRow =
  | { kind: 'task'; item: TaskListItem }
  | { kind: 'sowing' | 'window' | 'transplant'; summary: BatchSummary };

export function TodayScreen(): ReactElement {
  const query = useQuery(services => services.today.getOverview());
  return (
    <TabScreen
      title="Today"
      subtitle={useFormatter().formatFullDate(useToday())}
    >
      <QueryContent query={query}>
        {overview => <TodayContent overview={overview} />}
      </QueryContent>
    </TabScreen>
  );
}

function TodayContent({ overview }: { overview: TodayOverview }): ReactElement {
  const navigation = useNavigation();
  const {
    dueTasks,
    sowingBatches,
    windowBatches,
    transplantBatches,
    hasCurrentBatch,
    hasCountableBatch,
  } = overview;
  const bulkObservationAction = {
    label: 'Check trays',
    onPress: () => navigation.navigate('BulkObservation'),
  };
  const sections: ListSection<TodayRow>[] = [
    { title: 'Tasks', items: dueTasks.map(item => ({ kind: 'task', item })) },
    {
      title: 'Sow today',
      items: sowingBatches.map(summary => ({ kind: 'sowing', summary })),
    },
    {
      title: 'Watch for sprouts',
      action: bulkObservationAction,
      items: windowBatches.map(summary => ({ kind: 'window', summary })),
    },
    {
      title: 'Transplant soon',
      items: transplantBatches.map(summary => ({
        kind: 'transplant',
        summary,
      })),
    },
  ];

  if (sections.every(section => section.items.length === 0)) {
    return (
      <ScrollBody>
        <BackupPrompt />
        {hasCurrentBatch ? (
          <NothingDueState overview={overview} />
        ) : (
          <NoBatchesState overview={overview} />
        )}
      </ScrollBody>
    );
  }

  function openTask({ task, batch }: TaskListItem): void {
    if (batch) navigation.navigate('BatchDetail', { batchId: batch.id });
    else navigation.navigate('TaskEditor', { taskId: task.id });
  }

  function renderRow(row: TodayRow): ReactElement {
    if (row.kind === 'task')
      return <TaskRow item={row.item} onPress={() => openTask(row.item)} />;
    const { summary } = row;
    if (row.kind === 'sowing') return <SowingBatchRow summary={summary} />;
    if (row.kind === 'transplant')
      return <TransplantBatchRow summary={summary} />;
    const isVarietyRepeated = windowBatches.some(
      item => item !== summary && item.batch.variety === summary.batch.variety
    );
    return <WindowBatchRow summary={summary} hasLocation={isVarietyRepeated} />;
  }

  return (
    <SectionedList
      sections={sections}
      getItemKey={row =>
        row.kind === 'task' ? row.item.task.id : row.summary.batch.id
      }
      renderItem={renderRow}
      ListHeaderComponent={
        <MetricTiles
          metrics={[
            {
              label: 'Due',
              value: formatInteger(dueTasks.length),
              icon: 'checkbox',
              tone: 'primary',
            },
            {
              label: 'In window',
              value: formatInteger(windowBatches.length),
              icon: 'leaf',
              tone: 'germination',
            },
            {
              label: 'Transplant',
              value: formatInteger(transplantBatches.length),
              icon: 'flag',
              tone: 'success',
            },
          ]}
        />
      }
      ListFooterComponent={
        <Column gap="md" style={styles.footer}>
          {hasCountableBatch && windowBatches.length === 0 && (
            <Button variant="secondary" {...bulkObservationAction} />
          )}
          <ReminderBanner tasks={dueTasks.map(item => item.task)} />
          <BackupPrompt />
          {!hasCurrentBatch && <NoBatchesState overview={overview} />}
        </Column>
      }
    />
  );
}

const styles = StyleSheet.create({ footer: { paddingTop: SPACING.lg } });
