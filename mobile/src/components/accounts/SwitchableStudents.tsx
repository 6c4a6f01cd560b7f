import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import * as z from 'zod';

import { OneFieldSheet } from '~/components/forms/OneFieldForm';
import { IconButton } from '~/components/ui/IconButton';
import { Row } from '~/components/ui/Row';
import { ListHeading } from '~/components/ui/Section';
import { useAccounts, useDevice, type SwitchableStudent } from '~/hooks/device';
import { askThen } from '~/stores/questions';

import { PIN_INPUT } from './fields';

/** The students who share this device, each of whom can take a turn with no signal. */
export function SwitchableStudents() {
  const { t } = useTranslation();
  const { accounts } = useDevice();
  const { switchable } = useAccounts();
  const [chosen, setChosen] = useState<SwitchableStudent | null>(null);
  if (switchable.length === 0) return null;

  const release = ({ key, displayName: name }: SwitchableStudent) =>
    askThen(
      {
        title: t('accounts.switchable.remove', { name }),
        message: t('accounts.switchable.removeMessage', { name }),
        confirmLabel: t('accounts.switchable.removeConfirm'),
        destructive: true,
      },
      () => accounts.release(key),
    );

  return (
    <>
      <ListHeading title={t('accounts.switchable.title')} />
      {switchable.map((student) => (
        <Row
          key={student.key}
          icon="person-circle-outline"
          title={student.displayName}
          detail={
            student.pending ? t('accounts.switchable.pending', { count: student.pending }) : ''
          }
          onPress={() => setChosen(student)}
          actions={
            <IconButton
              icon="log-out-outline"
              color="muted"
              label={t('accounts.switchable.remove', { name: student.displayName })}
              onPress={() => release(student)}
            />
          }
        />
      ))}
      {chosen && (
        <OneFieldSheet
          title={chosen.displayName}
          label={t('accounts.pin.label')}
          hint={t('accounts.pin.forgot')}
          schema={z.string()}
          submitLabel={t('accounts.pin.unlock')}
          onSubmit={(pin) => accounts.unlock(chosen.key, pin)}
          onClose={() => setChosen(null)}
          {...PIN_INPUT}
        />
      )}
    </>
  );
}
