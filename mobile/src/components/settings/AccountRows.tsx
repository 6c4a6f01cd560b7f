import { joinCodeSchema, type User } from '@field-guide/core';
import { personalNumber } from '@field-guide/core/namesakes';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { JOIN_CODE_INPUT } from '~/components/accounts/fields';
import { PinSheet } from '~/components/accounts/PinSheet';
import { useFirstNameField } from '~/components/accounts/useFirstNameField';
import { OneFieldSheet } from '~/components/forms/OneFieldForm';
import { Row } from '~/components/ui/Row';
import { useAccounts, useDevice, useRecord } from '~/hooks/device';
import { toast, toastError } from '~/stores/toasts';

function StudentRows({ id, classId }: Pick<User, 'id' | 'classId'>) {
  const { t } = useTranslation();
  const { accounts } = useDevice();
  const { hasPin } = useAccounts();
  const schoolClass = useRecord('classes', classId ?? undefined)?.record;
  const [open, setOpen] = useState<'class' | 'firstPin' | 'newPin' | null>(null);
  const close = () => setOpen(null);
  const handOver = () => accounts.handOver().catch(toastError);

  return (
    <>
      <Row
        icon="id-card-outline"
        title={t('accounts.number', { number: personalNumber(id) })}
        detail={t('accounts.numberHint')}
      />
      <Row
        icon="swap-horizontal-outline"
        title={t('settings.switchStudent')}
        detail={t('settings.switchHint')}
        onPress={hasPin ? handOver : () => setOpen('firstPin')}
      />
      {hasPin && (
        <Row
          icon="keypad-outline"
          title={t('settings.changePin')}
          onPress={() => setOpen('newPin')}
        />
      )}
      <Row
        icon="people-outline"
        title={t('settings.joinClass')}
        detail={schoolClass?.name ?? t('settings.noClass')}
        onPress={() => setOpen('class')}
      />
      {open === 'firstPin' && <PinSheet onSet={handOver} onClose={close} />}
      {open === 'newPin' && (
        <PinSheet onSet={() => toast(t('settings.pinSaved'))} onClose={close} />
      )}
      {open === 'class' && (
        <OneFieldSheet
          title={t('settings.joinClass')}
          label={t('accounts.joinCode')}
          hint={t('settings.joinHint')}
          schema={joinCodeSchema}
          submitLabel={t('settings.join')}
          onSubmit={accounts.joinClass}
          onClose={close}
          {...JOIN_CODE_INPUT}
        />
      )}
    </>
  );
}

export function AccountRows({ user }: { user: User }) {
  const { t } = useTranslation();
  const nameField = useFirstNameField();
  const [renaming, setRenaming] = useState(false);
  return (
    <>
      <Row
        icon="person-circle-outline"
        title={user.displayName}
        detail={t('settings.who', {
          role: t(`common.role.${user.role}`),
          email: user.email ?? t('accounts.card.holder'),
        })}
        onPress={() => setRenaming(true)}
      />
      {user.role === 'student' && <StudentRows id={user.id} classId={user.classId} />}
      {user.role === 'reviewer' && (
        <Row
          icon="create-outline"
          title={t('settings.staffTools')}
          onPress={() => router.push('/staff')}
        />
      )}
      {renaming && (
        <OneFieldSheet
          title={t('settings.name')}
          {...nameField}
          initial={user.displayName}
          submitLabel={t('common.save')}
          onClose={() => setRenaming(false)}
        />
      )}
    </>
  );
}
