import { useEffect, useState, type ReactElement } from 'react';
import { FormProvider, useWatch } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/routes';
import { DateTimeFields } from '@/components/forms/DateTimeFields';
import { FormTextField } from '@/components/forms/FormTextField';
import { SaveFooter } from '@/components/forms/SaveFooter';
import { CountCard } from '@/components/observations/CountCard';
import { PhotoField } from '@/components/observations/PhotoField';
import { Button } from '@/components/ui/Button';
import { MissingRecord } from '@/components/ui/MissingRecord';
import { QueryContent } from '@/components/ui/QueryContent';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useFormatter, useServices } from '@/contexts/ServicesContext';
import { useToast } from '@/contexts/ToastContext';
import { findObservationAt } from '@/domain/germination';
import {
  createObservationFormSchema,
  toObservationFormValues,
  type ObservationInput,
} from '@/domain/schemas/observation-form';
import { useConfirmation } from '@/hooks/useConfirmation';
import type { EditorExit } from '@/hooks/useEditor';
import { useEditorForm } from '@/hooks/useEditorForm';
import { useInitialQuery } from '@/hooks/useQuery';
import type { BatchDetail } from '@/services/batch-query.service';
import type { Instant } from '@/types/records';

type EditorParams = ScreenProps<'ObservationEditor'>['route']['params'];

export function ObservationEditorScreen({
  route: { params },
}: ScreenProps<'ObservationEditor'>): ReactElement {
  const query = useInitialQuery(services =>
    services.batchQueries.getBatchDetail(params.batchId)
  );
  return (
    <Screen
      title={params.observationId ? 'Edit observation' : 'New observation'}
      isEditor
    >
      <QueryContent query={query}>
        {detail =>
          detail ? (
            <ObservationForm {...params} detail={detail} />
          ) : (
            <MissingRecord recordName="batch" />
          )
        }
      </QueryContent>
    </Screen>
  );
}

function ObservationForm({
  batchId,
  observationId,
  draftValues,
  detail,
}: EditorParams & { detail: BatchDetail }): ReactElement {
  const { context, observations } = useServices();
  const formatter = useFormatter();
  const requestConfirmation = useConfirmation();
  const { showToast } = useToast();
  const [isPickingPhoto, setIsPickingPhoto] = useState(false);
  const { batch } = detail.summary;
  const observation = detail.observations.find(
    item => item.id === observationId
  );
  const otherObservations = detail.observations.filter(
    item => item !== observation
  );
  const getCountAt = (instant: Instant): number =>
    findObservationAt(otherObservations, instant)?.sproutedCount ?? 0;

  async function saveObservation(input: ObservationInput): Promise<EditorExit> {
    const isNewFutureDate =
      input.observedAt > context.getNow() &&
      input.observedAt !== observation?.observedAt;
    const isConfirmed =
      !isNewFutureDate ||
      (await requestConfirmation({
        icon: 'time-outline',
        title: 'Save with a future date?',
        message: `It’s dated ${formatter.formatDateTime(input.observedAt)}. Until then, this count sets the rate even if you add others.`,
        confirmLabel: 'Save anyway',
      }));
    if (!isConfirmed) return 'stay';
    if (observation)
      await observations.updateObservation(observation.id, input);
    else await observations.createObservation(batchId, input);
    showToast({ message: 'Observation saved' });
    return 'goBack';
  }

  async function deleteObservation(id: string): Promise<EditorExit> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: 'Delete this observation?',
      message: `${observation?.photoPath ? 'Its photo goes with it. ' : ''}It can’t be undone.`,
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return 'stay';
    await observations.deleteObservations([id]);
    return 'goBack';
  }

  const now = context.getNow();
  const editor = useEditorForm({
    schema: createObservationFormSchema(batch.seedQuantity),
    defaultValues: toObservationFormValues(
      observation ?? {
        observedAt: now,
        sproutedCount: getCountAt(now),
        heightMm: null,
        notes: '',
        photoPath: null,
      }
    ),
    onSave: saveObservation,
  });
  const { control, getValues, setValue, reset, formState } = editor.form;
  const observedAt = useWatch({ control, name: 'observedAt' });

  // Keeping the defaults makes the restored draft count as unsaved.
  useEffect(() => {
    if (draftValues) reset(draftValues, { keepDefaultValues: true });
  }, [draftValues, reset]);

  function changeObservedAt(instant: Instant): void {
    const isCountPrefilled =
      !observation &&
      getValues('sproutedCount') === String(getCountAt(observedAt));
    if (isCountPrefilled)
      setValue('sproutedCount', String(getCountAt(instant)));
    setValue('observedAt', instant, {
      shouldDirty: true,
      shouldValidate: true,
    });
  }

  return (
    <FormProvider {...editor.form}>
      <ScrollBody gap="lg">
        <CountCard batch={batch} otherObservations={otherObservations} />
        <DateTimeFields
          dateLabel="Date"
          value={observedAt}
          errorMessage={formState.errors.observedAt?.message}
          onChange={changeObservedAt}
        />
        <PhotoField
          batchId={batchId}
          observationId={observation?.id ?? null}
          isPicking={isPickingPhoto}
          onPickingChange={setIsPickingPhoto}
        />
        <FormTextField
          name="heightMm"
          label="Height"
          unit="mm"
          placeholder="Optional"
          keyboardType="decimal-pad"
        />
        <FormTextField
          name="notes"
          label="Notes"
          placeholder="Optional"
          multiline
        />
        {observation && (
          <Button
            label="Delete observation"
            icon="trash-outline"
            variant="dangerTint"
            onPress={() =>
              editor.runEditorAction(() => deleteObservation(observation.id))
            }
          />
        )}
      </ScrollBody>
      <SaveFooter
        label="Save observation"
        editor={editor}
        isDisabled={isPickingPhoto}
        onSave={editor.submitForm}
      />
    </FormProvider>
  );
}
