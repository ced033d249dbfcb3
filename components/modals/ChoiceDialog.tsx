import type { ReactElement } from 'react';

import { Button } from '@/components/ui/Button';
import type { ButtonVariant } from '@/theme/colors';

import { Dialog, type DialogHeading } from './Dialog';

interface ChoiceDialogProps<Value> extends DialogHeading {
  choices: readonly { value: Value; label: string; variant: ButtonVariant }[];
  cancelLabel?: string;
  onClose: (value: Value | null) => void;
}

/** A dialog with one button per choice, and Cancel. */
export function ChoiceDialog<Value>({
  choices,
  cancelLabel = 'Cancel',
  onClose,
  ...heading
}: ChoiceDialogProps<Value>): ReactElement {
  return (
    <Dialog {...heading} onDismiss={() => onClose(null)}>
      {choices.map(({ value, label, variant }) => (
        <Button
          key={label}
          label={label}
          variant={variant}
          onPress={() => onClose(value)}
        />
      ))}
      <Button
        label={cancelLabel}
        variant="text"
        onPress={() => onClose(null)}
      />
    </Dialog>
  );
}
