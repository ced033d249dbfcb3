import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import { TONES, type Tone } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';

import { Icon, type IconName } from './Icon';

interface IconDiscProps {
  icon: IconName;
  tone?: Tone;
  size?: number;
}

export function IconDisc({
  icon,
  tone = 'primary',
  size = 32,
}: IconDiscProps): ReactElement {
  const { background, foreground } = TONES[tone];
  return (
    <View
      style={[
        styles.disc,
        { width: size, height: size, backgroundColor: useColors()[background] },
      ]}
    >
      <Icon name={icon} size={Math.round(size * 0.52)} color={foreground} />
    </View>
  );
}

const styles = StyleSheet.create({
  disc: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
});
