import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

interface ChipProps {
  label: string;
  /** Left out for a chip that is an action rather than a choice. */
  isSelected?: boolean;
  onPress: () => void;
}

export function Chip({ label, isSelected, onPress }: ChipProps): ReactElement {
  const styles = useStyles();
  return (
    <Touchable
      role={isSelected === undefined ? 'button' : 'radio'}
      label={label}
      aria-checked={isSelected}
      onPress={onPress}
      style={styles.touchArea}
    >
      <View style={[styles.face, isSelected && styles.selectedFace]}>
        <AppText
          isControl
          variant="label"
          color={isSelected ? 'onPrimary' : 'text'}
          numberOfLines={1}
        >
          {label}
        </AppText>
      </View>
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  touchArea: {
    minHeight: MIN_TOUCH_SIZE,
    maxWidth: '100%',
    justifyContent: 'center',
    paddingVertical: SPACING.xs,
  },
  face: {
    minHeight: 38,
    justifyContent: 'center',
    paddingHorizontal: 14,
    borderRadius: RADIUS.round,
    borderWidth: 1,
    borderColor: colors.border,
    backgroundColor: colors.surface,
  },
  selectedFace: {
    borderColor: colors.primary,
    backgroundColor: colors.primary,
  },
}));
