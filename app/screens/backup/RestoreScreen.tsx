import { usePreventRemove } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Banner } from '@/components/ui/Banner';
import { Button } from '@/components/ui/Button';
import { Footer } from '@/components/ui/Footer';
import { Screen } from '@/components/ui/Screen';

import { ComparisonStep } from './ComparisonStep';
import { FileStep } from './FileStep';
import { InvalidStep } from './InvalidStep';
import { ProgressStep } from './ProgressStep';
import { ResultStep } from './ResultStep';
import { useRestoreFlow } from './useRestoreFlow';

export function RestoreScreen(): ReactElement {
  const flow = useRestoreFlow();
  const { state, percent, errorMessage } = flow;
  // Other screens would show records that are about to be replaced.
  usePreventRemove(state.step === 'restoring', () => undefined);

  const errorBanner = errorMessage && (
    <Banner icon="alert-circle" tone="danger" message={errorMessage} />
  );
  return (
    <Screen title="Restore a backup">
      {state.step === 'file' && <FileStep />}
      {state.step === 'invalid' && <InvalidStep backup={state.backup} />}
      {(state.step === 'file' || state.step === 'invalid') && (
        <Footer>
          {errorBanner}
          <Button
            label={
              state.step === 'file'
                ? 'Choose a backup file'
                : 'Choose another file'
            }
            isBusy={flow.isPicking}
            onPress={flow.chooseFile}
          />
        </Footer>
      )}
      {state.step === 'validating' && (
        <ProgressStep
          icon="shield-checkmark-outline"
          title="Checking the backup"
          message="Nothing changes until you confirm."
          percent={percent}
          canCancel
          onCancel={flow.cancelOperation}
        />
      )}
      {state.step === 'comparison' && (
        <ComparisonStep
          backup={state.backup}
          errorBanner={errorBanner}
          onConfirm={() => flow.restoreBackup(state.backup)}
        />
      )}
      {state.step === 'restoring' && (
        <ProgressStep
          icon="refresh-outline"
          title="Restoring your records"
          message="Keep Sowbook open until it’s done."
          percent={percent}
          // After the photos comes the transaction, which cannot be cancelled.
          canCancel={state.backup.counts.photos > 0 && percent < 100}
          onCancel={flow.cancelOperation}
        />
      )}
      {state.step === 'result' && <ResultStep counts={state.counts} />}
    </Screen>
  );
}
