import type { ReactElement, ReactNode } from 'react';

import {
  describeCounts,
  hasUserRecords,
} from '@/components/backup/backup-text';
import { BackupFileHeading } from '@/components/backup/BackupFileHeading';
import {
  CountComparison,
  hasFewerRecords,
} from '@/components/backup/CountComparison';
import { useBackupExport } from '@/components/backup/useBackupExport';
import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { QueryContent } from '@/components/ui/QueryContent';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useFormatter } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { toLocalDate } from '@/domain/dates';
import { joinDetails } from '@/domain/text';
import { useAction } from '@/hooks/useAction';
import { useConfirmation } from '@/hooks/useConfirmation';
import { useQuery } from '@/hooks/useQuery';
import type { ValidBackup } from '@/services/backup/restore.service';
import type { RecordCounts } from '@/types/records';

interface ComparisonStepProps {
  backup: ValidBackup;
  errorBanner: ReactNode;
  onConfirm: () => void;
}

export function ComparisonStep({
  backup,
  errorBanner,
  onConfirm,
}: ComparisonStepProps): ReactElement {
  const formatter = useFormatter();
  const runAction = useAction();
  const requestConfirmation = useConfirmation();
  const { dismissToast } = useToast();
  const exportBackup = useBackupExport();
  const statusQuery = useQuery(({ backups }) => backups.getStatus());
  const { exportedAt } = backup.data;
  const exportDate = formatter.formatLongDate(toLocalDate(exportedAt));

  async function confirmRestore(currentCounts: RecordCounts): Promise<void> {
    const isConfirmed =
      !hasUserRecords(currentCounts) ||
      (await requestConfirmation({
        icon: 'swap-horizontal',
        title: 'Replace all data?',
        message: `The ${describeCounts(currentCounts)} on this phone will be replaced by the backup from ${exportDate}. This can’t be undone.`,
        confirmLabel: 'Replace all data',
        isDestructive: true,
      }));
    if (!isConfirmed) return;
    // An earlier toast's Undo would refer to a replaced record.
    dismissToast();
    onConfirm();
  }

  return (
    <QueryContent query={statusQuery}>
      {({ counts: currentCounts }) => {
        const comparison = { currentCounts, backupCounts: backup.counts };
        return (
          <>
            <ScrollBody gap="md">
              <BackupFileHeading
                icon="shield-checkmark-outline"
                tone="success"
                title={`Backup from ${exportDate}`}
                detail={joinDetails(
                  formatter.formatTime(exportedAt),
                  backup.document.name
                )}
              />
              <CountComparison {...comparison} />
              {hasFewerRecords(comparison) && (
                <Banner
                  icon="warning"
                  tone="germination"
                  message="This phone has more than the backup. Anything that isn’t in the backup will be lost."
                />
              )}
              {hasUserRecords(currentCounts) && (
                <Button
                  label="Back up this phone first"
                  variant="text"
                  onPress={() => runAction(exportBackup)}
                />
              )}
            </ScrollBody>
            <Footer>
              {errorBanner}
              <Button
                label="Replace all data"
                variant={hasUserRecords(currentCounts) ? 'danger' : 'primary'}
                onPress={() => runAction(() => confirmRestore(currentCounts))}
              />
            </Footer>
          </>
        );
      }}
    </QueryContent>
  );
}
