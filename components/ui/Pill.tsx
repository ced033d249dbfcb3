import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import { TONES, type Tone } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';

export interface PillProps {
  label: string;
  tone: Tone;
}

export function Pill({ label, tone }: PillProps): ReactElement {
  const { background, foreground } = TONES[tone];
  return (
    <View style={[styles.pill, { backgroundColor: useColors()[background] }]}>
      <AppText isControl variant="smallStrong" color={foreground}>
        {label}
      </AppText>
    </View>
  );
}

const styles = StyleSheet.create({
  pill: {
    maxWidth: '100%',
    paddingHorizontal: 10,
    paddingVertical: SPACING.xs,
    borderRadius: RADIUS.card,
  },
});
