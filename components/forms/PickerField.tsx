import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import type { LabeledAction } from '@/components/ui/Banner';
import { Icon, type IconName } from '@/components/ui/Icon';
import { IconButton } from '@/components/ui/IconButton';
import { Touchable } from '@/components/ui/Touchable';
import { MIN_TOUCH_SIZE, SPACING } from '@/theme/layout';

import { FIELD_PADDING, FieldFrame } from './FieldFrame';
import { FormField, type FormFieldProps } from './FormField';

interface PickerFieldProps extends FormFieldProps {
  icon: IconName;
  /** The picked value, or what its absence means. */
  text: string;
  isEmpty?: boolean;
  onPress: () => void;
  clearAction?: LabeledAction | undefined;
}

/** A field whose value is picked in a dialog or sheet. */
export function PickerField({
  icon,
  text,
  isEmpty = false,
  onPress,
  clearAction,
  ...fieldProps
}: PickerFieldProps): ReactElement {
  return (
    <FormField {...fieldProps}>
      <FieldFrame
        hasError={Boolean(fieldProps.errorMessage)}
        style={styles.frame}
      >
        <Touchable
          label={`${fieldProps.label}: ${text}`}
          onPress={onPress}
          style={styles.value}
        >
          <Icon name={icon} size={18} color="textSecondary" />
          <AppText color={isEmpty ? 'textSecondary' : 'text'}>{text}</AppText>
        </Touchable>
        {clearAction && !isEmpty && (
          <IconButton
            icon="close-circle"
            color="textSecondary"
            {...clearAction}
          />
        )}
      </FieldFrame>
    </FormField>
  );
}

const styles = StyleSheet.create({
  frame: { paddingHorizontal: 0, gap: 0 },
  value: {
    flexGrow: 1,
    flexShrink: 1,
    minHeight: MIN_TOUCH_SIZE,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingLeft: FIELD_PADDING,
    paddingRight: SPACING.xs,
    paddingVertical: SPACING.sm,
  },
});
