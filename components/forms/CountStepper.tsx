import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppTextInput } from '@/components/ui/AppTextInput';
import { Icon } from '@/components/ui/Icon';
import { Touchable } from '@/components/ui/Touchable';
import { useColors } from '@/contexts/ThemeContext';
import { parseIntegerText } from '@/domain/schemas/typed-text';
import { BUTTON_COLORS } from '@/theme/colors';
import { RADIUS, SPACING } from '@/theme/layout';

/** The longest count that fits between the large buttons at the display size. */
const MAX_DISPLAY_DIGITS = 3;

interface CountStepperProps {
  /** Names the input. The buttons add "one more" and "one fewer". */
  label: string;
  value: string;
  maximum: number;
  isLarge?: boolean;
  onChange: (value: string) => void;
}

export function CountStepper({
  label,
  value,
  maximum,
  isLarge = false,
  onChange,
}: CountStepperProps): ReactElement {
  const colors = useColors();
  const count = parseIntegerText(value) || 0;
  const size = isLarge ? 64 : 52;

  function renderButton(step: 1 | -1): ReactElement {
    const { background, foreground } =
      BUTTON_COLORS[step > 0 ? 'primary' : 'secondary'];
    return (
      <Touchable
        label={`${label}, ${step > 0 ? 'one more' : 'one fewer'}`}
        isDisabled={step > 0 ? count >= maximum : count <= 0}
        onPress={() => onChange(String(Math.min(maximum, count + step)))}
        style={[
          styles.button,
          { width: size, height: size, backgroundColor: colors[background] },
        ]}
      >
        <Icon
          name={step > 0 ? 'add' : 'remove'}
          size={size / 2}
          color={foreground}
        />
      </Touchable>
    );
  }

  const largeVariant = value.length > MAX_DISPLAY_DIGITS ? 'title' : 'display';
  return (
    <View style={styles.stepper}>
      {renderButton(-1)}
      <AppTextInput
        label={label}
        variant={isLarge ? largeVariant : 'value'}
        value={value}
        onChangeText={onChange}
        keyboardType="number-pad"
        selectTextOnFocus
        maxFontSizeMultiplier={1}
        style={[styles.input, { height: size }]}
      />
      {renderButton(1)}
    </View>
  );
}

const styles = StyleSheet.create({
  stepper: { flexDirection: 'row', alignItems: 'center', gap: SPACING.xs },
  button: {
    alignItems: 'center',
    justifyContent: 'center',
    borderRadius: RADIUS.round,
  },
  input: { flex: 1, textAlign: 'center' },
});
