import type { ReactElement } from 'react';

import { ChoiceDialog } from '@/components/modals/ChoiceDialog';
import type { RefusedExport } from '@/services/backup/backup.service';
import type { ExportLimit } from '@/services/backup/export-plan';

import { formatFileSize } from './backup-text';

const OMIT_PHOTOS_CHOICE = {
  value: 'omitPhotos',
  label: 'Export without photos',
  variant: 'primary',
} as const;

function describeLimit({ limit, archiveSize }: RefusedExport): string {
  const size = formatFileSize(archiveSize);
  const messages: Record<ExportLimit, string> = {
    freeSpace: `This backup needs ${size}. Free up some storage on your phone and try again.`,
    archiveSize: `This backup would be ${size}, and the limit is 4 GB.`,
    entryCount: 'A backup can hold up to 65,000 files, and you have more.',
    photoSize: 'One of your photos is larger than the limit of 25 MB.',
    dataSize:
      'Your records are larger than the limit of 100 MB. You can still export them as CSV files.',
  };
  return messages[limit];
}

interface ExportRefusedDialogProps {
  refusal: RefusedExport;
  onClose: (choice: 'omitPhotos' | null) => void;
}

export function ExportRefusedDialog({
  refusal,
  onClose,
}: ExportRefusedDialogProps): ReactElement {
  return (
    <ChoiceDialog
      icon="alert-circle-outline"
      tone="germination"
      title={
        refusal.limit === 'freeSpace'
          ? 'Not enough space'
          : 'Too large for one backup'
      }
      message={describeLimit(refusal)}
      choices={refusal.canOmitPhotos ? [OMIT_PHOTOS_CHOICE] : []}
      cancelLabel={refusal.canOmitPhotos ? 'Cancel' : 'Close'}
      onClose={onClose}
    />
  );
}
