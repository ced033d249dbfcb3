import { useCallback, useMemo, useState, type ReactElement } from 'react';

import { SaveFooter } from '@/components/forms/SaveFooter';
import { Illustration } from '@/components/illustrations/Illustration';
import { BulkObservationRow } from '@/components/observations/BulkObservationRow';
import { AppText } from '@/components/ui/AppText';
import { EmptyState } from '@/components/ui/EmptyState';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { SectionedList } from '@/components/ui/SectionedList';
import { useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { listIds } from '@/domain/collections';
import type { LocationGroup } from '@/domain/location-groups';
import { createCountTextSchema } from '@/domain/schemas/observation-form';
import { formatCount } from '@/domain/text';
import { useAction } from '@/hooks/useAction';
import { useEditor, type EditorExit } from '@/hooks/useEditor';
import { useInitialQuery } from '@/hooks/useQuery';
import { RuleError } from '@/services/errors';
import type { BatchCount } from '@/services/observation.service';
import type { Batch } from '@/types/records';

export function BulkObservationScreen(): ReactElement {
  const query = useInitialQuery(services =>
    services.batchQueries.listCountableBatches()
  );
  return (
    <Screen title="Check trays" isEditor>
      <QueryContent query={query}>
        {groups => <BulkObservationForm groups={groups} />}
      </QueryContent>
    </Screen>
  );
}

function parseBatchCount(batch: Batch, countText: string): BatchCount {
  const result = createCountTextSchema(batch.seedQuantity).safeParse(countText);
  if (result.success) return { batchId: batch.id, sproutedCount: result.data };
  // The row shows the cause, but it may be scrolled out of view.
  throw new RuleError(
    `Invalid count: batchId=${batch.id}, countText=${countText}`,
    `Check the count for ${batch.variety}.`
  );
}

function BulkObservationForm({
  groups,
}: {
  groups: readonly LocationGroup[];
}): ReactElement {
  const { observations } = useServices();
  const { showToast } = useToast();
  const runAction = useAction();
  const [countTexts, setCountTexts] = useState<
    Record<string, string | undefined>
  >({});
  const touchedCount = Object.values(countTexts).filter(
    text => text !== undefined
  ).length;
  const editor = useEditor(touchedCount > 0);
  const sections = useMemo(
    () =>
      groups.map(({ location, summaries }) => ({
        title: location || 'No location',
        items: summaries,
      })),
    [groups]
  );
  const changeCount = useCallback(
    (batchId: string, text: string | undefined) =>
      setCountTexts(current => ({ ...current, [batchId]: text })),
    []
  );

  async function saveCounts(): Promise<EditorExit> {
    const counts = groups
      .flatMap(group => group.summaries)
      .flatMap(({ batch }) => {
        const countText = countTexts[batch.id];
        return countText === undefined ? [] : parseBatchCount(batch, countText);
      });
    const observationIds = listIds(
      await observations.createObservations(counts)
    );
    showToast({
      message: `${formatCount(counts.length, 'count')} saved`,
      actions: [
        {
          label: 'Undo',
          onPress: () =>
            runAction(() => observations.deleteObservations(observationIds)),
        },
      ],
    });
    return 'goBack';
  }

  if (groups.length === 0) {
    return (
      <EmptyState
        illustration={<Illustration scene="tray" />}
        title="No trays to check"
        message="Batches appear here from the day you sow them."
      />
    );
  }
  return (
    <>
      <SectionedList
        sections={sections}
        getItemKey={({ batch }) => batch.id}
        renderItem={summary => (
          <BulkObservationRow
            summary={summary}
            countText={countTexts[summary.batch.id]}
            onChange={changeCount}
          />
        )}
        ListHeaderComponent={
          <AppText variant="caption" color="textSecondary">
            Set the total sprouted so far. Only the trays you touch are saved.
          </AppText>
        }
        hasInputs
      />
      <SaveFooter
        label={
          touchedCount > 0
            ? `Save ${formatCount(touchedCount, 'count')}`
            : 'Save counts'
        }
        editor={editor}
        isDisabled={touchedCount === 0}
        onSave={() => editor.runEditorAction(saveCounts)}
      />
    </>
  );
}
