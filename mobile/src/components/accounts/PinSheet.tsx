import { useRef, useState, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View, type TextInput } from 'react-native';

import { TextField } from '~/components/forms/TextField';
import { Button } from '~/components/ui/Button';
import { Notice } from '~/components/ui/Notice';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { useDevice } from '~/hooks/device';
import { useAttempt } from '~/hooks/useAttempt';

import { PIN_INPUT } from './fields';

interface Props {
  title?: string;
  /** In place of setting the PIN of whoever's turn it is. */
  onSave?: (pin: string) => Promise<void>;
  onSet: () => unknown;
  onClose: () => void;
  /** What to ask first. */
  children?: ReactNode;
}

/** Asks twice, since a mistyped PIN would lock a student out until the signal returns. */
export function PinSheet({ title, onSave, onSet, onClose, children }: Props) {
  const { t } = useTranslation();
  const { accounts } = useDevice();
  const { attempt, busy, problem } = useAttempt();
  const [pin, setPin] = useState('');
  const [repeated, setRepeated] = useState('');
  const repeatField = useRef<TextInput>(null);

  function typePin(digits: string) {
    setPin(digits);
    if (digits.length === PIN_INPUT.maxLength) repeatField.current?.focus();
  }

  const save = () =>
    attempt(async () => {
      if (pin !== repeated) throw new Error(t('accounts.pin.mismatch'));
      await (onSave ?? accounts.setPin)(pin);
      onClose();
      onSet();
    });

  return (
    <Sheet title={title ?? t('accounts.pin.choose')} onClose={onClose}>
      <View className="gap-3 p-4">
        <Text color="body">{t('accounts.pin.why')}</Text>
        {children}
        <TextField
          autoFocus={!children}
          label={t('accounts.pin.label')}
          value={pin}
          onChangeText={typePin}
          {...PIN_INPUT}
        />
        <TextField
          ref={repeatField}
          label={t('accounts.pin.repeat')}
          value={repeated}
          onChangeText={setRepeated}
          onSubmitEditing={save}
          error={children ? undefined : problem}
          {...PIN_INPUT}
        />
        {children && problem ? <Notice tone="bad" message={problem} /> : null}
        <Button variant="primary" label={t('accounts.pin.save')} busy={busy} onPress={save} />
      </View>
    </Sheet>
  );
}
