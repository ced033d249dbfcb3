import { useMemo, type ReactElement } from 'react';

import type { LabeledAction } from './Banner';
import { CardSegment } from './Card';
import { SectionHeader } from './SectionHeader';
import { VirtualList, type VirtualListProps } from './VirtualList';

export interface ListSection<Item> {
  /** Unique among the sections. */
  title: string;
  action?: LabeledAction | undefined;
  items: readonly Item[];
}

type ListEntry<Item> =
  | { type: 'header'; section: ListSection<Item> }
  | { type: 'item'; section: ListSection<Item>; item: Item; index: number };

interface SectionedListProps<Item> extends Pick<
  VirtualListProps<unknown>,
  | 'ListHeaderComponent'
  | 'ListFooterComponent'
  | 'ListEmptyComponent'
  | 'bottomPadding'
  | 'hasInputs'
> {
  sections: readonly ListSection<Item>[];
  /** Unique within a section. */
  getItemKey: (item: Item) => string;
  renderItem: (item: Item) => ReactElement;
}

/** A virtualised list that shows each non-empty section as a heading and a card of rows. */
export function SectionedList<Item>({
  sections,
  getItemKey,
  renderItem,
  ...listProps
}: SectionedListProps<Item>): ReactElement {
  const entries = useMemo(
    () =>
      sections
        .filter(section => section.items.length > 0)
        .flatMap<ListEntry<Item>>(section => [
          { type: 'header', section },
          ...section.items.map((item, index) => ({
            type: 'item' as const,
            section,
            item,
            index,
          })),
        ]),
    [sections]
  );
  return (
    <VirtualList
      {...listProps}
      data={entries}
      getItemType={entry => entry.type}
      keyExtractor={entry =>
        `${entry.section.title}/${entry.type === 'item' ? getItemKey(entry.item) : ''}`
      }
      renderItem={({ item: entry }) =>
        entry.type === 'header' ? (
          <SectionHeader
            title={entry.section.title}
            action={entry.section.action}
          />
        ) : (
          <CardSegment
            isFirst={entry.index === 0}
            isLast={entry.index === entry.section.items.length - 1}
          >
            {renderItem(entry.item)}
          </CardSegment>
        )
      }
    />
  );
}
