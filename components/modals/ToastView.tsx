import type { ReactElement } from 'react';
import Animated, { FadeIn } from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { AppText } from '@/components/ui/AppText';
import type { LabeledAction } from '@/components/ui/Banner';
import { Icon } from '@/components/ui/Icon';
import { Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '@/theme/layout';

/** Clears the tab bar and a footer with one button. */
const BOTTOM_BAR_CLEARANCE = 84;

export interface Toast {
  message: string;
  isError?: boolean;
  /** Pressing one dismisses the toast first. */
  actions?: readonly LabeledAction[];
}

interface ToastViewProps {
  toast: Toast;
  onDismiss: () => void;
  onHeightChange: (height: number) => void;
}

export function ToastView({
  toast,
  onDismiss,
  onHeightChange,
}: ToastViewProps): ReactElement {
  const styles = useStyles();
  const bottom = useSafeAreaInsets().bottom + BOTTOM_BAR_CLEARANCE;
  return (
    <Animated.View
      entering={FadeIn.duration(160)}
      onLayout={event => onHeightChange(event.nativeEvent.layout.height)}
      style={[styles.toast, { bottom }]}
    >
      <Touchable
        label={toast.message}
        accessibilityHint="Dismisses this message"
        onPress={onDismiss}
        style={styles.message}
      >
        <Icon
          name={toast.isError ? 'alert-circle' : 'checkmark-circle'}
          color={toast.isError ? 'germination' : 'leafLight'}
        />
        <AppText isControl variant="label" color="onHero">
          {toast.message}
        </AppText>
      </Touchable>
      {toast.actions && (
        <Row canWrap style={styles.actions}>
          {toast.actions.map(({ label, onPress }) => (
            <Touchable
              key={label}
              label={label}
              onPress={() => {
                onDismiss();
                onPress();
              }}
              style={styles.action}
            >
              <AppText isControl variant="label" color="germination">
                {label}
              </AppText>
            </Touchable>
          ))}
        </Row>
      )}
    </Animated.View>
  );
}

const useStyles = createStyleHook(colors => ({
  toast: {
    position: 'absolute',
    left: SPACING.lg,
    right: SPACING.lg,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'flex-end',
    paddingLeft: 14,
    paddingRight: SPACING.sm,
    borderRadius: RADIUS.button,
    backgroundColor: colors.toastSurface,
    boxShadow: SHADOWS.floating,
  },
  message: {
    flexGrow: 1,
    maxWidth: '100%',
    flexBasis: 190,
    minHeight: 52,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 10,
    paddingVertical: SPACING.sm,
  },
  actions: { maxWidth: '100%', justifyContent: 'flex-end', rowGap: 0 },
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: SPACING.sm,
  },
}));
