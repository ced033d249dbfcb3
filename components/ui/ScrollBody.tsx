import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { SPACING } from '@/theme/layout';

import { KeyboardScrollView } from './KeyboardScrollView';

interface ScrollBodyProps {
  /** The space between the children. */
  gap?: keyof typeof SPACING;
  children: ReactNode;
}

/** The scrolling content of a screen whose length is bounded. */
export function ScrollBody({ gap, children }: ScrollBodyProps): ReactElement {
  const paddingBottom = useSafeAreaInsets().bottom + SPACING.xl;
  return (
    <KeyboardScrollView
      style={styles.scrollView}
      contentContainerStyle={styles.container}
    >
      <View
        style={[
          styles.content,
          { paddingBottom },
          gap && { gap: SPACING[gap] },
        ]}
      >
        {children}
      </View>
    </KeyboardScrollView>
  );
}

const styles = StyleSheet.create({
  scrollView: { flex: 1 },
  container: { flexGrow: 1 },
  content: { flexGrow: 1, paddingHorizontal: SPACING.lg },
});
