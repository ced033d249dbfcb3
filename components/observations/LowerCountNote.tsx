import type { ReactElement } from 'react';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

interface LowerCountNoteProps {
  count: number | undefined;
  previousCount: number | undefined;
}

export function LowerCountNote({
  count,
  previousCount,
}: LowerCountNoteProps): ReactElement | null {
  const isLower =
    count !== undefined && previousCount !== undefined && count < previousCount;
  const message = isLower
    ? `You counted ${previousCount} before, so the rate will drop.`
    : undefined;
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText variant="caption" color="germinationText">
      {message}
    </AppText>
  );
}
