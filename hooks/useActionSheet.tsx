import { useCallback } from 'react';

import { ActionSheet, type SheetAction } from '@/components/modals/ActionSheet';
import { useOverlay } from '@/contexts/OverlayContext';

import { useAction } from './useAction';

/** `false` entries are left out, so that an action can be listed with its condition. */
type ShowActionSheet = (
  title: string,
  actions: (SheetAction | false)[]
) => void;

export function useActionSheet(): ShowActionSheet {
  const showOverlay = useOverlay();
  const runAction = useAction();
  return useCallback(
    (title, actions) =>
      runAction(async () => {
        const action = await showOverlay<SheetAction>(close => (
          <ActionSheet
            title={title}
            actions={actions.filter(item => item !== false)}
            onClose={close}
          />
        ));
        await action?.onPress();
      }),
    [showOverlay, runAction]
  );
}
