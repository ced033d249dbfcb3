import type { ReactElement } from 'react';

import { ChartCard } from '@/components/charts/ChartCard';
import { DayChart } from '@/components/charts/DayChart';
import { buildDaySeries, calculateTickStep } from '@/domain/chart-series';
import type { BatchDetail } from '@/services/batch-query.service';

/** Shown once there are two heights. */
export function HeightCard({
  detail: { summary, observations },
}: {
  detail: BatchDetail;
}): ReactElement | null {
  const points = buildDaySeries(
    summary.batch,
    observations,
    item => item.heightMm
  );
  const [firstPoint, ...laterPoints] = points;
  const lastPoint = laterPoints.at(-1);
  if (!firstPoint || !lastPoint) return null;

  const greatestHeight = Math.max(1, ...points.map(point => point.value));
  const valueStep = calculateTickStep(greatestHeight);
  const latestText = `${lastPoint.value} mm on day ${lastPoint.day}`;
  return (
    <ChartCard title="Height in mm" headline={latestText}>
      <DayChart
        summary={`Height chart: from ${firstPoint.value} mm on day ${firstPoint.day} to ${latestText}`}
        points={points}
        maximumValue={Math.ceil(greatestHeight / valueStep) * valueStep}
        valueStep={valueStep}
        formatValue={String}
      />
    </ChartCard>
  );
}
