import { useCallback } from 'react';

import { useToast } from '@/contexts/ToastContext';
import { getUserMessage } from '@/services/errors';

export type RunAction = (action: () => Promise<unknown>) => void;

/** Returns a function that starts `action` and shows its failure in a toast. */
export function useAction(): RunAction {
  const { showToast } = useToast();
  return useCallback(
    action => {
      action().catch((error: unknown) =>
        showToast({ message: getUserMessage(error), isError: true })
      );
    },
    [showToast]
  );
}
