import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useServices } from '@/contexts/ServicesContext';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';

import { useBackupExport } from './useBackupExport';

/** Renders nothing until changes have gone unexported for 30 days. */
export function BackupPrompt(): ReactElement | null {
  const { backups } = useServices();
  const runAction = useAction();
  const exportBackup = useBackupExport();
  const { data: isDue } = useQuery(() => backups.isPromptDue());
  if (!isDue) return null;
  return (
    <Banner
      icon="shield-half"
      message="Some of your records have gone a month without a backup."
      action={{
        label: 'Export backup',
        onPress: () => runAction(exportBackup),
      }}
      onDismiss={() => runAction(() => backups.dismissPrompt())}
    />
  );
}
