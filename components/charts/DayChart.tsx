import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import Svg, {
  Circle,
  G,
  Line,
  Polyline,
  Rect,
  Text as SvgText,
} from 'react-native-svg';

import { useColors } from '@/contexts/ThemeContext';
import {
  calculateTickStep,
  listTicks,
  type DayPoint,
} from '@/domain/chart-series';
import { TEXT_STYLES } from '@/theme/typography';

const HEIGHT = 140;
const MARGIN = { top: 10, right: 22, bottom: 24, left: 46 };
/** With more points than this, markers would hide the line. */
const MAX_MARKER_COUNT = 20;

interface DayChartProps {
  /** The chart in words, for screen readers. */
  summary: string;
  points: readonly DayPoint[];
  /** Whether the line starts from zero on day 0. */
  hasOriginPoint?: boolean;
  maximumValue: number;
  valueStep: number;
  formatValue: (value: number) => string;
  shadedDays?: { startDay: number; endDay: number } | undefined;
}

/** A line over the days since sowing. */
export function DayChart({
  summary,
  points,
  hasOriginPoint = false,
  maximumValue,
  valueStep,
  formatValue,
  shadedDays,
}: DayChartProps): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const lastDay =
    Math.max(points.at(-1)?.day ?? 0, shadedDays?.endDay ?? 0) + 1;
  const toX = (day: number): number =>
    MARGIN.left + (day / lastDay) * (width - MARGIN.left - MARGIN.right);
  const toY = (value: number): number =>
    MARGIN.top +
    (1 - value / maximumValue) * (HEIGHT - MARGIN.top - MARGIN.bottom);
  const linePoints = hasOriginPoint
    ? [{ day: 0, value: 0 }, ...points]
    : points;
  const markedPoints =
    points.length > MAX_MARKER_COUNT ? points.slice(-1) : points;
  const labelProps = {
    fill: colors.textSecondary,
    fontSize: 11,
    fontFamily: TEXT_STYLES.small.fontFamily,
  };

  return (
    <View
      accessible
      role="img"
      aria-label={summary}
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={{ height: HEIGHT }}
    >
      {width > 0 && (
        <Svg width={width} height={HEIGHT}>
          {shadedDays && (
            <Rect
              x={toX(shadedDays.startDay) - 3}
              y={MARGIN.top}
              width={toX(shadedDays.endDay) - toX(shadedDays.startDay) + 6}
              height={toY(0) - MARGIN.top}
              rx={6}
              fill={colors.germinationTint}
            />
          )}
          {listTicks(maximumValue, valueStep).map(value => (
            <G key={value}>
              <Line
                x1={MARGIN.left}
                x2={width}
                y1={toY(value)}
                y2={toY(value)}
                stroke={colors.border}
              />
              <SvgText {...labelProps} x={0} y={toY(value) + 4}>
                {formatValue(value)}
              </SvgText>
            </G>
          ))}
          {listTicks(lastDay, calculateTickStep(lastDay)).map(day => (
            <SvgText
              key={day}
              {...labelProps}
              x={toX(day)}
              y={HEIGHT - 5}
              textAnchor="middle"
            >{`Day ${day}`}</SvgText>
          ))}
          <Polyline
            points={linePoints
              .map(({ day, value }) => `${toX(day)},${toY(value)}`)
              .join(' ')}
            fill="none"
            stroke={colors.success}
            strokeWidth={2.5}
            strokeLinejoin="round"
            strokeLinecap="round"
          />
          {markedPoints.map(({ day, value }, index) => (
            <Circle
              key={index}
              cx={toX(day)}
              cy={toY(value)}
              r={3.5}
              fill={colors.surface}
              stroke={colors.success}
              strokeWidth={2}
            />
          ))}
        </Svg>
      )}
    </View>
  );
}
