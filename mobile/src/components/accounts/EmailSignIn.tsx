import { emailSchema } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { OneFieldForm } from '~/components/forms/OneFieldForm';
import { Notice } from '~/components/ui/Notice';
import { Section } from '~/components/ui/Section';
import { useAccounts, useDevice } from '~/hooks/device';
import { ApiError } from '~/lib/api/ApiError';

import { CodeForm } from './CodeForm';
import { EMAIL_INPUT } from './fields';
import { useInvite } from './useInvite';

export function EmailSignIn() {
  const { t } = useTranslation();
  const { accounts } = useDevice();
  const { refusedEmail, switchable } = useAccounts();
  const { invite, isOpen } = useInvite();
  const [email, setEmail] = useState(() => accounts.awaitedEmail() ?? refusedEmail ?? '');
  const [sent, setSent] = useState(() => accounts.awaitedEmail() !== null);
  const [limit, setLimit] = useState<string>();

  async function requestCode(address: string) {
    setLimit(undefined);
    await accounts.requestCode(address).catch((error: unknown) => {
      // A limit never bars the next step, as the owner has an e-mail whose long code works.
      if (!(error instanceof ApiError) || error.status !== 429) throw error;
      setLimit(error.message);
    });
    await accounts.awaitCode(address);
    setEmail(address);
    setSent(true);
  }

  function changeEmail() {
    setSent(false);
    return accounts.awaitCode(null);
  }

  return (
    <Section title={switchable.length > 0 ? t('accounts.someoneElse') : undefined}>
      {refusedEmail !== null && <Notice tone="warn" message={t('accounts.refused')} />}
      {isOpen && <Notice tone="accent" message={t('accounts.invited')} />}
      {isOpen === false && <Notice tone="warn" message={t('accounts.inviteUsed')} />}
      {sent ? (
        <CodeForm
          email={email}
          key={invite}
          invite={invite}
          limit={limit}
          onChangeEmail={changeEmail}
        />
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
