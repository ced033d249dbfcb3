import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { useFormatter } from '@/contexts/ServicesContext';
import type { Season } from '@/types/records';

/** Empty for an open season. */
export function ArchivedSeasonBanner({
  season,
}: {
  season: Season;
}): ReactElement | null {
  const formatter = useFormatter();
  if (season.archivedAt === null) return null;
  return (
    <Banner
      icon="lock-closed"
      message={`Archived ${formatter.formatLongDate(season.archivedAt)} · read-only`}
    />
  );
}
