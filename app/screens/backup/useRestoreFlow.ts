import { useEffect, useRef, useState } from 'react';

import { useServices } from '@/contexts/ServicesContext';
import {
  OperationCancelledError,
  type OperationOptions,
} from '@/services/backup/operation-monitor';
import type {
  InvalidBackup,
  ValidBackup,
} from '@/services/backup/restore.service';
import { getUserMessage } from '@/services/errors';
import type { PickedDocument } from '@/types/files';
import type { RecordCounts } from '@/types/records';

type RestoreState =
  | { step: 'file' }
  | { step: 'validating' }
  | { step: 'invalid'; backup: InvalidBackup }
  | { step: 'comparison' | 'restoring'; backup: ValidBackup }
  | { step: 'result'; counts: RecordCounts };

interface RestoreFlow {
  state: RestoreState;
  /** The progress of the `validating` and `restoring` steps. */
  percent: number;
  /** True while the picker is open, or copies the file. */
  isPicking: boolean;
  errorMessage: string | null;
  chooseFile: () => void;
  restoreBackup: (backup: ValidBackup) => void;
  cancelOperation: () => void;
}

/** The picked file, for as long as a restore could still read it. */
function findRequiredDocument(state: RestoreState): PickedDocument | null {
  return state.step === 'comparison' || state.step === 'restoring'
    ? state.backup.document
    : null;
}

export function useRestoreFlow(): RestoreFlow {
  const { restore } = useServices();
  const [state, setState] = useState<RestoreState>({ step: 'file' });
  const [percent, setPercent] = useState(0);
  const [isPicking, setIsPicking] = useState(false);
  const [errorMessage, setErrorMessage] = useState<string | null>(null);
  const runningController = useRef<AbortController | null>(null);

  const requiredDocument = findRequiredDocument(state);
  useEffect(() => {
    if (!requiredDocument) return undefined;
    return () => void restore.discardDocument(requiredDocument);
  }, [restore, requiredDocument]);

  useEffect(() => () => runningController.current?.abort(), []);

  /** Shows the state that `operation` returns, or `fallbackState` if it fails or is cancelled. */
  async function runOperation(
    fallbackState: RestoreState,
    operation: (options: OperationOptions) => Promise<RestoreState>
  ): Promise<void> {
    if (runningController.current) return;
    runningController.current = new AbortController();
    const { signal } = runningController.current;
    setPercent(0);
    setErrorMessage(null);
    try {
      setState(await operation({ signal, onProgress: setPercent }));
    } catch (error) {
      setState(fallbackState);
      if (!(error instanceof OperationCancelledError)) {
        setErrorMessage(`${getUserMessage(error)} Nothing has been changed.`);
      }
    } finally {
      runningController.current = null;
    }
  }

  async function pickAndValidate(
    options: OperationOptions
  ): Promise<RestoreState> {
    setIsPicking(true);
    const document = await restore
      .pickDocument()
      .finally(() => setIsPicking(false));
    if (!document) return state;
    setState({ step: 'validating' });
    const backup = await restore.validateBackup(document, options);
    return backup.status === 'valid'
      ? { step: 'comparison', backup }
      : { step: 'invalid', backup };
  }

  return {
    state,
    percent,
    isPicking,
    errorMessage,
    chooseFile: () => void runOperation({ step: 'file' }, pickAndValidate),
    restoreBackup: backup =>
      void runOperation({ step: 'comparison', backup }, async options => {
        setState({ step: 'restoring', backup });
        await restore.restoreBackup(backup, options);
        return { step: 'result', counts: backup.counts };
      }),
    cancelOperation: () => runningController.current?.abort(),
  };
}
