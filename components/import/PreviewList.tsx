import { useMemo, type ComponentProps, type ReactElement } from 'react';

import { SectionedList, type ListSection } from '@/components/ui/SectionedList';
import type { PlannedRow, PlannedSeason } from '@/domain/import/import-plan';
import type { InvalidRow, TotalsRow } from '@/domain/import/row-parser';

import { PreviewHeader } from './PreviewHeader';
import { PreviewRow } from './PreviewRow';
import { SeasonRow } from './SeasonRow';

type PreviewItem = PlannedSeason | PlannedRow | InvalidRow | TotalsRow;

function getItemKey(item: PreviewItem): string {
  if ('rows' in item) return item.name;
  return String(
    item.type === 'planned' ? item.source.rowNumber : item.rowNumber
  );
}

function renderItem(item: PreviewItem): ReactElement {
  if (!('rows' in item)) return <PreviewRow row={item} />;
  return (
    <SeasonRow
      name={item.name}
      batchCount={item.rows.length}
      isActive={item.existingSeason?.isActive ?? false}
      isNew={item.existingSeason === null}
    />
  );
}

export function PreviewList(
  props: ComponentProps<typeof PreviewHeader>
): ReactElement {
  const { plan } = props;
  const sections = useMemo<ListSection<PreviewItem>[]>(
    () => [
      { title: 'Seasons', items: plan.seasons },
      { title: 'Can’t be imported', items: plan.invalidRows },
      { title: 'Skipped', items: [...plan.skippedRows, ...plan.totalsRows] },
      { title: 'Batches to import', items: plan.plannedRows },
    ],
    [plan]
  );
  return (
    <SectionedList
      sections={sections}
      getItemKey={getItemKey}
      renderItem={renderItem}
      ListHeaderComponent={<PreviewHeader {...props} />}
    />
  );
}
