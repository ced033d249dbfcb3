import type { ReactElement } from 'react';
import { useStore, type StoreApi } from 'zustand';

import { Dialog } from '@/components/modals/Dialog';
import { Button } from '@/components/ui/Button';

import { ProgressMeter } from './ProgressMeter';

interface ExportProgressDialogProps {
  /** A store, because an overlay's props are fixed when it opens. */
  percentStore: StoreApi<number>;
  onCancel: () => void;
}

export function ExportProgressDialog({
  percentStore,
  onCancel,
}: ExportProgressDialogProps): ReactElement {
  const percent = useStore(percentStore);
  return (
    <Dialog
      icon="archive-outline"
      title="Making your backup"
      message="Keep Sowbook open. You’ll choose where to send the file next."
      // A stray tap outside must not cancel minutes of work.
      onDismiss={() => undefined}
    >
      <ProgressMeter label="Backup progress" percent={percent} />
      <Button
        label="Cancel"
        variant="text"
        isDisabled={percent === 100}
        onPress={onCancel}
      />
    </Dialog>
  );
}
