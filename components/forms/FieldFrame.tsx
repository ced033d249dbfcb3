import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { createStyleHook } from '@/contexts/ThemeContext';
import { RADIUS, SPACING } from '@/theme/layout';

export const FIELD_HEIGHT = 50;
export const FIELD_PADDING = 14;

interface FieldFrameProps extends ViewProps {
  isFocused?: boolean;
  hasError?: boolean;
}

/** The bordered box around an input or a picked value. */
export function FieldFrame({
  isFocused,
  hasError,
  style,
  ...viewProps
}: FieldFrameProps): ReactElement {
  const styles = useStyles();
  return (
    <View
      {...viewProps}
      style={[
        styles.frame,
        isFocused && styles.focused,
        hasError && styles.invalid,
        style,
      ]}
    />
  );
}

const useStyles = createStyleHook(colors => ({
  frame: {
    minHeight: FIELD_HEIGHT,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: FIELD_PADDING,
    borderRadius: RADIUS.input,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.dangerText },
}));
