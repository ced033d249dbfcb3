import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';

interface LowerCountNoteProps {
  count: number | undefined;
  previousCount: number | undefined;
}

export function LowerCountNote({
  count,
  previousCount,
}: LowerCountNoteProps): ReactElement | null {
  if (
    count === undefined ||
    previousCount === undefined ||
    count >= previousCount
  )
    return null;
  return (
    <AppText aria-live="polite" variant="caption" color="germinationText">
      {`You counted ${previousCount} before, so the rate will drop.`}
    </AppText>
  );
}
