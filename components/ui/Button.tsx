import type { ReactElement } from 'react';
import {
  ActivityIndicator,
  StyleSheet,
  View,
  type StyleProp,
  type ViewStyle,
} from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import { BUTTON_COLORS, type ButtonVariant } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { Touchable } from './Touchable';

interface ButtonProps {
  label: string;
  /** For screen readers, when `label` alone is ambiguous. */
  accessibilityLabel?: string;
  onPress: () => void;
  variant?: ButtonVariant;
  icon?: IconName;
  /** A pill, for use inside rows and cards. */
  isSmall?: boolean;
  isBusy?: boolean;
  isDisabled?: boolean;
  style?: StyleProp<ViewStyle>;
}

export function Button({
  label,
  accessibilityLabel = label,
  onPress,
  variant = 'primary',
  icon,
  isSmall = false,
  isBusy = false,
  isDisabled = false,
  style,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const { background, foreground } = BUTTON_COLORS[variant];
  return (
    <Touchable
      label={accessibilityLabel}
      onPress={isBusy ? undefined : onPress}
      aria-busy={isBusy}
      isDisabled={isDisabled}
      style={[styles.touchArea, style]}
    >
      <View
        style={[
          styles.face,
          isSmall ? styles.smallFace : styles.largeFace,
          background
            ? { backgroundColor: colors[background] }
            : isSmall && styles.inlineFace,
        ]}
      >
        {isBusy ? (
          <ActivityIndicator color={colors[foreground]} aria-hidden />
        ) : (
          icon && (
            <Icon name={icon} size={isSmall ? 16 : 20} color={foreground} />
          )
        )}
        <AppText
          isControl
          variant={isSmall ? 'label' : 'cardTitle'}
          color={foreground}
          isCentered
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
  },
  face: {
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    paddingVertical: SPACING.sm,
  },
  largeFace: {
    minHeight: 52,
    gap: SPACING.sm,
    paddingHorizontal: SPACING.lg,
    borderRadius: RADIUS.button,
  },
  smallFace: {
    minHeight: 40,
    gap: 6,
    paddingHorizontal: 14,
    borderRadius: RADIUS.dialog,
  },
  inlineFace: { paddingHorizontal: 0 },
});
