import { TaskChecklistDialog } from '@/components/tasks/TaskChecklistDialog';
import { useOverlay } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import type { Batch } from '@/types/records';

/** Returns the function that sets a planned batch's sow date to today and offers its open tasks to tick. */
export function useMarkSown(): (batch: Batch) => Promise<void> {
  const { batches, batchQueries, tasks } = useServices();
  const showOverlay = useOverlay();
  const { showToast } = useToast();

  return async batch => {
    await batches.markSownToday(batch.id);
    const title = `${batch.variety} sown today`;
    const openTasks =
      (await batchQueries.getBatchDetail(batch.id))?.openTasks ?? [];
    if (openTasks.length === 0) {
      showToast({ message: title });
      return;
    }
    const taskIds = await showOverlay<string[]>(close => (
      <TaskChecklistDialog title={title} tasks={openTasks} onClose={close} />
    ));
    for (const taskId of taskIds ?? []) await tasks.completeTask(taskId);
  };
}
