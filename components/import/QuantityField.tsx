import { useState, type ReactElement } from 'react';

import { TextField } from '@/components/forms/TextField';
import { seedQuantitySchema } from '@/domain/schemas/fields';
import { createIntegerText, toFieldText } from '@/domain/schemas/typed-text';

const quantityTextSchema = createIntegerText(seedQuantitySchema);

interface QuantityFieldProps {
  initialQuantity: number | null;
  /** `null` while the text is not a valid quantity. */
  onChange: (seedQuantity: number | null) => void;
}

export function QuantityField({
  initialQuantity,
  onChange,
}: QuantityFieldProps): ReactElement {
  const [text, setText] = useState(toFieldText(initialQuantity));
  const { error } = quantityTextSchema.safeParse(text);
  return (
    <TextField
      label="Seeds in each batch"
      hint="If a column does hold it, tap that column below instead."
      keyboardType="number-pad"
      value={text}
      errorMessage={text === '' ? undefined : error?.issues[0]?.message}
      onChangeText={nextText => {
        setText(nextText);
        onChange(quantityTextSchema.safeParse(nextText).data ?? null);
      }}
    />
  );
}
