import type { ReactElement } from 'react';

import { Illustration } from '@/components/illustrations/Illustration';
import { EmptyState } from '@/components/ui/EmptyState';

export function SeasonViewEmptyState(): ReactElement {
  return (
    <EmptyState
      illustration={<Illustration scene="tray" size={140} />}
      title="Nothing sown"
      message="The batches of this season, and how they did, appear here."
    />
  );
}
