import { ChoiceDialog } from '@/components/modals/ChoiceDialog';
import { useOverlay } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { formatCount, formatList } from '@/domain/text';
import type { BatchChildCounts } from '@/services/batch.service';
import type { Batch } from '@/types/records';

import { useAction } from './useAction';
import { useConfirmation } from './useConfirmation';

function describeDeletion({
  observationCount,
  photoCount,
  taskCount,
}: BatchChildCounts): string {
  const children = Object.entries({
    observation: observationCount,
    photo: photoCount,
    task: taskCount,
  })
    .filter(([, count]) => count > 0)
    .map(([noun, count]) => formatCount(count, noun));
  const childrenText =
    children.length > 0
      ? `This also deletes its ${formatList(children)}.`
      : 'It has no observations, photos or tasks.';
  return `${childrenText} This can’t be undone.`;
}

interface BatchActions {
  toggleArchived: (batch: Batch) => Promise<void>;
  markDone: (batch: Batch) => Promise<void>;
  /** Asks first. `onConfirm` runs before the deletion, so that a screen can leave while it still has its batch. */
  deleteBatch: (batch: Batch, onConfirm?: () => void) => Promise<void>;
}

export function useBatchActions(): BatchActions {
  const { batches, batchQueries } = useServices();
  const showOverlay = useOverlay();
  const requestConfirmation = useConfirmation();
  const runAction = useAction();
  const { showToast } = useToast();

  function askToDeleteOpenTasks(
    batch: Batch,
    openTaskCount: number
  ): Promise<boolean | null> {
    const taskText = formatCount(openTaskCount, 'open task');
    return showOverlay<boolean>(close => (
      <ChoiceDialog
        icon="checkmark-done"
        tone="success"
        title={`Mark ${batch.variety} done?`}
        message={`It still has ${taskText}.`}
        choices={[
          {
            value: true,
            label: 'Mark done and remove tasks',
            variant: 'primary',
          },
          {
            value: false,
            label: 'Mark done and keep tasks',
            variant: 'secondary',
          },
        ]}
        onClose={close}
      />
    ));
  }

  return {
    async toggleArchived({ id, variety, archived }) {
      await batches.setArchived(id, !archived);
      showToast({
        message: `${variety} ${archived ? 'unarchived' : 'archived'}`,
        actions: [
          {
            label: 'Undo',
            onPress: () => runAction(() => batches.setArchived(id, archived)),
          },
        ],
      });
    },

    async markDone(batch) {
      const openTaskCount =
        (await batchQueries.getBatchDetail(batch.id))?.openTasks.length ?? 0;
      const deleteOpenTasks =
        openTaskCount > 0 && (await askToDeleteOpenTasks(batch, openTaskCount));
      if (deleteOpenTasks === null) return;
      await batches.markDone(batch.id, { deleteOpenTasks });
      // Undo could not bring deleted tasks back.
      const undoAction = {
        label: 'Undo',
        onPress: () => runAction(() => batches.reopenBatch(batch.id)),
      };
      showToast({
        message: `${batch.variety} marked done`,
        ...(!deleteOpenTasks && { actions: [undoAction] }),
      });
    },

    async deleteBatch(batch, onConfirm) {
      const isConfirmed = await requestConfirmation({
        icon: 'trash-outline',
        title: `Delete ${batch.variety}?`,
        message: describeDeletion(await batches.countChildRecords(batch.id)),
        confirmLabel: 'Delete batch',
        isDestructive: true,
      });
      if (!isConfirmed) return;
      onConfirm?.();
      await batches.deleteBatch(batch.id);
      showToast({ message: `${batch.variety} deleted` });
    },
  };
}
