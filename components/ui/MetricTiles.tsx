import type { ReactElement } from 'react';
import { StyleSheet, useWindowDimensions } from 'react-native';

import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/layout';
import { MAX_FONT_SCALE } from '@/theme/typography';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Row } from './Stack';

/** Below this width, in unscaled points, tiles have no icons and take the width of their text. */
const MIN_EQUAL_WIDTH = 360;
/** A longer value takes the icons' room. */
const MAX_LENGTH_WITH_ICON = 4;

export interface Metric {
  label: string;
  value: string;
  icon: IconName;
  tone: Tone;
}

export function MetricTiles({
  metrics,
}: {
  metrics: readonly Metric[];
}): ReactElement {
  const { width, fontScale } = useWindowDimensions();
  const hasShortValues = metrics.every(
    ({ value }) => value.length <= MAX_LENGTH_WITH_ICON
  );
  const hasEqualTiles =
    width / Math.min(fontScale, MAX_FONT_SCALE.compact) >= MIN_EQUAL_WIDTH;
  return (
    <Row canWrap style={styles.tiles}>
      {metrics.map(({ label, value, icon, tone }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={[styles.tile, hasEqualTiles && styles.equalTile]}
        >
          <Row gap="xs" isSpread>
            <AppText variant="value" isCompact>
              {value}
            </AppText>
            {hasEqualTiles && hasShortValues && (
              <IconDisc icon={icon} tone={tone} size={28} />
            )}
          </Row>
          <AppText variant="overline" color="textSecondary" isCompact>
            {label}
          </AppText>
        </Card>
      ))}
    </Row>
  );
}

const styles = StyleSheet.create({
  tiles: { alignItems: 'stretch' },
  tile: {
    flexGrow: 1,
    paddingVertical: 10,
    paddingHorizontal: SPACING.sm,
    gap: SPACING.xs,
  },
  equalTile: { flexBasis: 0, paddingHorizontal: 10 },
});
