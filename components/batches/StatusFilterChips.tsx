import type { ReactElement } from 'react';

import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import {
  matchesStatusFilter,
  STATUS_FILTERS,
  type BatchListItem,
  type StatusFilter,
} from '@/domain/batch-list';
import { formatInteger } from '@/domain/text';

const FILTER_LABELS: Record<StatusFilter, string> = {
  all: 'All',
  waiting: 'Waiting',
  germinating: 'Germinating',
  ready: 'Ready to transplant',
  done: 'Done',
};

interface StatusFilterChipsProps {
  /** The batches to count. */
  items: readonly BatchListItem[];
  value: StatusFilter;
  onChange: (value: StatusFilter) => void;
}

export function StatusFilterChips({
  items,
  value,
  onChange,
}: StatusFilterChipsProps): ReactElement {
  return (
    <ChipScroller>
      {STATUS_FILTERS.map(filter => {
        const count = items.filter(item =>
          matchesStatusFilter(item.status, filter)
        ).length;
        return (
          <Chip
            key={filter}
            label={`${FILTER_LABELS[filter]} ${formatInteger(count)}`}
            isSelected={filter === value}
            onPress={() => onChange(filter)}
          />
        );
      })}
    </ChipScroller>
  );
}
