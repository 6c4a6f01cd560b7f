import type * as Native from './DateTimeField';
import { Field } from './Field';

export const DateTimeField: typeof Native.DateTimeField = ({
  value,
  withTime,
  onChange,
  ...field
}) => (
  <Field {...field}>
    <input
      type={withTime ? 'datetime-local' : 'date'}
      aria-label={field.label}
      aria-invalid={Boolean(field.error)}
      value={value}
      onChange={(event) => onChange(event.target.value)}
      className={`min-h-12 min-w-0 rounded-xl border bg-surface px-3 text-base text-ink ${field.error ? 'border-bad-ink' : 'border-edge'}`}
    />
  </Field>
);
