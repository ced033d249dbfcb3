import type { ReactElement, Ref } from 'react';
import { StyleSheet, TextInput, type TextInputProps } from 'react-native';

import { useColors, useColorScheme } from '@/contexts/ThemeContext';
import {
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '@/theme/typography';

export interface AppTextInputProps extends TextInputProps {
  /** The name for screen readers. */
  label: string;
  variant?: TextVariant;
  ref?: Ref<TextInput>;
}

/** An input without a frame. Forms use `TextField`. */
export function AppTextInput({
  label,
  variant = 'body',
  style,
  ...inputProps
}: AppTextInputProps): ReactElement {
  const colors = useColors();
  // Without lineHeight, which misaligns the text of a one-line input on iOS.
  const { fontFamily, fontSize } = TEXT_STYLES[variant];
  return (
    <TextInput
      aria-label={label}
      maxFontSizeMultiplier={MAX_FONT_SCALE.text}
      keyboardAppearance={useColorScheme()}
      placeholderTextColor={colors.textSecondary}
      cursorColor={colors.primary}
      {...inputProps}
      style={[
        styles.input,
        { fontFamily, fontSize, color: colors.text },
        style,
      ]}
    />
  );
}

const styles = StyleSheet.create({
  // The enclosing frame shows the focus.
  input: { minWidth: 0, padding: 0, outlineWidth: 0, outlineStyle: 'solid' },
});
