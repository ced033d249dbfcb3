import type { ReactElement } from 'react';
import { Text, type TextProps } from 'react-native';

import { useColors } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/colors';
import {
  MAX_FONT_SCALE,
  TEXT_STYLES,
  type TextVariant,
} from '@/theme/typography';

interface AppTextProps extends TextProps {
  variant?: TextVariant;
  color?: ColorName;
  isCentered?: boolean;
  /** Limit font scaling: see `MAX_FONT_SCALE`. */
  isControl?: boolean;
  isCompact?: boolean;
}

export function AppText({
  variant = 'body',
  color = 'text',
  isCentered = false,
  isControl = false,
  isCompact = false,
  style,
  ...textProps
}: AppTextProps): ReactElement {
  const colors = useColors();
  const scaleLimit = isControl ? MAX_FONT_SCALE.control : MAX_FONT_SCALE.text;
  return (
    <Text
      maxFontSizeMultiplier={isCompact ? MAX_FONT_SCALE.compact : scaleLimit}
      {...textProps}
      style={[
        TEXT_STYLES[variant],
        { color: colors[color], flexShrink: 1 },
        isCentered && { textAlign: 'center' },
        style,
      ]}
    />
  );
}
