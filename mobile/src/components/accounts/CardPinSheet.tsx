import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { TextField } from '~/components/forms/TextField';
import { useDevice, type SwitchableStudent } from '~/hooks/device';
import { toast } from '~/stores/toasts';

import { JOIN_CODE_INPUT } from './fields';
import { PinSheet } from './PinSheet';

interface Props {
  student: SwitchableStudent;
  onClose: () => void;
}

/** A waiting card holder's first PIN, or one in place of a forgotten one. */
export function CardPinSheet({ student, onClose }: Props) {
  const { t } = useTranslation();
  const { accounts } = useDevice();
  const [code, setCode] = useState('');
  const { key, displayName, hasPin, isFreeToClaim } = student;

  async function save(pin: string) {
    await accounts.choosePin(key, pin, isFreeToClaim ? undefined : code);
    // A first PIN leads back to the list, ready for the next child.
    if (hasPin) await accounts.unlock(key, pin);
  }

  return (
    <PinSheet
      title={t('accounts.card.pin.title', { name: displayName })}
      onSave={save}
      onSet={() => toast(t('settings.pinSaved'))}
      onClose={onClose}
    >
      {!isFreeToClaim && (
        <TextField
          autoFocus
          label={t('accounts.card.code')}
          hint={t('accounts.card.codeHint')}
          value={code}
          onChangeText={setCode}
          {...JOIN_CODE_INPUT}
        />
      )}
    </PinSheet>
  );
}
