import type { ReactElement } from 'react';
import { View } from 'react-native';

import { createStyleHook } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, RADIUS, SHADOWS, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Touchable } from './Touchable';

export interface SegmentOption<Value> {
  value: Value;
  label: string;
}

interface SegmentedControlProps<Value> {
  label: string;
  options: readonly SegmentOption<Value>[];
  value: Value;
  onChange: (value: Value) => void;
}

export function SegmentedControl<Value extends string>({
  label,
  options,
  value,
  onChange,
}: SegmentedControlProps<Value>): ReactElement {
  const styles = useStyles();
  return (
    <View role="radiogroup" aria-label={label} style={styles.track}>
      {options.map(option => {
        const isSelected = option.value === value;
        return (
          <Touchable
            key={option.value}
            role="radio"
            label={option.label}
            aria-checked={isSelected}
            onPress={() => onChange(option.value)}
            style={styles.touchArea}
          >
            <View style={[styles.face, isSelected && styles.selectedFace]}>
              <AppText
                variant="label"
                color={isSelected ? 'text' : 'textSecondary'}
                isCentered
                isCompact
              >
                {option.label}
              </AppText>
            </View>
          </Touchable>
        );
      })}
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  track: {
    flexDirection: 'row',
    paddingHorizontal: SPACING.xs,
    borderRadius: RADIUS.button,
    backgroundColor: colors.surfaceMuted,
  },
  touchArea: {
    flex: 1,
    minHeight: MIN_TOUCH_SIZE,
    paddingVertical: SPACING.xs,
  },
  face: {
    flexGrow: 1,
    justifyContent: 'center',
    paddingHorizontal: SPACING.xs,
    borderRadius: 10,
  },
  selectedFace: { backgroundColor: colors.surface, boxShadow: SHADOWS.card },
}));
