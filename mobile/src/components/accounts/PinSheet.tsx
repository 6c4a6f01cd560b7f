import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { TextField } from '~/components/forms/TextField';
import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';
import { Text } from '~/components/ui/Text';
import { useDevice } from '~/hooks/device';
import { useAttempt } from '~/hooks/useAttempt';

import { PIN_INPUT } from './fields';

/** Asks twice, since a mistyped PIN would lock a student out until the signal returns. */
export function PinSheet({ onSet, onClose }: { onSet: () => unknown; onClose: () => void }) {
  const { t } = useTranslation();
  const { accounts } = useDevice();
  const { attempt, busy, problem } = useAttempt();
  const [pin, setPin] = useState('');
  const [repeated, setRepeated] = useState('');

  const save = () =>
    attempt(async () => {
      if (pin !== repeated) throw new Error(t('accounts.pin.mismatch'));
      await accounts.setPin(pin);
      onClose();
      onSet();
    });

  return (
    <Sheet title={t('accounts.pin.choose')} onClose={onClose}>
      <View className="gap-3 p-4">
        <Text color="body">{t('accounts.pin.why')}</Text>
        <TextField
          autoFocus
          label={t('accounts.pin.label')}
          value={pin}
          onChangeText={setPin}
          {...PIN_INPUT}
        />
        <TextField
          label={t('accounts.pin.repeat')}
          value={repeated}
          onChangeText={setRepeated}
          onSubmitEditing={save}
          error={problem}
          {...PIN_INPUT}
        />
        <Button variant="primary" label={t('accounts.pin.save')} busy={busy} onPress={save} />
      </View>
    </Sheet>
  );
}
