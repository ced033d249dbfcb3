import { useState, type ReactElement } from 'react';

import { Screen } from '@/components/ui/Screen';
import type { ImportReceipt } from '@/services/import/import.service';

import { FileStep, type ImportFile } from './FileStep';
import { ResultStep } from './ResultStep';
import { ReviewSteps } from './ReviewSteps';

type ImportState =
  | { step: 'file' }
  | { step: 'review'; file: ImportFile }
  | { step: 'result'; receipt: ImportReceipt };

export function ImportScreen(): ReactElement {
  const [state, setState] = useState<ImportState>({ step: 'file' });
  const restartImport = (): void => setState({ step: 'file' });
  return (
    <Screen title="Import batches">
      {state.step === 'file' && (
        <FileStep onRead={file => setState({ step: 'review', file })} />
      )}
      {state.step === 'review' && (
        <ReviewSteps
          file={state.file}
          onCancel={restartImport}
          onImported={receipt => setState({ step: 'result', receipt })}
        />
      )}
      {state.step === 'result' && (
        <ResultStep receipt={state.receipt} onUndone={restartImport} />
      )}
    </Screen>
  );
}
