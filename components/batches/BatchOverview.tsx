import { useNavigation } from '@react-navigation/native';
import type { ReactElement } from 'react';
import { View } from 'react-native';

import { ArchivedSeasonBanner } from '@/components/seasons/ArchivedSeasonBanner';
import { ReminderBanner } from '@/components/tasks/ReminderBanner';
import { TaskRow } from '@/components/tasks/TaskRow';
import { AppText } from '@/components/ui/AppText';
import { Banner } from '@/components/ui/Banner';
import { Card, RowGroup } from '@/components/ui/Card';
import { SectionHeader } from '@/components/ui/SectionHeader';
import { Column } from '@/components/ui/Stack';
import { useAction } from '@/hooks/useAction';
import { useBatchActions } from '@/hooks/useBatchActions';
import type { BatchDetail } from '@/services/batch-query.service';
import type { Batch } from '@/types/records';

import { BatchHero } from './BatchHero';
import { GerminationCard } from './GerminationCard';
import { HeightCard } from './HeightCard';
import { NextStepCard } from './NextStepCard';

/** A longer variety may be cut off in the screen's title. */
const MAX_TITLE_LENGTH = 28;

/** Everything above the timeline in Batch Detail. */
export function BatchOverview({
  detail,
}: {
  detail: BatchDetail;
}): ReactElement {
  const navigation = useNavigation();
  const runAction = useAction();
  const { toggleArchived } = useBatchActions();
  const { summary, openTasks } = detail;
  const { batch, isReadOnly } = summary;
  return (
    <View>
      <Column gap="md">
        <ArchivedSeasonBanner season={summary.season} />
        {batch.archived && !isReadOnly && (
          <Banner
            icon="archive"
            message="Archived · reminders are paused"
            action={{
              label: 'Unarchive',
              onPress: () => runAction(() => toggleArchived(batch)),
            }}
          />
        )}
        <BatchHero summary={summary} />
        <NextStepCard detail={detail} />
        <GerminationCard detail={detail} />
        <HeightCard detail={detail} />
        <BatchNotesCard batch={batch} />
      </Column>
      {openTasks.length > 0 && (
        <>
          <SectionHeader title="Open tasks" />
          <Column gap="sm">
            {!isReadOnly && <ReminderBanner tasks={openTasks} />}
            <RowGroup>
              {openTasks.map(task => (
                <TaskRow
                  key={task.id}
                  item={{ task, batch: null }}
                  isReadOnly={isReadOnly}
                  hasDate
                  onPress={() =>
                    navigation.navigate('TaskEditor', { taskId: task.id })
                  }
                />
              ))}
            </RowGroup>
          </Column>
        </>
      )}
      <SectionHeader title="Timeline" />
    </View>
  );
}

function BatchNotesCard({ batch }: { batch: Batch }): ReactElement | null {
  const facts = [
    {
      label: 'Variety',
      text: batch.variety.length > MAX_TITLE_LENGTH ? batch.variety : '',
    },
    { label: 'Seed source or packet', text: batch.seedSource },
    { label: 'Notes', text: batch.notes },
  ].filter(fact => fact.text !== '');
  if (facts.length === 0) return null;
  return (
    <Card>
      {facts.map(({ label, text }) => (
        <Column key={label}>
          <AppText variant="overline" color="textSecondary">
            {label}
          </AppText>
          <AppText selectable>{text}</AppText>
        </Column>
      ))}
    </Card>
  );
}
