import type { ReactElement } from 'react';
import { Path } from 'react-native-svg';

interface SeedProps {
  /** The centre, in the parent's units. */
  x: number;
  y: number;
  /** At scale 1 the seed is 20 units tall. */
  scale: number;
  fill: string;
}

/** A seed, for use inside an `Svg`. */
export function Seed({ x, y, scale, fill }: SeedProps): ReactElement {
  return (
    <Path
      d="M0-10C4-6 7-2 7 3A7 7 0 0 1-7 3C-7-2-4-6 0-10Z"
      transform={`translate(${x} ${y}) scale(${scale}) rotate(28)`}
      fill={fill}
    />
  );
}
