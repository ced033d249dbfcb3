import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { BackupStatusCard } from '@/components/backup/BackupStatusCard';
import {
  CsvExportDialog,
  type CsvExport,
} from '@/components/backup/CsvExportDialog';
import { useBackupExport } from '@/components/backup/useBackupExport';
import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { Footer } from '@/components/ui/Footer';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { useOverlay } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { loadSeasonsInScope } from '@/services/share-export';

import { DeleteAllRow } from './DeleteAllRow';

function SpreadsheetRows(): ReactElement {
  const navigation = useNavigation();
  const { context, observationCsv, batchCsv } = useServices();
  const showOverlay = useOverlay();
  const runAction = useAction();

  function showExportDialog(csvExport: CsvExport): void {
    runAction(async () => {
      const seasons = await loadSeasonsInScope(context, 'allSeasons');
      await showOverlay(close => (
        <CsvExportDialog
          {...csvExport}
          seasons={seasons}
          onClose={() => close(null)}
        />
      ));
    });
  }

  return (
    <RowGroup>
      <ListRow
        title="Export observations as CSV"
        detail="One row for each observation"
        leading={<IconDisc icon="eye-outline" tone="success" size={36} />}
        onPress={() =>
          showExportDialog({
            title: 'Export observations',
            message: 'Counts, heights and notes. No photos.',
            exportCsv: scope => observationCsv.exportObservationCsv(scope),
          })
        }
      />
      <ListRow
        title="Export batches as CSV"
        detail="One row for each batch"
        leading={<IconDisc icon="leaf-outline" tone="success" size={36} />}
        onPress={() =>
          showExportDialog({
            title: 'Export batches',
            message: 'Each batch with its dates and latest count.',
            exportCsv: scope => batchCsv.exportBatchCsv(scope),
          })
        }
      />
      <ListRow
        title="Import batches from CSV"
        detail="Adds to what you have"
        leading={<IconDisc icon="download-outline" tone="success" size={36} />}
        onPress={() => navigation.navigate('Import')}
      />
    </RowGroup>
  );
}

export function BackupScreen(): ReactElement {
  const navigation = useNavigation();
  const runAction = useAction();
  const exportBackup = useBackupExport();
  const statusQuery = useQuery(({ backups }) => backups.getStatus());
  return (
    <Screen title="Backup & Export">
      <QueryContent query={statusQuery}>
        {status => (
          <>
            <ScrollBody>
              <Column gap="md">
                <BackupStatusCard status={status} />
                <RowGroup>
                  <ListRow
                    title="Restore a backup"
                    detail="Replaces what’s on this phone"
                    leading={<IconDisc icon="refresh-outline" size={36} />}
                    onPress={() => navigation.navigate('Restore')}
                  />
                </RowGroup>
              </Column>
              <SectionHeader title="Spreadsheets" />
              <SpreadsheetRows />
              <SectionHeader title="Start again" />
              <DeleteAllRow />
            </ScrollBody>
            <Footer>
              <Button
                label="Export backup"
                icon="share-outline"
                onPress={() => runAction(exportBackup)}
              />
            </Footer>
          </>
        )}
      </QueryContent>
    </Screen>
  );
}
