import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { useState, type ReactElement } from 'react';

import { SaveFooter } from '@/components/forms/SaveFooter';
import { PreviewList } from '@/components/import/PreviewList';
import { QueryContent } from '@/components/ui/QueryContent';
import { useServices } from '@/contexts/ServicesContext';
import { DEFAULT_IMPORT_OPTIONS } from '@/domain/import/import-plan';
import type { ParsedRow } from '@/domain/import/row-parser';
import { formatBatchCount } from '@/domain/text';
import { useEditor } from '@/hooks/useEditor';
import { useQuery } from '@/hooks/useQuery';
import type { ImportReceipt } from '@/services/import/import.service';

const BACK_ACTION_TYPES = ['GO_BACK', 'POP'];

interface PreviewStepProps {
  rows: readonly ParsedRow[];
  onBack: () => void;
  onImported: (receipt: ImportReceipt) => void;
}

export function PreviewStep({
  rows,
  onBack,
  onImported,
}: PreviewStepProps): ReactElement {
  const navigation = useNavigation();
  const { imports } = useServices();
  const [options, setOptions] = useState(DEFAULT_IMPORT_OPTIONS);
  const query = useQuery(
    () => imports.planImport(rows, options),
    JSON.stringify(options)
  );
  const editor = useEditor(false);

  function commitImport(): void {
    editor.runEditorAction(async () => {
      const receipt = await imports.commitImport(rows, options);
      return () => onImported(receipt);
    });
  }

  // Back returns to the columns. Leaving during the commit would lose Undo.
  usePreventRemove(true, ({ data }) => {
    if (editor.isSaving) return;
    if (BACK_ACTION_TYPES.includes(data.action.type)) onBack();
    else navigation.dispatch(data.action);
  });

  return (
    <QueryContent query={query}>
      {plan => {
        const batchCount = plan.plannedRows.length;
        return (
          <>
            <PreviewList
              plan={plan}
              options={options}
              onChangeOptions={setOptions}
            />
            <SaveFooter
              label={
                batchCount > 0
                  ? `Import ${formatBatchCount(batchCount)}`
                  : 'Nothing to import'
              }
              editor={editor}
              onSave={commitImport}
              isDisabled={batchCount === 0}
            />
          </>
        );
      }}
    </QueryContent>
  );
}
