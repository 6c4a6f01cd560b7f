import { useState } from 'react';
import { useController, type FieldError, type FieldValues } from 'react-hook-form';

import type { Bound } from '~/components/forms/bound';
import { TextField, type TextFieldProps } from '~/components/forms/TextField';

const linesOf = (text: string) => text.split('\n').flatMap((line) => line.trim() || []);

/** A list of short texts, typed one to a line. */
export function FormLines<Values extends FieldValues, Parsed>(
  props: Bound<Values, Parsed, TextFieldProps>,
) {
  const { control, name, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const [typed, setTyped] = useState('');
  const stored = ((field.value ?? []) as string[]).join('\n');
  // A fault in one line is reported under that line's index.
  const errors = [fieldState.error].flat() as (FieldError | undefined)[];
  return (
    <TextField
      multiline
      value={linesOf(typed).join('\n') === stored ? typed : stored}
      onChangeText={(text) => {
        setTyped(text);
        field.onChange(linesOf(text));
      }}
      error={errors.find(Boolean)?.message}
      {...rest}
    />
  );
}
