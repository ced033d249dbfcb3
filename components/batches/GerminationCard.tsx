import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';

import { ChartCard } from '@/components/charts/ChartCard';
import { DayChart } from '@/components/charts/DayChart';
import { AppText } from '@/components/ui/AppText';
import { Column, Row } from '@/components/ui/Stack';
import { hasWindow } from '@/domain/batch-dates';
import {
  describeWindowComparison,
  formatWindowDays,
} from '@/domain/batch-text';
import { buildDaySeries } from '@/domain/chart-series';
import { calculateMeanGerminationDays } from '@/domain/germination';
import { formatRate } from '@/domain/text';
import type { BatchDetail } from '@/services/batch-query.service';

/** The germination curve over the shaded window, and the expected against the actual timing. */
export function GerminationCard({
  detail: { summary, observations },
}: {
  detail: BatchDetail;
}): ReactElement | null {
  const { batch, firstSproutDay } = summary;
  const meanDays = calculateMeanGerminationDays(batch, observations);
  if (batch.sowDate === null) return null;

  if (firstSproutDay === null || meanDays === null) {
    return (
      <ChartCard title="Germination">
        <AppText variant="caption" color="textSecondary">
          {summary.hasSprouts
            ? 'The first count is dated on or before the sow date, so this batch has a rate but no timing.'
            : 'The curve and the timing appear with the first sprout.'}
        </AppText>
      </ChartCard>
    );
  }

  const comparison = describeWindowComparison(batch, meanDays);
  const figures = [
    {
      label: 'Expected',
      value: hasWindow(batch) ? `Day ${formatWindowDays(batch)}` : '—',
    },
    { label: 'First sprout', value: `Day ${firstSproutDay}` },
    { label: 'Mean', value: `${meanDays.toFixed(1)} days` },
  ];
  return (
    <ChartCard
      title="Germination"
      headline={hasWindow(batch) ? 'Window in gold' : undefined}
    >
      <DayChart
        summary={`Germination curve: first sprout on day ${firstSproutDay}, now ${formatRate(summary.germinationRatePct)}`}
        points={buildDaySeries(
          batch,
          observations,
          item => (item.sproutedCount * 100) / batch.seedQuantity
        )}
        hasOriginPoint
        maximumValue={100}
        valueStep={50}
        formatValue={formatRate}
        shadedDays={
          hasWindow(batch)
            ? { startDay: batch.germStartDays, endDay: batch.germEndDays }
            : undefined
        }
      />
      <Row canWrap>
        {figures.map(({ label, value }) => (
          <Column
            key={label}
            accessible
            aria-label={`${label}: ${value}`}
            style={styles.figure}
          >
            <AppText variant="overline" color="textSecondary">
              {label}
            </AppText>
            <AppText variant="cardTitle">{value}</AppText>
          </Column>
        ))}
      </Row>
      {comparison && (
        <AppText variant="caption" color="textSecondary">
          {comparison}
        </AppText>
      )}
    </ChartCard>
  );
}

const styles = StyleSheet.create({ figure: { flexGrow: 1 } });
