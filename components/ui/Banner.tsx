import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import { useAnnouncement } from '@/hooks/useAnnouncement';
import { TONES, type Tone } from '@/theme/colors';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';

import { AppText } from './AppText';
import { Icon, type IconName } from './Icon';
import { IconButton } from './IconButton';
import { Touchable } from './Touchable';

/** Brings the action to `MIN_TOUCH_SIZE` without a gap below the message. */
const ACTION_HIT_SLOP = { top: 10 };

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
  useAnnouncement(
    tone === 'danger' || tone === 'germination' ? message : undefined
  );
  return (
    <View style={[styles.banner, { backgroundColor: useColors()[background] }]}>
      <View style={styles.icon}>
        <Icon name={icon} size={18} color={foreground} />
      </View>
      <View style={styles.content}>
        <AppText
          isControl
          variant="label"
          color={foreground}
          style={[styles.message, !action && styles.lastLine]}
        >
          {message}
        </AppText>
        {action && (
          <Touchable
            label={action.label}
            onPress={action.onPress}
            hitSlop={ACTION_HIT_SLOP}
            style={[styles.action, styles.lastLine]}
          >
            <AppText
              isControl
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
  content: { flex: 1, alignItems: 'flex-start', paddingRight: 14 },
  message: { paddingTop: 14 },
  action: { paddingTop: 6 },
  lastLine: { paddingBottom: 14 },
  actionLabel: { textDecorationLine: 'underline' },
});
