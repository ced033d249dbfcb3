import Ionicons from '@expo/vector-icons/Ionicons';
import type { ReactElement } from 'react';

import { useColors } from '@/contexts/ThemeContext';
import type { ColorName } from '@/theme/colors';

export type IconName = keyof typeof Ionicons.glyphMap;

interface IconProps {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** Decorative: the control or text beside it carries the label. */
export function Icon({
  name,
  size = 20,
  color = 'text',
}: IconProps): ReactElement {
  return (
    <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />
  );
}
