import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { useFormatter } from '@/contexts/ServicesContext';
import type { BackupStatus } from '@/services/backup/backup.service';

import { describeCounts, hasUserRecords } from './backup-text';

export function BackupStatusCard({
  status: { lastExportAt, hasUnexportedChanges, counts },
}: {
  status: BackupStatus;
}): ReactElement {
  const formatter = useFormatter();
  const isUpToDate = lastExportAt !== null && !hasUnexportedChanges;
  const pendingTone = hasUnexportedChanges ? 'germination' : 'primary';
  return (
    <Card>
      <Row gap="md">
        <IconDisc
          icon={isUpToDate ? 'shield-checkmark' : 'shield-half'}
          tone={isUpToDate ? 'success' : pendingTone}
          size={48}
        />
        <Column isFlexible>
          <AppText variant="overline" color="textSecondary">
            Last backup exported
          </AppText>
          <AppText variant="value">
            {lastExportAt ? formatter.formatDateTime(lastExportAt) : 'Never'}
          </AppText>
        </Column>
      </Row>
      {lastExportAt && (
        <Row>
          {isUpToDate ? (
            <Pill label="No changes since then" tone="success" />
          ) : (
            <Pill label="You’ve made changes since then" tone="germination" />
          )}
        </Row>
      )}
      <AppText variant="caption" color="textSecondary">
        {hasUserRecords(counts)
          ? `A backup is one file with your ${describeCounts(counts)}. Keep it somewhere other than this phone.`
          : 'Your records are only on this phone. A backup is one file with all of them, photos included.'}
      </AppText>
    </Card>
  );
}
