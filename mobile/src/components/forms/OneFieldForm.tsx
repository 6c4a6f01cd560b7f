import { useState } from 'react';
import { View } from 'react-native';
import type * as z from 'zod';

import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';
import { useAttempt } from '~/hooks/useAttempt';

import { TextField, type TextFieldProps } from './TextField';

interface Props extends TextFieldProps {
  schema: z.ZodType<string, string>;
  initial?: string;
  submitLabel: string;
  onSubmit: (value: string) => Promise<unknown>;
}

/** Asks for one thing. A refusal shows beside the field, and the text stays. */
export function OneFieldForm({ schema, initial = '', submitLabel, onSubmit, ...field }: Props) {
  const [text, setText] = useState(initial);
  const { attempt, busy, problem } = useAttempt();

  function submit() {
    if (busy) return;
    void attempt(async () => {
      const parsed = schema.safeParse(text);
      if (!parsed.success) throw new Error(parsed.error.issues[0]?.message);
      await onSubmit(parsed.data);
    });
  }

  return (
    <View className="gap-3">
      <TextField
        autoCorrect={false}
        {...field}
        value={text}
        onChangeText={(typed) => {
          setText(typed);
          field.onChangeText?.(typed);
        }}
        onSubmitEditing={submit}
        error={problem}
      />
      <Button variant="primary" label={submitLabel} busy={busy} onPress={submit} />
    </View>
  );
}

/** The same in a sheet, which closes when it has worked. */
export function OneFieldSheet(props: Props & { title: string; onClose: () => void }) {
  const { title, onClose, onSubmit, ...form } = props;
  return (
    <Sheet title={title} onClose={onClose}>
      <View className="p-4">
        <OneFieldForm autoFocus {...form} onSubmit={(value) => onSubmit(value).then(onClose)} />
      </View>
    </Sheet>
  );
}
