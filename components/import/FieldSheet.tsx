import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';

import { BottomSheet } from '@/components/modals/BottomSheet';
import { ChoiceRow } from '@/components/ui/ChoiceRow';
import {
  FIELD_LABELS,
  IMPORT_FIELDS,
  type ImportField,
} from '@/domain/import/fields';

const FIELD_HINTS: Partial<Record<ImportField, string>> = {
  crop: 'Added after the variety, as in Sungold Tomato',
  countDate: 'When the sprouts were counted',
  germStartDays: 'Days after sowing',
  germEndDays: 'Days after sowing',
  transplantDays: 'Days after sowing',
  status: 'Marks finished batches as done',
  archived: 'Yes or no',
  notes: 'Several columns can go here',
};

export interface FieldChoice {
  field: ImportField | null;
}

interface FieldSheetProps {
  columnLabel: string;
  currentField: ImportField | null;
  onClose: (choice: FieldChoice | null) => void;
}

export function FieldSheet({
  columnLabel,
  currentField,
  onClose,
}: FieldSheetProps): ReactElement {
  return (
    <BottomSheet
      title={`Import “${columnLabel}” as`}
      onDismiss={() => onClose(null)}
    >
      <ScrollView role="radiogroup">
        {[null, ...IMPORT_FIELDS].map(field => (
          <ChoiceRow
            key={field}
            role="radio"
            title={field ? FIELD_LABELS[field] : 'Don’t import'}
            detail={field ? FIELD_HINTS[field] : undefined}
            isChecked={field === currentField}
            onPress={() => onClose({ field })}
          />
        ))}
      </ScrollView>
    </BottomSheet>
  );
}
