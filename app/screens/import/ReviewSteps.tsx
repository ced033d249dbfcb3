import { useState, type ReactElement } from 'react';

import { createInitialAnswers } from '@/domain/import/answers';
import type { ParsedRow } from '@/domain/import/row-parser';
import type { ImportReceipt } from '@/services/import/import.service';

import { ColumnsStep } from './ColumnsStep';
import type { ImportFile } from './FileStep';
import { PreviewStep } from './PreviewStep';

interface ReviewStepsProps {
  file: ImportFile;
  onCancel: () => void;
  onImported: (receipt: ImportReceipt) => void;
}

/** Holds the answers, so that they survive going back from the preview. */
export function ReviewSteps({
  file,
  onCancel,
  onImported,
}: ReviewStepsProps): ReactElement {
  const [initialAnswers] = useState(() =>
    createInitialAnswers(file.spreadsheet)
  );
  const [answers, setAnswers] = useState(initialAnswers);
  const [rows, setRows] = useState<ParsedRow[] | null>(null);
  return rows ? (
    <PreviewStep
      rows={rows}
      onBack={() => setRows(null)}
      onImported={onImported}
    />
  ) : (
    <ColumnsStep
      file={file}
      answers={answers}
      hasChanges={answers !== initialAnswers}
      onChange={setAnswers}
      onCancel={onCancel}
      onParsed={setRows}
    />
  );
}
