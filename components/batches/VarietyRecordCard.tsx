import type { ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import { Button } from '@/components/ui/Button';
import { RowGroup } from '@/components/ui/Card';
import { IconDisc } from '@/components/ui/IconDisc';
import { ListRow } from '@/components/ui/ListRow';
import { describeOffsets } from '@/domain/batch-text';
import type { BatchFormValues } from '@/domain/schemas/batch-form';
import { foldText, formatCount } from '@/domain/text';
import { describeSeasonResult } from '@/domain/variety-results';
import { useApplyOffsets } from '@/hooks/useApplyOffsets';
import { useQuery } from '@/hooks/useQuery';
import type { BatchHistory } from '@/services/batch-history.service';
import type { Batch } from '@/types/records';

const MAX_SEASON_COUNT = 3;

/** How the typed variety did before. Empty for a new variety. */
export function VarietyRecordCard({
  history,
}: {
  history: BatchHistory;
}): ReactElement | null {
  const varietyKey = foldText(
    useWatch<BatchFormValues, 'variety'>({ name: 'variety' })
  );
  const batches = history.batchesByVariety.get(varietyKey);
  if (!batches?.[0]) return null;
  return (
    <KnownVarietyCard
      key={varietyKey}
      batches={batches}
      lastBatch={batches[0]}
    />
  );
}

interface KnownVarietyCardProps {
  batches: readonly Batch[];
  lastBatch: Batch;
}

function KnownVarietyCard({
  batches,
  lastBatch,
}: KnownVarietyCardProps): ReactElement {
  const { setValue } = useFormContext<BatchFormValues>();
  const applyOffsets = useApplyOffsets();
  const { data: results = [] } = useQuery(services =>
    services.batchHistory.listSeasonResults(batches)
  );

  function applyLastValues(): void {
    setValue('seedQuantity', String(lastBatch.seedQuantity), {
      shouldDirty: true,
      shouldValidate: true,
    });
    applyOffsets(lastBatch);
  }

  return (
    <RowGroup>
      <ListRow
        leading={<IconDisc icon="stats-chart" tone="success" />}
        title="Your record"
        detail={results
          .slice(0, MAX_SEASON_COUNT)
          .map(describeSeasonResult)
          .join('\n')}
      />
      <ListRow
        title={`Last time: ${formatCount(lastBatch.seedQuantity, 'seed')}`}
        detail={describeOffsets(lastBatch)}
        control={
          <Button
            label="Use"
            accessibilityLabel="Use last quantity and offsets"
            variant="secondary"
            isSmall
            onPress={applyLastValues}
          />
        }
      />
    </RowGroup>
  );
}
