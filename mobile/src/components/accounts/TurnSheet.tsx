import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField } from '~/components/forms/TextField';
import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';
import { useDevice, type SwitchableStudent } from '~/hooks/device';
import { useAttempt } from '~/hooks/useAttempt';
import { askThen } from '~/stores/questions';

import { PIN_INPUT } from './fields';

interface Props {
  student: SwitchableStudent;
  onForgot: () => void;
  onClose: () => void;
}

/** Takes a student's PIN, to start their turn or to sign them out. */
export function TurnSheet({ student, onForgot, onClose }: Props) {
  const { key, displayName: name, hasCard } = student;
  const { t } = useTranslation();
  const { accounts } = useDevice();
  const { attempt, busy, problem } = useAttempt();
  const [pin, setPin] = useState('');

  function submit(action: (key: string, pin: string) => Promise<void>) {
    if (busy) return;
    void attempt(async () => {
      // A stray tap on an empty field must not use up a try.
      if (!pin) throw new Error(t('accounts.pin.missing'));
      await action(key, pin);
      onClose();
    });
  }

  const unlock = () => submit(accounts.unlock);
  const signOut = () =>
    askThen(
      {
        title: t('accounts.switchable.remove', { name }),
        message: t('accounts.switchable.removeMessage', { name }),
        confirmLabel: t('accounts.switchable.removeConfirm'),
        destructive: true,
      },
      async () => submit(accounts.release),
    );

  return (
    <Sheet title={name} onClose={onClose}>
      <View className="gap-3 p-4">
        <TextField
          autoFocus
          label={t('accounts.pin.label')}
          hint={hasCard ? undefined : t('accounts.pin.forgot')}
          value={pin}
          onChangeText={setPin}
          onSubmitEditing={unlock}
          error={problem}
          {...PIN_INPUT}
        />
        <Button variant="primary" label={t('accounts.pin.unlock')} busy={busy} onPress={unlock} />
        {hasCard && (
          <Button variant="plain" label={t('accounts.card.pin.forgot')} onPress={onForgot} />
        )}
        <Button variant="plain" label={t('accounts.switchable.leave')} onPress={signOut} />
      </View>
    </Sheet>
  );
}
