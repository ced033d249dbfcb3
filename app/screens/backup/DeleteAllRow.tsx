import { useState, type ReactElement } from 'react';

import {
  DeleteAllDialog,
  type DeleteAllChoice,
} from '@/components/backup/DeleteAllDialog';
import { useBackupExport } from '@/components/backup/useBackupExport';
import { RowGroup } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { useOverlay } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { useAction } from '@/hooks/useAction';

import { useScreenReset } from './useScreenReset';

export function DeleteAllRow(): ReactElement {
  const resetScreens = useScreenReset();
  const { backups, reset } = useServices();
  const showOverlay = useOverlay();
  const { showToast, dismissToast } = useToast();
  const runAction = useAction();
  const exportBackup = useBackupExport();
  const [isDeleting, setIsDeleting] = useState(false);

  async function deleteAllData(): Promise<void> {
    // An earlier toast's Undo would refer to a deleted record.
    dismissToast();
    setIsDeleting(true);
    await reset.deleteAllData().finally(() => setIsDeleting(false));
    resetScreens();
    showToast({ message: 'All data deleted.' });
  }

  async function confirmDeletion(): Promise<void> {
    const { counts } = await backups.getStatus();
    const choice = await showOverlay<DeleteAllChoice>(close => (
      <DeleteAllDialog counts={counts} onClose={close} />
    ));
    if (choice === 'exportFirst') await exportBackup();
    if (choice === 'delete') await deleteAllData();
  }

  return (
    <RowGroup>
      <ListRow
        title="Delete all data"
        titleColor="dangerText"
        detail={isDeleting ? 'Deleting…' : 'Every record, photo and reminder'}
        leading={<IconDisc icon="trash-outline" tone="danger" size={36} />}
        onPress={isDeleting ? undefined : () => runAction(confirmDeletion)}
      />
    </RowGroup>
  );
}
