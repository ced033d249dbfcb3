import type { ReactElement } from 'react';

import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { formatBatchCount, joinDetails } from '@/domain/text';

interface SeasonRowProps {
  name: string;
  batchCount: number;
  isActive: boolean;
  isNew: boolean;
  onPress?: () => void;
}

/** A season that receives imported batches. */
export function SeasonRow({
  name,
  batchCount,
  isActive,
  isNew,
  onPress,
}: SeasonRowProps): ReactElement {
  const inactiveText = isNew ? 'New season' : 'Existing season';
  return (
    <ListRow
      title={name}
      detail={joinDetails(
        formatBatchCount(batchCount),
        isActive ? 'Your active season' : inactiveText
      )}
      leading={
        <IconDisc
          icon="albums-outline"
          tone={isActive ? 'success' : 'primary'}
          size={36}
        />
      }
      onPress={onPress}
    />
  );
}
