import type { ReactElement } from 'react';

import { getUserMessage } from '@/services/errors';
import { NewerDatabaseError, StorageFullError } from '@/types/errors';
import type { Platform } from '@/types/platform';

import { FatalErrorScreen } from './FatalErrorScreen';

function describeCause(error: unknown): string {
  if (error instanceof NewerDatabaseError) {
    return 'They were saved by a newer version. Update Sowbook to open them.';
  }
  if (error instanceof StorageFullError) return getUserMessage(error);
  return 'Try again, or restart your phone. Don’t uninstall Sowbook, as that would delete them.';
}

interface DatabaseErrorScreenProps {
  platform: Platform;
  error: unknown;
  onRetry: () => Promise<void>;
}

export function DatabaseErrorScreen({
  error,
  ...screenProps
}: DatabaseErrorScreenProps): ReactElement {
  return (
    <FatalErrorScreen
      {...screenProps}
      title="Can’t open your records"
      message={`${describeCause(error)} Nothing has been changed.`}
    />
  );
}
