import { useState, type ReactElement } from 'react';
import { useController, useFormContext } from 'react-hook-form';

import { BatchPickerSheet } from '@/components/batches/BatchPickerSheet';
import { FormField } from '@/components/forms/FormField';
import { FormTextField } from '@/components/forms/FormTextField';
import { PickerField } from '@/components/forms/PickerField';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { SegmentedControl } from '@/components/ui/SegmentedControl';
import { Column } from '@/components/ui/Stack';
import { useOverlay } from '@/contexts/OverlayContext';
import { useServices } from '@/contexts/ServicesContext';
import type { TaskFormValues } from '@/domain/schemas/task-form';
import { useAction } from '@/hooks/useAction';
import type { Batch, TaskType } from '@/types/records';

const TITLE_SUGGESTIONS: readonly { title: string; type: TaskType }[] = [
  { title: 'Water', type: 'care' },
  { title: 'Pot up', type: 'care' },
  { title: 'Harden off', type: 'care' },
  { title: 'Check for sprouts', type: 'observation' },
];

const TYPE_OPTIONS = [
  { value: 'care', label: 'Care' },
  { value: 'observation', label: 'Observation' },
] as const;

/** The title, type and batch of the enclosing task form. */
export function TaskDetailFields({
  initialBatch,
}: {
  initialBatch: Batch | null;
}): ReactElement {
  const { batchQueries } = useServices();
  const showOverlay = useOverlay();
  const runAction = useAction();
  const { control, setValue } = useFormContext<TaskFormValues>();
  const {
    field: { value: type, onChange: setType },
  } = useController({ control, name: 'type' });
  const [batch, setBatch] = useState(initialBatch);

  function linkBatch(newBatch: Batch | null): void {
    setBatch(newBatch);
    setValue('batchId', newBatch && newBatch.id, { shouldDirty: true });
  }

  async function pickBatch(): Promise<void> {
    const items = await batchQueries.listLinkableBatches();
    const pickedBatch = await showOverlay<Batch>(close => (
      <BatchPickerSheet items={items} onClose={close} />
    ));
    if (pickedBatch) linkBatch(pickedBatch);
  }

  return (
    <>
      <Column gap="xs">
        <FormTextField name="title" label="Title" />
        <ChipScroller>
          {TITLE_SUGGESTIONS.map(suggestion => (
            <Chip
              key={suggestion.title}
              label={suggestion.title}
              onPress={() => {
                setValue('title', suggestion.title, {
                  shouldDirty: true,
                  shouldValidate: true,
                });
                setType(suggestion.type);
              }}
            />
          ))}
        </ChipScroller>
      </Column>
      <FormField label="Type">
        <SegmentedControl
          label="Type"
          options={TYPE_OPTIONS}
          value={type}
          onChange={setType}
        />
      </FormField>
      <PickerField
        label="Batch"
        icon="leaf-outline"
        text={batch?.variety ?? 'No batch'}
        isEmpty={batch === null}
        clearAction={{ label: 'Unlink batch', onPress: () => linkBatch(null) }}
        onPress={() => runAction(pickBatch)}
      />
    </>
  );
}
