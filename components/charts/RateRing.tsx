import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import Animated, {
  useAnimatedProps,
  useDerivedValue,
  withTiming,
} from 'react-native-reanimated';
import Svg, { Circle, type CircleProps } from 'react-native-svg';

import { AppText } from '@/components/ui/AppText';
import { useColors } from '@/contexts/ThemeContext';
import { describeRate, formatRate } from '@/domain/text';

const AnimatedCircle = Animated.createAnimatedComponent(Circle);

const STYLES = {
  row: {
    size: 48,
    strokeWidth: 4.5,
    track: 'surfaceMuted',
    arc: 'success',
    text: 'text',
    variant: 'smallStrong',
  },
  hero: {
    size: 84,
    strokeWidth: 8,
    track: 'heroTrack',
    arc: 'germination',
    text: 'onHero',
    variant: 'value',
  },
} as const;

interface RateRingProps {
  ratePct: number | null;
  /** Only the hero ring animates: rows are recycled, so theirs would move while scrolling. */
  appearance?: keyof typeof STYLES;
}

export function RateRing({
  ratePct,
  appearance = 'row',
}: RateRingProps): ReactElement {
  const colors = useColors();
  const { size, strokeWidth, track, arc, text, variant } = STYLES[appearance];
  const center = size / 2;
  const circle = {
    cx: center,
    cy: center,
    r: center - strokeWidth / 2,
    strokeWidth,
    fill: 'none',
  };
  const circumference = 2 * Math.PI * circle.r;
  const Arc = appearance === 'hero' ? AnimatedArc : Circle;
  return (
    <View
      accessible
      role="img"
      aria-label={describeRate(ratePct)}
      style={[styles.ring, { width: size, height: size }]}
    >
      <Svg width={size} height={size} style={styles.drawing}>
        <Circle {...circle} stroke={colors[track]} />
        {ratePct ? (
          <Arc
            {...circle}
            stroke={colors[arc]}
            strokeLinecap="round"
            strokeDasharray={[circumference, circumference]}
            strokeDashoffset={circumference * (1 - ratePct / 100)}
          />
        ) : null}
      </Svg>
      <AppText variant={variant} color={text} maxFontSizeMultiplier={1}>
        {formatRate(ratePct)}
      </AppText>
    </View>
  );
}

function AnimatedArc({
  strokeDashoffset,
  ...circleProps
}: CircleProps & { strokeDashoffset: number }): ReactElement {
  const offset = useDerivedValue(() => withTiming(strokeDashoffset));
  const animatedProps = useAnimatedProps(() => ({
    strokeDashoffset: offset.get(),
  }));
  return <AnimatedCircle {...circleProps} animatedProps={animatedProps} />;
}

const styles = StyleSheet.create({
  ring: { alignItems: 'center', justifyContent: 'center' },
  // An SVG circle starts at three o'clock.
  drawing: { position: 'absolute', transform: [{ rotate: '-90deg' }] },
});
