import type { ReactElement } from 'react';

import { RowGroup } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { ListRow } from '@/components/ui/ListRow';
import { Pill } from '@/components/ui/Pill';
import { Row } from '@/components/ui/Stack';
import { useOverlay } from '@/contexts/OverlayContext';
import {
  FIELD_LABELS,
  type ColumnFields,
  type ImportField,
} from '@/domain/import/fields';
import type { SpreadsheetColumn } from '@/domain/import/spreadsheet';

import { formatSampleCells } from './column-text';
import { FieldSheet, type FieldChoice } from './FieldSheet';

interface ColumnListProps {
  columns: readonly SpreadsheetColumn[];
  columnFields: ColumnFields;
  onAssign: (columnIndex: number, field: ImportField | null) => void;
}

/** Each column of the file, with the field that it is imported as. */
export function ColumnList({
  columns,
  columnFields,
  onAssign,
}: ColumnListProps): ReactElement {
  const showOverlay = useOverlay();

  async function pickField(
    columnIndex: number,
    columnLabel: string
  ): Promise<void> {
    const choice = await showOverlay<FieldChoice>(close => (
      <FieldSheet
        columnLabel={columnLabel}
        currentField={columnFields[columnIndex] ?? null}
        onClose={close}
      />
    ));
    if (choice) onAssign(columnIndex, choice.field);
  }

  return (
    <RowGroup>
      {columns.map((column, index) => {
        const field = columnFields[index];
        const fieldLabel = field ? FIELD_LABELS[field] : 'Not imported';
        return (
          <ListRow
            key={index}
            title={column.label}
            detail={formatSampleCells(column)}
            accessory={
              <Row gap="xs">
                <Pill label={fieldLabel} tone={field ? 'success' : 'neutral'} />
                <Icon name="chevron-down" size={16} color="textSecondary" />
              </Row>
            }
            accessoryLabel={fieldLabel}
            onPress={() => void pickField(index, column.label)}
          />
        );
      })}
    </RowGroup>
  );
}
