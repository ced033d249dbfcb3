import { createStore } from 'zustand';

import { ChoiceDialog } from '@/components/modals/ChoiceDialog';
import { useOverlay } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { formatCount } from '@/domain/text';
import type {
  CompletedExport,
  RefusedExport,
} from '@/services/backup/backup.service';
import { OperationCancelledError } from '@/services/backup/operation-monitor';

import { describeCounts } from './backup-text';
import { ExportProgressDialog } from './ExportProgressDialog';
import { ExportRefusedDialog } from './ExportRefusedDialog';

/** Returns a function that exports a backup with its dialogs. Run it with `useAction`. */
export function useBackupExport(): () => Promise<void> {
  const { backups } = useServices();
  const showOverlay = useOverlay();
  const { showToast, dismissToast } = useToast();

  /** `null` when the user cancels. */
  async function exportWithProgress(
    includePhotos: boolean
  ): Promise<CompletedExport | RefusedExport | null> {
    const controller = new AbortController();
    const percentStore = createStore(() => 0);
    let closeDialog = (): void => undefined;
    void showOverlay(close => {
      closeDialog = () => close(null);
      return (
        <ExportProgressDialog
          percentStore={percentStore}
          onCancel={closeDialog}
        />
      );
    }).then(() => controller.abort());
    try {
      return await backups.exportBackup({
        includePhotos,
        signal: controller.signal,
        onProgress: percent => percentStore.setState(percent),
      });
    } catch (error) {
      if (error instanceof OperationCancelledError) return null;
      throw error;
    } finally {
      closeDialog();
    }
  }

  // The share sheet does not say whether the file was saved, so neither does this.
  async function reportExport({
    counts,
    missingPhotoCount,
  }: CompletedExport): Promise<void> {
    const message = `Backup made with ${describeCounts(counts)}.`;
    if (missingPhotoCount === 0) return showToast({ message });
    await showOverlay(close => (
      <ChoiceDialog
        icon="images-outline"
        tone="germination"
        title={`${formatCount(missingPhotoCount, 'photo was', 'photos were')} left out`}
        message={`${missingPhotoCount === 1 ? 'It’s' : 'They’re'} no longer on this phone. ${message}`}
        choices={[]}
        cancelLabel="Close"
        onClose={close}
      />
    ));
  }

  async function exportBackup(includePhotos: boolean): Promise<void> {
    dismissToast();
    const result = await exportWithProgress(includePhotos);
    if (result === null) return;
    if (result.status === 'exported') return reportExport(result);
    const choice = await showOverlay<'omitPhotos'>(close => (
      <ExportRefusedDialog refusal={result} onClose={close} />
    ));
    if (choice) await exportBackup(false);
  }

  return () => exportBackup(true);
}
