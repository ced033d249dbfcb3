import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Card } from '@/components/ui/Card';
import { MetricTiles } from '@/components/ui/MetricTiles';
import { Column } from '@/components/ui/Stack';
import { SwitchRow } from '@/components/ui/SwitchRow';
import type { ImportOptions, ImportPlan } from '@/domain/import/import-plan';
import { formatCount, formatInteger } from '@/domain/text';

import { StepHeading } from './StepHeading';

interface PreviewHeaderProps {
  plan: ImportPlan;
  options: ImportOptions;
  onChangeOptions: (options: ImportOptions) => void;
}

function describeEmptyPlan({ skippedRows }: ImportPlan): string {
  return skippedRows.length > 0
    ? 'There’s nothing new to import: the batches that could be read are already in Sowbook.'
    : 'No row can be imported. Go back to check the columns, or fix the file and choose it again.';
}

export function PreviewHeader({
  plan,
  options,
  onChangeOptions,
}: PreviewHeaderProps): ReactElement {
  const {
    plannedRows,
    invalidRows,
    skippedRows,
    totalsRows,
    duplicateCount,
    oldRowCount,
  } = plan;
  return (
    <Column gap="md">
      <StepHeading
        stepNumber={3}
        title="Review and import"
        detail="Nothing has been added yet."
      />
      <MetricTiles
        metrics={[
          {
            label: 'To import',
            value: formatInteger(plannedRows.length),
            icon: 'leaf',
            tone: 'success',
          },
          {
            label: 'Skipped',
            value: formatInteger(skippedRows.length + totalsRows.length),
            icon: 'play-skip-forward',
            tone: 'neutral',
          },
          {
            label: 'To fix',
            value: formatInteger(invalidRows.length),
            icon: 'alert',
            tone: invalidRows.length > 0 ? 'danger' : 'neutral',
          },
        ]}
      />
      {duplicateCount + oldRowCount > 0 && (
        <Card>
          {duplicateCount > 0 && (
            <SwitchRow
              label={`Import ${formatCount(duplicateCount, 'duplicate')} anyway`}
              detail="Same variety, location, seeds and sow date as a batch you already have."
              value={options.includesDuplicates}
              onChange={includesDuplicates =>
                onChangeOptions({ ...options, includesDuplicates })
              }
            />
          )}
          {oldRowCount > 0 && (
            <SwitchRow
              label={`Mark ${formatCount(oldRowCount, 'old batch', 'old batches')} as done`}
              detail="Sown more than a year ago. Done batches stay off Today."
              value={options.marksOldRowsDone}
              onChange={marksOldRowsDone =>
                onChangeOptions({ ...options, marksOldRowsDone })
              }
            />
          )}
        </Card>
      )}
      {plannedRows.length === 0 && (
        <Banner icon="information-circle" message={describeEmptyPlan(plan)} />
      )}
    </Column>
  );
}
