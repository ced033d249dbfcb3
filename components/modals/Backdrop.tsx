import type { ReactElement, ReactNode } from 'react';
import { StyleSheet } from 'react-native';
import { KeyboardAvoidingView } from 'react-native-keyboard-controller';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/contexts/ThemeContext';
import { SPACING } from '@/theme/layout';

interface BackdropProps {
  alignment: 'center' | 'flex-end';
  onDismiss: () => void;
  children: ReactNode;
}

/** Dims the screen behind a dialog or sheet, and dismisses it on a tap outside. */
export function Backdrop({
  alignment,
  onDismiss,
  children,
}: BackdropProps): ReactElement {
  const backgroundColor = useColors().scrim;
  const paddingTop = useSafeAreaInsets().top + SPACING.lg;
  return (
    <Animated.View
      entering={FadeIn.duration(140)}
      accessibilityViewIsModal
      onAccessibilityEscape={onDismiss}
      style={[StyleSheet.absoluteFill, { backgroundColor }]}
    >
      <KeyboardAvoidingView
        behavior="padding"
        style={[styles.content, { justifyContent: alignment, paddingTop }]}
      >
        <Touchable
          label="Dismiss"
          aria-hidden
          onPress={onDismiss}
          style={StyleSheet.absoluteFill}
        />
        {children}
      </KeyboardAvoidingView>
    </Animated.View>
  );
}

const styles = StyleSheet.create({
  content: { flex: 1, alignItems: 'center' },
});
