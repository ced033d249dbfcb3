import type { ReactElement } from 'react';

import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { useFormatter } from '@/contexts/ServicesContext';
import { calculateGerminationRate } from '@/domain/germination';
import type { PlannedRow } from '@/domain/import/import-plan';
import type { InvalidRow, TotalsRow } from '@/domain/import/row-parser';
import { formatCount, formatRate, joinDetails } from '@/domain/text';

function formatRowTitle(rowNumber: number, variety: string): string {
  return joinDetails(`Row ${rowNumber}`, variety);
}

function PlannedBatchRow({ row }: { row: PlannedRow }): ReactElement {
  const formatter = useFormatter();
  const { rowNumber, input, count, archived } = row.source;
  const { seedQuantity, sowDate } = input;
  const sowingText = joinDetails(
    formatCount(seedQuantity, 'seed'),
    sowDate ? `Sown ${formatter.formatShortDate(sowDate)}` : 'Planned'
  );
  return (
    <ListRow
      title={input.variety}
      detail={`${sowingText}\n${joinDetails(`Row ${rowNumber}`, input.location)}`}
      accessory={
        <Row gap="xs" canWrap>
          {row.isDuplicate && <Pill label="Duplicate" tone="germination" />}
          {row.isDone && <Pill label="Done" tone="neutral" />}
          {archived && <Pill label="Archived" tone="neutral" />}
          {count && (
            <Pill
              label={formatRate(
                calculateGerminationRate(count.sproutedCount, seedQuantity)
              )}
              tone="success"
            />
          )}
        </Row>
      }
    />
  );
}

export function PreviewRow({
  row,
}: {
  row: PlannedRow | InvalidRow | TotalsRow;
}): ReactElement {
  switch (row.type) {
    case 'planned':
      return <PlannedBatchRow row={row} />;
    case 'invalid':
      return (
        <ListRow
          title={formatRowTitle(row.rowNumber, row.variety)}
          titleColor="dangerText"
          detail={row.causes.join('\n')}
        />
      );
    case 'totals':
      return (
        <ListRow
          title={formatRowTitle(row.rowNumber, 'Totals')}
          detail="A totals row isn’t a batch."
        />
      );
  }
}
