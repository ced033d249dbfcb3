import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View, type StyleProp, type ViewStyle } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { useAnnouncement } from '@/hooks/useAnnouncement';

export function FieldError({
  message,
}: {
  message: string | undefined;
}): ReactElement | null {
  useAnnouncement(message);
  if (!message) return null;
  return (
    <AppText
      role="alert"

      variant="caption"
      color="dangerText"
    >
      {message}
    </AppText>
  );
}

export interface FormFieldProps {
  label: string;
  hint?: string | undefined;
  errorMessage?: string | undefined;
  style?: StyleProp<ViewStyle>;
}

/** A label above a control, and its error or hint below. */
export function FormField({
  label,
  hint,
  errorMessage,
  style,
  children,
}: FormFieldProps & { children: ReactNode }): ReactElement {
  return (
    <View style={[styles.field, style]}>
      <AppText variant="label" isControl>
        {label}
      </AppText>
      {children}
      <FieldError message={errorMessage} />
      {hint && !errorMessage ? (
        <AppText variant="caption" color="textSecondary">
          {hint}
        </AppText>
      ) : null}
    </View>
  );
}

const styles = StyleSheet.create({ field: { gap: 6 } });
