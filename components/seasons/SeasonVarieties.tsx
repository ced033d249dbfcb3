import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import { AppText } from '@/components/ui/AppText';
import { Card } from '@/components/ui/Card';
import { ProgressBar } from '@/components/ui/ProgressBar';
import { QueryContent } from '@/components/ui/QueryContent';
import { Column, Row } from '@/components/ui/Stack';
import { VirtualList } from '@/components/ui/VirtualList';
import { formatCount, formatRate, joinDetails } from '@/domain/text';
import type { SeasonResult } from '@/domain/variety-results';
import { useQuery } from '@/hooks/useQuery';
import { SPACING } from '@/theme/layout';

import { SeasonViewEmptyState } from './SeasonViewEmptyState';

interface SeasonVarietiesProps {
  header: ReactElement;
  seasonId: string;
}

/** Each variety's figures, above those of the same variety in earlier seasons. */
export function SeasonVarieties({
  header,
  seasonId,
}: SeasonVarietiesProps): ReactElement {
  const query = useQuery(
    services => services.seasonQueries.listVarietyReports(seasonId),
    seasonId
  );
  return (
    <VirtualList
      data={query.data ?? []}
      keyExtractor={report => report.variety}
      ListHeaderComponent={<View style={styles.header}>{header}</View>}
      ListEmptyComponent={
        <QueryContent query={query}>
          {() => <SeasonViewEmptyState />}
        </QueryContent>
      }
      renderItem={({ item: { variety, results } }) => (
        <Card style={styles.card}>
          <AppText role="heading" variant="cardTitle">
            {variety}
          </AppText>
          {results.map((result, index) => (
            <ResultBar key={index} result={result} isCurrent={index === 0} />
          ))}
        </Card>
      )}
    />
  );
}

function ResultBar({
  result,
  isCurrent,
}: {
  result: SeasonResult;
  isCurrent: boolean;
}): ReactElement {
  const { season, seedsSown, ratePct, firstSproutDay } = result;
  const details = joinDetails(
    seedsSown > 0 ? formatCount(seedsSown, 'seed') : 'Not sown yet',
    firstSproutDay !== null && `first sprout on day ${firstSproutDay}`
  );
  return (
    <Column
      gap="xs"
      accessible
      aria-label={`${season.name}: ${formatRate(ratePct)}, ${details}`}
    >
      <Row isSpread>
        <AppText variant="caption" color="textSecondary">
          <AppText
            variant="captionStrong"
            color={isCurrent ? 'text' : 'textSecondary'}
          >
            {season.name}
          </AppText>
          {` · ${details}`}
        </AppText>
        <AppText
          variant="captionStrong"
          color={isCurrent ? 'text' : 'textSecondary'}
          style={styles.rate}
        >
          {formatRate(ratePct)}
        </AppText>
      </Row>
      <ProgressBar
        label={season.name}
        fraction={(ratePct ?? 0) / 100}
        color={isCurrent ? 'success' : 'borderStrong'}
      />
    </Column>
  );
}

const styles = StyleSheet.create({
  header: { paddingBottom: SPACING.md },
  card: { gap: 10, marginBottom: 10 },
  rate: { flexShrink: 0 },
});
