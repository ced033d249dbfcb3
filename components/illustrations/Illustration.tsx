import type { ReactElement } from 'react';
import Svg, { Circle, Path, Rect } from 'react-native-svg';

import { useColors } from '@/contexts/ThemeContext';

import { Seed } from './Seed';
import { Sprout } from './Sprout';

function TrayScene(): ReactElement {
  const colors = useColors();
  return (
    <>
      <Circle cx={146} cy={36} r={18} fill={colors.germination} />
      <Sprout x={90} y={114} scale={1.5} />
      <Sprout x={44} y={114} scale={0.75} />
      <Seed x={136} y={105} scale={0.9} />
      {[22, 68, 114].map(x => (
        <Path
          key={x}
          d={`M${x} 120h44l-5 33a7 7 0 0 1-7 6h-20a7 7 0 0 1-7-6z`}
          fill={colors.trayCell}
        />
      ))}
      <Rect
        x={14}
        y={112}
        width={152}
        height={12}
        rx={6}
        fill={colors.trayRim}
      />
    </>
  );
}

function CalendarScene(): ReactElement {
  const colors = useColors();
  return (
    <>
      <Rect
        x={38}
        y={42}
        width={104}
        height={100}
        rx={16}
        fill={colors.surface}
      />
      <Path
        d="M38 70V58a16 16 0 0 1 16-16h72a16 16 0 0 1 16 16v12z"
        fill={colors.trayRim}
      />
      <Path
        d="M64 34v16M116 34v16"
        stroke={colors.germination}
        strokeWidth={8}
        strokeLinecap="round"
      />
      <Sprout x={89} y={128} scale={1.15} />
    </>
  );
}

function SearchScene(): ReactElement {
  const colors = useColors();
  return (
    <>
      <Path
        d="M112 112l26 26"
        stroke={colors.trayCell}
        strokeWidth={14}
        strokeLinecap="round"
      />
      <Circle
        cx={82}
        cy={82}
        r={40}
        fill={colors.surface}
        stroke={colors.trayRim}
        strokeWidth={10}
      />
      <Seed x={82} y={82} scale={1.8} />
    </>
  );
}

const SCENES = {
  tray: TrayScene,
  calendar: CalendarScene,
  search: SearchScene,
};

interface IllustrationProps {
  scene: keyof typeof SCENES;
  size?: number;
}

/** The drawing of an empty state. */
export function Illustration({
  scene,
  size = 180,
}: IllustrationProps): ReactElement {
  const Scene = SCENES[scene];
  return (
    <Svg width={size} height={size} viewBox="0 0 180 180" aria-hidden>
      <Circle cx={90} cy={90} r={88} fill={useColors().primaryTint} />
      <Scene />
    </Svg>
  );
}
