import { useState, type ReactElement } from 'react';

import { Dialog } from '@/components/modals/Dialog';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import { Column } from '@/components/ui/Stack';
import { formatCount } from '@/domain/text';
import { useAction } from '@/hooks/useAction';
import { getActiveSeason } from '@/services/record-lookup';
import type { ExportScope } from '@/services/share-export';
import type { Season } from '@/types/records';

export interface CsvExport {
  title: string;
  message: string;
  exportCsv: (scope: ExportScope) => Promise<void>;
}

interface CsvExportDialogProps extends CsvExport {
  seasons: readonly Season[];
  onClose: () => void;
}

export function CsvExportDialog({
  title,
  message,
  exportCsv,
  seasons,
  onClose,
}: CsvExportDialogProps): ReactElement {
  const runAction = useAction();
  const [scope, setScope] = useState<ExportScope>('activeSeason');
  const [isBusy, setIsBusy] = useState(false);

  function startExport(): void {
    setIsBusy(true);
    runAction(() => exportCsv(scope).finally(onClose));
  }

  return (
    <Dialog
      icon="grid-outline"
      tone="success"
      title={title}
      message={message}
      onDismiss={onClose}
    >
      <Column gap="lg">
        <Column role="radiogroup" aria-label="Seasons to export">
          <RowGroup>
            <ChoiceRow
              role="radio"
              title="Active season"
              detail={getActiveSeason(seasons).name}
              isChecked={scope === 'activeSeason'}
              onPress={() => setScope('activeSeason')}
            />
            <ChoiceRow
              role="radio"
              title="All seasons"
              detail={formatCount(seasons.length, 'season')}
              isChecked={scope === 'allSeasons'}
              onPress={() => setScope('allSeasons')}
            />
          </RowGroup>
        </Column>
        <Button
          label="Export CSV"
          icon="share-outline"
          isBusy={isBusy}
          onPress={startExport}
        />
      </Column>
      <Button
        label="Cancel"
        variant="text"
        isDisabled={isBusy}
        onPress={onClose}
      />
    </Dialog>
  );
}
