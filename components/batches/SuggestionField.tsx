import { useState, type ReactElement } from 'react';
import { useFormContext, useWatch } from 'react-hook-form';

import {
  FormTextField,
  type FormTextFieldProps,
} from '@/components/forms/FormTextField';
import { Chip } from '@/components/ui/Chip';
import { ChipScroller } from '@/components/ui/ChipScroller';
import { Column } from '@/components/ui/Stack';
import type { BatchFormValues } from '@/domain/schemas/batch-form';
import { filterSuggestions } from '@/domain/suggestions';
import type {
  BatchHistory,
  SuggestedField,
} from '@/services/batch-history.service';

interface SuggestionFieldProps extends FormTextFieldProps {
  name: SuggestedField;
  history: BatchHistory | undefined;
}

/** A text field that offers the user's earlier values. */
export function SuggestionField({
  history,
  ...fieldProps
}: SuggestionFieldProps): ReactElement {
  const { name } = fieldProps;
  const { control, setValue } = useFormContext<BatchFormValues>();
  const typedText = useWatch({ control, name });
  // Suggestions stay after a blur, so that the form does not shift under the next tap.
  const [isSuggesting, setIsSuggesting] = useState(typedText === '');
  const suggestions = isSuggesting
    ? filterSuggestions(history?.suggestions[name] ?? [], typedText)
    : [];

  function applySuggestion(text: string): void {
    setValue(name, text, { shouldDirty: true, shouldValidate: true });
    setIsSuggesting(false);
  }

  return (
    <Column gap="xs">
      <FormTextField
        {...fieldProps}
        autoCorrect={false}
        onFocus={() => setIsSuggesting(true)}
        onChange={() => setIsSuggesting(true)}
      />
      {suggestions.length > 0 && (
        <ChipScroller>
          {suggestions.map(text => (
            <Chip
              key={text}
              label={text}
              onPress={() => applySuggestion(text)}
            />
          ))}
        </ChipScroller>
      )}
    </Column>
  );
}
