import { useCallback } from 'react';

import { ChoiceDialog } from '@/components/modals/ChoiceDialog';
import type { IconName } from '@/components/ui/Icon';
import { useOverlay } from '@/contexts/OverlayContext';

interface ConfirmationRequest {
  icon: IconName;
  title: string;
  message: string;
  confirmLabel: string;
  cancelLabel?: string;
  isDestructive?: boolean;
}

export function useConfirmation(): (
  request: ConfirmationRequest
) => Promise<boolean> {
  const showOverlay = useOverlay();
  return useCallback(
    async ({ confirmLabel, isDestructive, ...dialogProps }) => {
      const result = await showOverlay<true>(close => (
        <ChoiceDialog
          {...dialogProps}
          tone={isDestructive ? 'danger' : 'primary'}
          choices={[
            {
              value: true,
              label: confirmLabel,
              variant: isDestructive ? 'danger' : 'primary',
            },
          ]}
          onClose={close}
        />
      ));
      return result !== null;
    },
    [showOverlay]
  );
}
