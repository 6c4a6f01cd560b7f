import { useState } from 'react';
import { useController, type Control, type FieldPath, type FieldValues } from 'react-hook-form';

import { ChoiceField, type ChoiceFieldProps } from './ChoiceField';
import { TextField, type TextFieldProps } from './TextField';
import { ToggleField, type ToggleFieldProps } from './ToggleField';

// The fields, tied to a react-hook-form whose resolver is one of core's schemas.

export type Bound<Values extends FieldValues, Parsed, Props> = {
  control: Control<Values, unknown, Parsed>;
  name: FieldPath<Values>;
} & Omit<Props, 'value' | 'onChange'>;

export function FormText<Values extends FieldValues, Parsed>(
  props: Bound<Values, Parsed, TextFieldProps>,
) {
  const { control, name, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  return (
    <TextField
      ref={ref}
      value={value ?? ''}
      onChangeText={onChange}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

/** Thousands may be grouped as "4,456"; any other comma is ambiguous and is not a number. */
function readNumber(text: string): number | null {
  if (!text.trim()) return null;
  return Number(text.replace(/(\d),(?=\d{3}(\D|$))/g, '$1'));
}

/** Holds a number, or null when empty, and leaves the text as it was typed. */
export function FormNumber<Values extends FieldValues, Parsed>(
  props: Bound<Values, Parsed, TextFieldProps>,
) {
  const { control, name, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  const { ref, value, onChange, onBlur } = field;
  const [typed, setTyped] = useState('');
  const shown = Object.is(readNumber(typed), value ?? null) ? typed : String(value ?? '');
  return (
    <TextField
      ref={ref}
      inputMode="decimal"
      value={shown}
      onChangeText={(text) => {
        setTyped(text);
        onChange(readNumber(text));
      }}
      onBlur={onBlur}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FormChoice<Values extends FieldValues, Parsed, Value>(
  props: Bound<Values, Parsed, ChoiceFieldProps<Value>>,
) {
  const { control, name, ...rest } = props;
  const { field, fieldState } = useController({ control, name });
  return (
    <ChoiceField<Value>
      value={field.value}
      onChange={field.onChange}
      error={fieldState.error?.message}
      {...rest}
    />
  );
}

export function FormToggle<Values extends FieldValues, Parsed>(
  props: Bound<Values, Parsed, ToggleFieldProps>,
) {
  const { control, name, ...rest } = props;
  const { field } = useController({ control, name });
  return <ToggleField value={Boolean(field.value)} onChange={field.onChange} {...rest} />;
}
