import type { ReactElement } from 'react';
import { G, Path } from 'react-native-svg';

import { useColors } from '@/contexts/ThemeContext';

interface SeedProps {
  /** The centre, in the parent's units. */
  x: number;
  y: number;
  /** At scale 1 the seed is 22 units long. */
  scale: number;
}

/** A seed, for use inside an `Svg`. */
export function Seed({ x, y, scale }: SeedProps): ReactElement {
  const { germination, onGermination } = useColors();
  return (
    <G transform={`translate(${x} ${y}) scale(${scale}) rotate(32)`}>
      <Path
        d="M0-11C4-10 7-4 7 2S4 11 0 11-7 8-7 2-4-10 0-11Z"
        fill={germination}
      />
      <Path
        d="M0.5-6C-2-2-2 2 0 7"
        fill="none"
        stroke={onGermination}
        strokeOpacity={0.55}
        strokeWidth={1.4}
        strokeLinecap="round"
      />
    </G>
  );
}
