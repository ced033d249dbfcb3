import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook, useColors } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/colors';
import { RADIUS } from '@/theme/layout';

interface ProgressBarProps {
  label: string;
  /** From 0 to 1. */
  fraction: number;
  color?: ColorName;
}

export function ProgressBar({
  label,
  fraction,
  color = 'success',
}: ProgressBarProps): ReactElement {
  const styles = useStyles();
  const percent = Math.round(fraction * 100);
  return (
    <View
      accessible
      role="progressbar"
      aria-label={label}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      style={styles.track}
    >
      <View
        style={[
          styles.fill,
          { width: `${percent}%`, backgroundColor: useColors()[color] },
        ]}
      />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    height: 8,
    alignSelf: 'stretch',
    borderRadius: RADIUS.round,
    backgroundColor: colors.surfaceMuted,
  },
  fill: {
    height: '100%',
    borderRadius: RADIUS.round,
  },
}));
