import { Segments } from '~/components/ui/Segments';

import { Field, type FieldProps } from './Field';

export type ChoiceFieldProps<Value> = FieldProps & Parameters<typeof Segments<Value>>[0];

export function ChoiceField<Value>({ hint, error, ...choice }: ChoiceFieldProps<Value>) {
  return (
    <Field label={choice.label} hint={hint} error={error}>
      <Segments {...choice} />
    </Field>
  );
}
