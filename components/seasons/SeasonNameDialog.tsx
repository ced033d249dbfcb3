import { useState, useTransition, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { TextField } from '@/components/forms/TextField';
import { Dialog } from '@/components/modals/Dialog';
import { Button } from '@/components/ui/Button';
import { getUserMessage } from '@/services/errors';
import { SPACING } from '@/theme/layout';

interface SeasonNameDialogProps {
  title: string;
  message?: string;
  saveLabel: string;
  initialName: string;
  /** A rejection is shown beside the field. */
  onSave: (name: string) => Promise<void>;
  /** Receives the saved name. */
  onClose: (name: string | null) => void;
}

export function SeasonNameDialog({
  title,
  message,
  saveLabel,
  initialName,
  onSave,
  onClose,
}: SeasonNameDialogProps): ReactElement {
  const [name, setName] = useState(initialName);
  const [errorMessage, setErrorMessage] = useState<string>();
  const [isSaving, startSaving] = useTransition();

  function saveName(): void {
    startSaving(() =>
      onSave(name.trim()).then(
        () => onClose(name.trim()),
        (error: unknown) => setErrorMessage(getUserMessage(error))
      )
    );
  }

  return (
    <Dialog
      icon="albums-outline"
      title={title}
      message={message}
      onDismiss={() => onClose(null)}
    >
      <TextField
        label="Season name"
        value={name}
        errorMessage={errorMessage}
        selectTextOnFocus
        onChangeText={setName}
        onSubmitEditing={saveName}
        style={styles.field}
      />
      <Button label={saveLabel} isBusy={isSaving} onPress={saveName} />
      <Button label="Cancel" variant="text" onPress={() => onClose(null)} />
    </Dialog>
  );
}

const styles = StyleSheet.create({ field: { marginBottom: SPACING.sm } });
