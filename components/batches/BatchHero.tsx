import type { ReactElement } from 'react';
import { View } from 'react-native';

import { RateRing } from '@/components/charts/RateRing';
import { AppText } from '@/components/ui/AppText';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { useFormatter } from '@/contexts/ServicesContext';
import { createStyleHook } from '@/contexts/ThemeContext';
import type { BatchSummary } from '@/domain/batch-summary';
import { describeSowing } from '@/domain/batch-text';
import {
  formatCount,
  formatInteger,
  joinDetails,
  preventLineBreaks,
} from '@/domain/text';
import { RADIUS, SPACING } from '@/theme/layout';

import { StageStepper } from './StageStepper';
import { NO_SPROUTS_PILL, STATUS_PILLS } from './status-pill';

export function BatchHero({
  summary,
}: {
  summary: BatchSummary;
}): ReactElement {
  const styles = useStyles();
  const formatter = useFormatter();
  const { batch, status, dayNumber, latestObservation } = summary;
  const isGrowing =
    dayNumber !== null &&
    dayNumber >= 0 &&
    status !== 'done' &&
    !summary.isReadOnly;
  return (
    <View style={styles.hero}>
      <Row gap="lg" canWrap>
        <RateRing ratePct={summary.germinationRatePct} appearance="hero" />
        <Column gap="xs" style={styles.text}>
          <Row>
            <View
              accessible
              aria-label={`Status: ${STATUS_PILLS[status].label}`}
            >
              <Pill label={STATUS_PILLS[status].label} tone="gold" />
            </View>
          </Row>
          <AppText variant="value" color="onHero" isCompact>
            {latestObservation
              ? `${formatInteger(latestObservation.sproutedCount)} of ${formatInteger(batch.seedQuantity)} sprouted`
              : formatCount(batch.seedQuantity, 'seed')}
          </AppText>
          <AppText variant="caption" color="onHeroSecondary" isControl>
            {joinDetails(
              batch.location,
              preventLineBreaks(
                isGrowing
                  ? `Day ${dayNumber}`
                  : describeSowing(summary, formatter)
              )
            )}
          </AppText>
        </Column>
      </Row>
      {summary.hasNoSproutsPastWindow && (
        <Row>
          <Pill {...NO_SPROUTS_PILL} />
        </Row>
      )}
      <StageStepper summary={summary} />
    </View>
  );
}

const useStyles = createStyleHook(colors => ({
  hero: {
    gap: SPACING.lg,
    padding: SPACING.lg,
    borderRadius: RADIUS.dialog,
    backgroundColor: colors.heroSurface,
  },
  text: { flexGrow: 1, maxWidth: '100%', flexBasis: 140 },
}));
