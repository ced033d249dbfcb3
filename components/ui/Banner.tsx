import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import { TONES, type Tone } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

export interface LabeledAction {
  label: string;
  onPress: () => void;
}

interface BannerProps {
  icon: IconName;
  message: string;
  tone?: Tone;
  action?: LabeledAction | undefined;
  onDismiss?: () => void;
}

export function Banner({
  icon,
  message,
  tone = 'primary',
  action,
  onDismiss,
}: BannerProps): ReactElement {
  const { background, foreground } = TONES[tone];
  return (
    <View
      aria-live="polite"
      style={[styles.banner, { backgroundColor: useColors()[background] }]}
    >
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={foreground} />
      </View>
      <View style={styles.content}>
        <AppText variant="label" color={foreground} style={styles.message}>
          {message}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            onPress={action.onPress}
            style={styles.action}
          >
            <AppText
              variant="label"
              color={foreground}
              style={styles.actionLabel}
            >
              {action.label}
            </AppText>
          </Touchable>
        )}
      </View>
      {onDismiss && (
        <IconButton
          icon="close"
          label="Dismiss"
          color={foreground}
          onPress={onDismiss}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  banner: {
    flexDirection: 'row',
    alignItems: 'flex-start',
    paddingLeft: 14,
    borderRadius: RADIUS.button,
  },
  icon: { height: MIN_TOUCH_SIZE, justifyContent: 'center', marginRight: 10 },
  content: {
    flex: 1,
    flexDirection: 'row',
    flexWrap: 'wrap',
    alignItems: 'center',
    justifyContent: 'space-between',
    columnGap: SPACING.md,
    paddingRight: 14,
  },
  message: { paddingVertical: 14 },
  // The margin lets the touch area overlap the message's padding when it wraps below it.
  action: {
    minHeight: MIN_TOUCH_SIZE,
    justifyContent: 'flex-end',
    paddingBottom: 14,
    marginTop: -SPACING.xl,
    alignSelf: 'flex-end',
  },
  actionLabel: { textDecorationLine: 'underline' },
});
