import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { RateRing } from '@/components/charts/RateRing';
import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { IconButton } from '@/components/ui/IconButton';
import { Pill, type PillProps } from '@/components/ui/Pill';
import { Column, Row } from '@/components/ui/Stack';
import { Touchable } from '@/components/ui/Touchable';
import { useFormatter } from '@/contexts/ServicesContext';
import {
  describeRate,
  formatBatchCount,
  formatCount,
  joinDetails,
} from '@/domain/text';
import { useSeasonActions } from '@/hooks/useSeasonActions';
import type { SeasonReport } from '@/services/season-query.service';
import { SPACING } from '@/theme/layout';
import type { Season } from '@/types/records';

function getSeasonPill(season: Season): PillProps {
  if (season.isActive) return { label: 'Active', tone: 'gold' };
  return season.archivedAt === null
    ? { label: 'Open', tone: 'primary' }
    : { label: 'Archived', tone: 'neutral' };
}

export function SeasonCard({
  report: { season, summaries, seedsSown, ratePct },
}: {
  report: SeasonReport;
}): ReactElement {
  const navigation = useNavigation();
  const formatter = useFormatter();
  const { showSeasonMenu } = useSeasonActions();
  const pill = getSeasonPill(season);
  const dates = season.archivedAt
    ? formatter.formatDateRange(season.startedAt, season.archivedAt)
    : `Since ${formatter.formatShortDate(season.startedAt)}`;
  const totals = joinDetails(
    formatBatchCount(summaries.length),
    seedsSown > 0 && formatCount(seedsSown, 'seed')
  );

  return (
    <Card style={styles.card}>
      <Touchable
        label={[
          season.name,
          pill.label,
          dates,
          totals,
          describeRate(ratePct),
        ].join(', ')}
        onPress={() =>
          navigation.navigate('SeasonDetail', { seasonId: season.id })
        }
        style={styles.content}
      >
        <RateRing ratePct={ratePct} />
        <Column isFlexible style={styles.text}>
          <Row canWrap style={styles.title}>
            <AppText isControl variant="value" numberOfLines={2}>
              {season.name}
            </AppText>
            <Pill {...pill} />
          </Row>
          <AppText isControl variant="label">
            {totals}
          </AppText>
          <AppText isControl variant="caption" color="textSecondary">
            {dates}
          </AppText>
        </Column>
      </Touchable>
      <IconButton
        icon="ellipsis-horizontal"
        label={`Options for ${season.name}`}
        color="textSecondary"
        onPress={() => showSeasonMenu(season)}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: 0,
    padding: 0,
    paddingRight: SPACING.xs,
    marginBottom: 10,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 14,
    padding: 14,
    paddingRight: 0,
  },
  text: { gap: 2 },
  title: { rowGap: 0 },
});
