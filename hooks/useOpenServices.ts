import { useCallback, useEffect, useState } from 'react';

import { openServices, type Services } from '@/services/open-services';
import type { Platform } from '@/types/platform';

type OpeningState =
  | { status: 'opening' }
  | { status: 'open'; services: Services }
  | { status: 'failed'; error: unknown };

/** Opens the database once. `retry` tries again after a failure, which stays shown meanwhile. */
export function useOpenServices(
  platform: Platform
): OpeningState & { retry: () => Promise<void> } {
  const [state, setState] = useState<OpeningState>({ status: 'opening' });
  const openDatabase = useCallback(
    () =>
      openServices(platform).then(
        services => setState({ status: 'open', services }),
        (error: unknown) => setState({ status: 'failed', error })
      ),
    [platform]
  );
  useEffect(() => void openDatabase(), [openDatabase]);
  return { ...state, retry: openDatabase };
}
