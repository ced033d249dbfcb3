import { useState, type ReactElement } from 'react';

import type { ScreenProps } from '@/app/navigation/routes';
import { ArchivedSeasonBanner } from '@/components/seasons/ArchivedSeasonBanner';
import { SeasonOverview } from '@/components/seasons/SeasonOverview';
import { SeasonTimeline } from '@/components/seasons/SeasonTimeline';
import { SeasonVarieties } from '@/components/seasons/SeasonVarieties';
import { IconButton } from '@/components/ui/IconButton';
import { MetricTiles } from '@/components/ui/MetricTiles';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { formatSeasonTitle } from '@/domain/seasons';
import { formatInteger, formatRate } from '@/domain/text';
import { useQuery } from '@/hooks/useQuery';
import { useSeasonActions } from '@/hooks/useSeasonActions';
import type { SeasonReport } from '@/services/season-query.service';

const VIEW_OPTIONS = [
  { value: 'overview', label: 'Overview' },
  { value: 'timeline', label: 'Timeline' },
  { value: 'varieties', label: 'Varieties' },
] as const;

type SeasonView = (typeof VIEW_OPTIONS)[number]['value'];

export function SeasonDetailScreen({
  route,
}: ScreenProps<'SeasonDetail'>): ReactElement {
  const { seasonId } = route.params;
  const { showSeasonMenu } = useSeasonActions();
  const query = useQuery(
    services => services.seasonQueries.getSeasonReport(seasonId),
    seasonId
  );
  const season = query.data?.season;
  return (
    <Screen
      title={season ? formatSeasonTitle(season) : ''}
      headerAction={
        season && (
          <IconButton
            icon="ellipsis-horizontal"
            label="Season options"
            isOutlined
            onPress={() => showSeasonMenu(season)}
          />
        )
      }
    >
      <QueryContent query={query}>
        {report =>
          report ? (
            <SeasonViews report={report} />
          ) : (
            <MissingRecord recordName="season" />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function SeasonViews({ report }: { report: SeasonReport }): ReactElement {
  const { season } = report;
  const [view, setView] = useState<SeasonView>(
    season.archivedAt === null ? 'overview' : 'timeline'
  );
  const header = (
    <Column gap="md">
      <ArchivedSeasonBanner season={season} />
      <MetricTiles
        metrics={[
          {
            label: 'Batches',
            value: formatInteger(report.summaries.length),
            icon: 'leaf',
            tone: 'germination',
          },
          {
            label: 'Seeds',
            value: formatInteger(report.seedsSown),
            icon: 'ellipse',
            tone: 'primary',
          },
          {
            label: 'Sprouted',
            value: formatRate(report.ratePct),
            icon: 'trending-up',
            tone: 'success',
          },
        ]}
      />
      <SegmentedControl
        label="View"
        options={VIEW_OPTIONS}
        value={view}
        onChange={setView}
      />
    </Column>
  );
  if (view === 'overview')
    return <SeasonOverview header={header} report={report} />;
  if (view === 'timeline')
    return <SeasonTimeline header={header} season={season} />;
  return <SeasonVarieties header={header} seasonId={season.id} />;
}
