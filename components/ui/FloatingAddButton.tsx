import type { ReactElement } from 'react';

import { createStyleHook } from '@/contexts/ThemeContext';
import { useToastHeight } from '@/contexts/ToastContext';
import { SHADOWS, SPACING } from '@/theme/layout';

import { Icon } from './Icon';
import { Touchable } from './Touchable';

const SIZE = 56;

/** The bottom padding that keeps a list's last row clear of the button. */
export const FLOATING_BUTTON_CLEARANCE = SIZE + SPACING.xxl;

interface FloatingAddButtonProps {
  label: string;
  onPress: () => void;
}

export function FloatingAddButton({
  label,
  onPress,
}: FloatingAddButtonProps): ReactElement {
  const styles = useStyles();
  const toastHeight = useToastHeight();
  const bottom = toastHeight > 0 ? toastHeight + SPACING.xxl : SPACING.lg;
  return (
    <Touchable
      label={label}
      onPress={onPress}
      style={[styles.button, { bottom }]}
    >
      <Icon name="add" size={28} color="onPrimary" />
    </Touchable>
  );
}

const useStyles = createStyleHook(colors => ({
  button: {
    position: 'absolute',
    right: SPACING.lg,
    width: SIZE,
    height: SIZE,
    borderRadius: 18,
    alignItems: 'center',
    justifyContent: 'center',
    backgroundColor: colors.primary,
    boxShadow: SHADOWS.floating,
  },
}));
