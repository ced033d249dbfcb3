import type { ReactElement, ReactNode } from 'react';
import { KeyboardStickyView } from 'react-native-keyboard-controller';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { createStyleHook } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme/layout';

/** The bar that holds a screen's main action. It stays above the keyboard. */
export function Footer({ children }: { children: ReactNode }): ReactElement {
  const styles = useStyles();
  const { bottom } = useSafeAreaInsets();
  return (
    <KeyboardStickyView
      offset={{ opened: bottom }}
      style={[styles.footer, { paddingBottom: bottom + SPACING.md }]}
    >
      {children}
    </KeyboardStickyView>
  );
}

const useStyles = createStyleHook(colors => ({
  footer: {
    gap: SPACING.sm,
    paddingTop: SPACING.md,
    paddingHorizontal: SPACING.lg,
    borderTopWidth: 1,
    borderTopColor: colors.border,
    backgroundColor: colors.surface,
  },
}));
