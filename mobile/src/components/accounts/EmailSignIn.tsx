import { emailSchema } from '@field-guide/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OneFieldForm } from '~/components/forms/OneFieldForm';
import { Notice } from '~/components/ui/Notice';
import { Section } from '~/components/ui/Section';
import { useAccounts, useDevice } from '~/hooks/device';

import { CodeForm } from './CodeForm';
import { EMAIL_INPUT } from './fields';

export function EmailSignIn() {
  const { t } = useTranslation();
  const { accounts } = useDevice();
  const { refusedEmail, switchable } = useAccounts();
  const { invite } = useLocalSearchParams<{ invite?: string }>();
  const [email, setEmail] = useState(refusedEmail ?? '');
  const [sent, setSent] = useState(false);

  async function requestCode(address: string) {
    await accounts.requestCode(address);
    setEmail(address);
    setSent(true);
  }

  return (
    <Section title={switchable.length > 0 ? t('accounts.someoneElse') : undefined}>
      {refusedEmail && <Notice tone="warn" message={t('accounts.refused')} />}
      {invite && <Notice tone="accent" message={t('accounts.invited')} />}
      {sent ? (
        <CodeForm email={email} invite={invite} onChangeEmail={() => setSent(false)} />
      ) : (
        <OneFieldForm
          label={t('accounts.email')}
          hint={t('accounts.emailHint')}
          schema={emailSchema}
          initial={email}
          submitLabel={t('accounts.sendCode')}
          onSubmit={requestCode}
          {...EMAIL_INPUT}
        />
      )}
    </Section>
  );
}
