import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useColors } from '@/contexts/ThemeContext';

interface SproutProps {
  /** The foot of the stem, in the parent's units. */
  x: number;
  y: number;
  /** At scale 1 the sprout is 40 units tall. */
  scale: number;
}

/** A seedling with two leaves, for use inside an `Svg`. */
export function Sprout({ x, y, scale }: SproutProps): ReactElement {
  const { leafLight, leafDark } = useColors();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale})`}>
      <Path
        d="M0 0V-24"
        stroke={leafDark}
        strokeWidth={3}
        strokeLinecap="round"
      />
      <Path d="M0-18C-11-16-19-22-19-33C-8-35 0-29 0-18Z" fill={leafLight} />
      <Path d="M0-23C-1-34 8-42 21-40C22-28 12-21 0-23Z" fill={leafDark} />
    </G>
  );
}
