import type { Ref } from 'react';
import { TextInput, type TextInputProps } from 'react-native';

import { useTypedText } from '~/hooks/useTypedText';
import { useTheme } from '~/theme/theme';

import { Field, type FieldProps } from './Field';

export type TextFieldProps = FieldProps & TextInputProps & { ref?: Ref<TextInput> };

export function TextField({ label, hint, error, className = '', ...input }: TextFieldProps) {
  const { colors } = useTheme();
  const text = useTypedText(input.value, input.onChangeText);
  return (
    <Field label={label} hint={hint} error={error}>
      <TextInput
        aria-label={label}
        aria-invalid={Boolean(error)}
        placeholderTextColor={colors.muted}
        textAlignVertical={input.multiline ? 'top' : 'center'}
        className={`rounded-xl border bg-surface px-3 py-2.5 text-base text-ink ${input.multiline ? 'min-h-28' : 'min-h-12'} ${error ? 'border-bad-ink' : 'border-edge'} ${className}`}
        {...input}
        {...text}
      />
    </Field>
  );
}
