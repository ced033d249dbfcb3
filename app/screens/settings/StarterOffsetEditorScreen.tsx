import type { ReactElement } from 'react';
import { FormProvider } from 'react-hook-form';

import type { ScreenProps } from '@/app/navigation/routes';
import { FormTextField } from '@/components/forms/FormTextField';
import { OffsetFields } from '@/components/forms/OffsetFields';
import { SaveFooter } from '@/components/forms/SaveFooter';
import { Button } from '@/components/ui/Button';
import { Screen } from '@/components/ui/Screen';
import { ScrollBody } from '@/components/ui/ScrollBody';
import { useServices } from '@/contexts/ServicesContext';
import {
  starterOffsetFormSchema,
  toOffsetsFormValues,
} from '@/domain/schemas/offsets-form';
import { useConfirmation } from '@/hooks/useConfirmation';
import type { EditorExit } from '@/hooks/useEditor';
import { useEditorForm } from '@/hooks/useEditorForm';
import type { StarterOffset } from '@/types/records';

export function StarterOffsetEditorScreen({
  route,
}: ScreenProps<'StarterOffsetEditor'>): ReactElement {
  const starterOffset = route.params?.starterOffset ?? null;
  const { settings } = useServices();
  const requestConfirmation = useConfirmation();
  const editor = useEditorForm({
    schema: starterOffsetFormSchema,
    defaultValues: {
      label: starterOffset?.label ?? '',
      ...toOffsetsFormValues(starterOffset),
    },
    onSave: async input => {
      await settings.saveStarterOffset(starterOffset?.id ?? null, input);
      return 'goBack';
    },
  });

  async function deleteStarterOffset({
    id,
    label,
  }: StarterOffset): Promise<EditorExit> {
    const isConfirmed = await requestConfirmation({
      icon: 'trash-outline',
      title: `Delete “${label}”?`,
      message: 'Batches that used it keep their dates.',
      confirmLabel: 'Delete',
      isDestructive: true,
    });
    if (!isConfirmed) return 'stay';
    await settings.deleteStarterOffset(id);
    return 'goBack';
  }

  return (
    <Screen
      title={starterOffset ? 'Edit starter offset' : 'New starter offset'}
      isEditor
    >
      <FormProvider {...editor.form}>
        <ScrollBody gap="lg">
          <FormTextField name="label" label="Name" />
          <OffsetFields />
          {starterOffset && (
            <Button
              label="Delete starter offset"
              icon="trash-outline"
              variant="dangerTint"
              onPress={() =>
                editor.runEditorAction(() => deleteStarterOffset(starterOffset))
              }
            />
          )}
        </ScrollBody>
        <SaveFooter
          label="Save starter offset"
          editor={editor}
          onSave={editor.submitForm}
        />
      </FormProvider>
    </Screen>
  );
}
