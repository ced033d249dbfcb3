import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import type { Tone } from '@/theme/colors';
import { SPACING } from '@/theme/layout';

import { AppText } from './AppText';
import { Card } from './Card';
import type { IconName } from './Icon';
import { IconDisc } from './IconDisc';
import { Row } from './Stack';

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
  return (
    <Row canWrap style={styles.tiles}>
      {metrics.map(({ label, value, icon, tone }) => (
        <Card
          key={label}
          accessible
          aria-label={`${label}: ${value}`}
          style={styles.tile}
        >
          <Row gap="xs" isSpread>
            <AppText variant="value" isCompact>
              {value}
            </AppText>
            <IconDisc icon={icon} tone={tone} size={30} />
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
  tile: { flexGrow: 1, padding: 10, paddingLeft: SPACING.md, gap: SPACING.xs },
});
