import type { ComponentProps, ReactElement } from 'react';
import { KeyboardAwareScrollView } from 'react-native-keyboard-controller';

/** Room for the footer and for a line of errors or suggestions below the focused field. */
const FOCUSED_FIELD_CLEARANCE = 140;

export function KeyboardScrollView(
  props: ComponentProps<typeof KeyboardAwareScrollView>
): ReactElement {
  return (
    <KeyboardAwareScrollView
      {...props}
      bottomOffset={FOCUSED_FIELD_CLEARANCE}
      keyboardShouldPersistTaps="handled"
    />
  );
}
