import type { ReactElement } from 'react';
import { View } from 'react-native';
import Animated, { ZoomIn } from 'react-native-reanimated';

import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { createStyleHook } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS } from '@/theme/layout';

const CIRCLE_SIZE = 26;

interface TaskCheckboxProps {
  label: string;
  isChecked: boolean;
  /** Animates the tick as it appears. */
  isAnimated: boolean;
  onPress: () => void;
}

export function TaskCheckbox({
  label,
  isChecked,
  isAnimated,
  onPress,
}: TaskCheckboxProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role="checkbox"
      label={label}
      aria-checked={isChecked}
      onPress={onPress}
      style={styles.touchArea}
    >
      {isChecked ? (
        <Animated.View
          {...(isAnimated && { entering: ZoomIn.duration(150) })}
          style={[styles.circle, styles.checked]}
        >
          <Icon name="checkmark" size={16} color="onHero" />
        </Animated.View>
      ) : (
        <View style={styles.circle} />
      )}
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  touchArea: {
    width: MIN_TOUCH_SIZE,
    minHeight: MIN_TOUCH_SIZE,
    alignSelf: 'stretch',
    alignItems: 'center',
    justifyContent: 'center',
  },
  circle: {
    width: CIRCLE_SIZE,
    height: CIRCLE_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
    borderWidth: 2,
    borderColor: colors.textSecondary,
  },
  checked: { borderColor: colors.leafDark, backgroundColor: colors.leafDark },
}));
