import type { ReactElement } from 'react';
import { StyleSheet, Switch, View } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Column } from './Stack';
import { Touchable } from './Touchable';

interface SwitchRowProps {
  label: string;
  detail?: string | undefined;
  value: boolean;
  onChange: (value: boolean) => void;
}

/** The whole row is the control, since a switch alone is smaller than a thumb. */
export function SwitchRow({
  label,
  detail,
  value,
  onChange,
}: SwitchRowProps): ReactElement {
  const colors = useColors();
  return (
    <Touchable
      role="switch"
      label={label}
      accessibilityHint={detail}
      aria-checked={value}
      onPress={() => onChange(!value)}
      style={styles.row}
    >
      <Column isFlexible>
        <AppText variant="label" isControl>
          {label}
        </AppText>
        {detail ? (
          <AppText variant="caption" color="textSecondary">
            {detail}
          </AppText>
        ) : null}
      </Column>
      <View aria-hidden style={styles.indicator}>
        <Switch
          value={value}
          trackColor={{ false: colors.borderStrong, true: colors.leafDark }}
          thumbColor={colors.switchThumb}
        />
      </View>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: {
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
  },
  indicator: { pointerEvents: 'none' },
});
