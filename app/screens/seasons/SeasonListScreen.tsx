import type { ReactElement } from 'react';

import { SeasonCard } from '@/components/seasons/SeasonCard';
import { AppText } from '@/components/ui/AppText';
import {
  FLOATING_BUTTON_CLEARANCE,
  FloatingAddButton,
} from '@/components/ui/FloatingAddButton';
import { QueryContent } from '@/components/ui/QueryContent';
import { TabScreen } from '@/components/ui/Screen';
import { VirtualList } from '@/components/ui/VirtualList';
import { formatCount } from '@/domain/text';
import { useAction } from '@/hooks/useAction';
import { useQuery } from '@/hooks/useQuery';
import { useSeasonActions } from '@/hooks/useSeasonActions';

export function SeasonListScreen(): ReactElement {
  const runAction = useAction();
  const { createSeason } = useSeasonActions();
  const query = useQuery(services =>
    services.seasonQueries.listSeasonReports()
  );
  return (
    <TabScreen
      title="Seasons"
      subtitle={query.data ? formatCount(query.data.length, 'season') : ''}
    >
      <QueryContent query={query}>
        {reports => (
          <VirtualList
            data={reports}
            keyExtractor={report => report.season.id}
            renderItem={({ item }) => <SeasonCard report={item} />}
            bottomPadding={FLOATING_BUTTON_CLEARANCE}
            ListFooterComponent={
              <AppText variant="caption" color="textSecondary">
                New batches go into the active season. Archive a season when
                it’s over to keep it as a read-only record.
              </AppText>
            }
          />
        )}
      </QueryContent>
      <FloatingAddButton
        label="New season"
        onPress={() => runAction(createSeason)}
      />
    </TabScreen>
  );
}
