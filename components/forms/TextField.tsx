import { useState, type ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import {
  AppTextInput,
  type AppTextInputProps,
} from '@/components/ui/AppTextInput';
import { SPACING } from '@/theme/layout';

import { FIELD_HEIGHT, FieldFrame } from './FieldFrame';
import { FormField, type FormFieldProps } from './FormField';

export interface TextFieldProps
  extends FormFieldProps, Omit<AppTextInputProps, 'style'> {
  /** Shown after the value, such as "mm". */
  unit?: string;
}

export function TextField({
  label,
  hint,
  errorMessage,
  style,
  unit,
  onFocus,
  onBlur,
  ...inputProps
}: TextFieldProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <FormField
      label={label}
      hint={hint}
      errorMessage={errorMessage}
      style={style}
    >
      <FieldFrame isFocused={isFocused} hasError={Boolean(errorMessage)}>
        <AppTextInput
          {...inputProps}
          label={label}
          onFocus={event => {
            setIsFocused(true);
            onFocus?.(event);
          }}
          onBlur={event => {
            setIsFocused(false);
            onBlur?.(event);
          }}
          style={[styles.input, inputProps.multiline && styles.multiline]}
        />
        {unit && (
          <AppText
            variant="caption"
            color="textSecondary"
            isCompact
            style={styles.unit}
          >
            {unit}
          </AppText>
        )}
      </FieldFrame>
    </FormField>
  );
}

const styles = StyleSheet.create({
  input: {
    flex: 1,
    width: 0,
    minHeight: FIELD_HEIGHT - 2,
    paddingVertical: SPACING.sm,
  },
  multiline: {
    minHeight: 104,
    paddingVertical: SPACING.md,
    textAlignVertical: 'top',
  },
  unit: { flexShrink: 0 },
});
