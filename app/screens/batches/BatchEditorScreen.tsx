import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/routes';
import { BatchTimingFields } from '@/components/batches/BatchTimingFields';
import { SuccessionFields } from '@/components/batches/SuccessionFields';
import { SuggestionField } from '@/components/batches/SuggestionField';
import { VarietyRecordCard } from '@/components/batches/VarietyRecordCard';
import { FormSection } from '@/components/forms/FormSection';
import { FormTextField } from '@/components/forms/FormTextField';
import { SaveFooter } from '@/components/forms/SaveFooter';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useServices, useToday } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { isSownBy } from '@/domain/batch-dates';
import { pickChangedFields } from '@/domain/collections';
import {
  batchFormSchema,
  toBatchFormValues,
  type BatchFormResult,
  type BatchInput,
} from '@/domain/schemas/batch-form';
import { formatBatchCount } from '@/domain/text';
import type { EditorExit } from '@/hooks/useEditor';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useInitialQuery } from '@/hooks/useQuery';
import { useViewStore } from '@/hooks/useViewStore';

export function BatchEditorScreen(
  props: ScreenProps<'BatchEditor'>
): ReactElement {
  const { batchId, sourceBatchId } = props.route.params ?? {};
  const query = useInitialQuery(async ({ batches, batchQueries }) => {
    if (sourceBatchId) return batches.duplicateBatch(sourceBatchId);
    return batchId ? batchQueries.getBatch(batchId) : null;
  });
  const newTitle = sourceBatchId ? 'Sow again' : 'New batch';
  return (
    <Screen title={batchId ? 'Edit batch' : newTitle} isEditor>
      <QueryContent query={query}>
        {initialInput => <BatchForm {...props} initialInput={initialInput} />}
      </QueryContent>
    </Screen>
  );
}

interface BatchFormProps extends ScreenProps<'BatchEditor'> {
  initialInput: BatchInput | null;
}

function BatchForm({
  navigation,
  route,
  initialInput,
}: BatchFormProps): ReactElement {
  const batchId = route.params?.batchId;
  const { batches } = useServices();
  const { showToast } = useToast();
  const today = useToday();
  const isSown =
    batchId !== undefined &&
    initialInput !== null &&
    isSownBy(initialInput, today);
  const { data: history } = useInitialQuery(services =>
    services.batchHistory.getBatchHistory()
  );

  async function saveBatch({
    succession,
    ...input
  }: BatchFormResult): Promise<EditorExit> {
    if (batchId && initialInput) {
      // Other fields may have changed meanwhile, through a notification.
      await batches.updateBatch(
        batchId,
        pickChangedFields(initialInput, input)
      );
      return 'goBack';
    }
    if (succession) {
      await batches.createSuccession(input, succession);
      showToast({ message: `${formatBatchCount(succession.count)} added` });
      useViewStore.setState({ searchText: '', statusFilter: 'all' });
      return () => navigation.popTo('Tabs', { screen: 'Batches' });
    }
    const batch = await batches.createBatch(input);
    return () => navigation.replace('BatchDetail', { batchId: batch.id });
  }

  const editor = useEditorForm({
    schema: batchFormSchema,
    defaultValues: toBatchFormValues(initialInput, today),
    onSave: saveBatch,
  });

  return (
    <FormProvider {...editor.form}>
      <ScrollBody gap="xl">
        <FormSection icon="leaf" title="Seeds" tone="success">
          <SuggestionField
            name="variety"
            label="Variety"
            history={history}
            autoFocus={initialInput === null}
          />
          {!batchId && history && <VarietyRecordCard history={history} />}
          <FormTextField
            name="seedQuantity"
            label="Number of seeds"
            keyboardType="number-pad"
          />
          <SuggestionField
            name="location"
            label="Location"
            placeholder="Optional"
            history={history}
          />
          <SuggestionField
            name="seedSource"
            label="Seed source or packet"
            placeholder="Optional"
            history={history}
          />
        </FormSection>
        <FormSection icon="calendar" title="Timing" tone="germination">
          <BatchTimingFields isSown={isSown} />
        </FormSection>
        {!batchId && (
          <FormSection icon="repeat" title="Succession">
            <SuccessionFields />
          </FormSection>
        )}
        <FormSection icon="document-text" title="Details">
          <FormTextField
            name="nextStep"
            label="Next step"
            placeholder="Optional"
          />
          <FormTextField
            name="notes"
            label="Notes"
            placeholder="Optional"
            multiline
          />
        </FormSection>
      </ScrollBody>
      <SaveFooter
        label="Save batch"
        editor={editor}
        onSave={editor.submitForm}
      />
    </FormProvider>
  );
}
