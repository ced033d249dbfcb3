import { useState, type ReactElement } from 'react';

import { Dialog } from '@/components/modals/Dialog';
import { Button } from '@/components/ui/Button';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import type { RecordCounts } from '@/types/records';

import { describeCounts, hasUserRecords } from './backup-text';

export type DeleteAllChoice = 'exportFirst' | 'delete';

interface DeleteAllDialogProps {
  counts: RecordCounts;
  onClose: (choice: DeleteAllChoice | null) => void;
}

export function DeleteAllDialog({
  counts,
  onClose,
}: DeleteAllDialogProps): ReactElement {
  const [isConfirmed, setIsConfirmed] = useState(false);
  return (
    <Dialog
      icon="trash-outline"
      tone="danger"
      title="Delete all data?"
      message={
        hasUserRecords(counts)
          ? `This deletes ${describeCounts(counts)} from this phone, with your seasons and settings.`
          : 'This deletes your seasons, starter offsets and settings from this phone.'
      }
      onDismiss={() => onClose(null)}
    >
      <Button
        label="Export a backup first"
        variant="secondary"
        onPress={() => onClose('exportFirst')}
      />
      <ChoiceRow
        role="checkbox"
        title="I understand that this can’t be undone"
        isChecked={isConfirmed}
        onPress={() => setIsConfirmed(!isConfirmed)}
      />
      <Button
        label="Delete everything"
        variant="danger"
        isDisabled={!isConfirmed}
        onPress={() => onClose('delete')}
      />
      <Button label="Cancel" variant="text" onPress={() => onClose(null)} />
    </Dialog>
  );
}
