import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { PhaseBar } from '@/components/charts/PhaseBar';
import { RateRing } from '@/components/charts/RateRing';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { Icon } from '@/components/ui/Icon';
import { Pill } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/contexts/ServicesContext';
import { getLastDay } from '@/domain/batch-dates';
import type { BatchListItem } from '@/domain/batch-list';
import { describeNextStep, describeSowing } from '@/domain/batch-text';
import { formatSeasonTitle } from '@/domain/seasons';
import {
  joinLabelParts,
  describeRate,
  abbreviateText,
  joinDetails,
  preventLineBreaks,
} from '@/domain/text';
import { SPACING } from '@/theme/layout';

import { BatchThumbnail } from './BatchThumbnail';
import { NO_SPROUTS_PILL, STATUS_PILLS } from './status-pill';

/** Leaves room for the sow date. */
const MAX_LOCATION_LENGTH = 20;

interface BatchCardProps {
  item: BatchListItem;
  onPress: () => void;
}

export function BatchCard({ item, onPress }: BatchCardProps): ReactElement {
  const formatter = useFormatter();
  const { batch, season, status, dayNumber } = item;
  const details = joinDetails(
    abbreviateText(batch.location, MAX_LOCATION_LENGTH),
    preventLineBreaks(describeSowing(item, formatter))
  );
  const nextStep = describeNextStep(item, item.earliestOpenTask, formatter);
  const pill = item.hasNoSproutsPastWindow
    ? NO_SPROUTS_PILL
    : STATUS_PILLS[status];
  const origin = joinDetails(
    batch.archived && 'Archived',
    !season.isActive && formatSeasonTitle(season)
  );
  const lastDay = getLastDay(batch);
  const label = [
    batch.variety,
    origin,
    details,
    describeRate(item.germinationRatePct),
    pill.label,
    nextStep,
  ];

  return (
    <Touchable label={joinLabelParts(label)} onPress={onPress}>
      <Card style={styles.card}>
        <Row gap="md">
          <BatchThumbnail item={item} />
          <Column isFlexible>
            {origin ? (
              <AppText isControl variant="overline" color="textSecondary">
                {origin}
              </AppText>
            ) : null}
            <AppText isControl variant="cardTitle" numberOfLines={2}>
              {batch.variety}
            </AppText>
            <AppText
              isControl
              variant="caption"
              color="textSecondary"
              numberOfLines={2}
            >
              {details}
            </AppText>
          </Column>
          <RateRing ratePct={item.germinationRatePct} />
        </Row>
        {dayNumber !== null && lastDay > 0 && (
          <View style={styles.phaseBar}>
            <PhaseBar
              offsets={batch}
              dayCount={lastDay}
              sowDayIndex={0}
              todayIndex={
                status === 'done' || dayNumber < 0
                  ? null
                  : Math.min(dayNumber, lastDay)
              }
            />
          </View>
        )}
        <Row canWrap>
          <Row style={styles.nextStep}>
            <Icon name="arrow-forward" size={16} color="textSecondary" />
            <AppText isControl variant="label" numberOfLines={2}>
              {nextStep}
            </AppText>
          </Row>
          <Pill {...pill} />
        </Row>
      </Card>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm },
  phaseBar: { paddingRight: SPACING.xs },
  nextStep: { flexGrow: 1, maxWidth: '100%', flexBasis: 140, gap: 6 },
});
