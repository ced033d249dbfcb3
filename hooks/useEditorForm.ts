import { zodResolver } from '@hookform/resolvers/zod';
import {
  useForm,
  type DefaultValues,
  type FieldValues,
  type Path,
  type UseFormReturn,
} from 'react-hook-form';
import type { z } from 'zod';

import { RuleError } from '@/services/errors';

import { useEditor, type Editor, type EditorExit } from './useEditor';

interface EditorFormOptions<Values extends FieldValues, Result> {
  schema: z.ZodType<Result, Values>;
  defaultValues: DefaultValues<Values>;
  onSave: (result: Result) => Promise<EditorExit>;
}

interface EditorForm<Values extends FieldValues, Result> extends Editor {
  form: UseFormReturn<Values, unknown, Result>;
  submitForm: () => void;
}

/** An `Editor` around a validated form. Errors that name a field are shown beside it. */
export function useEditorForm<Values extends FieldValues, Result>({
  schema,
  defaultValues,
  onSave,
}: EditorFormOptions<Values, Result>): EditorForm<Values, Result> {
  const form = useForm<Values, unknown, Result>({
    resolver: zodResolver(schema),
    defaultValues,
  });
  const editor = useEditor(form.formState.isDirty);

  function showFieldError(error: unknown): EditorExit {
    if (!(error instanceof RuleError && error.fieldName)) throw error;
    form.setError(
      error.fieldName as Path<Values>,
      { message: error.userMessage },
      { shouldFocus: true }
    );
    return 'stay';
  }

  const submitValidForm = form.handleSubmit(result =>
    editor.runEditorAction(() => onSave(result).catch(showFieldError))
  );
  return { ...editor, form, submitForm: () => void submitValidForm() };
}
