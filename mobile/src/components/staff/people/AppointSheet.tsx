import { emailSchema } from '@field-guide/core';
import { peopleApi } from '@field-guide/core/api/people';
import { useTranslation } from 'react-i18next';

import { EMAIL_INPUT } from '~/components/accounts/fields';
import { OneFieldSheet } from '~/components/forms/OneFieldForm';
import { useDevice } from '~/hooks/device';
import { useRefresh } from '~/hooks/useServerData';
import { ask } from '~/stores/questions';

import { usePersonQuestion } from './usePersonQuestion';

export function AppointSheet({ onClose }: { onClose: () => void }) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const refresh = useRefresh();
  const questionAbout = usePersonQuestion();
  const label = t('staff.people.reviewer.label');

  async function appointNewcomer(email: string) {
    const powers = t('staff.people.reviewer.message', { email });
    const message = `${t('accounts.people.unknown')} ${powers}`;
    if (await ask({ title: label, message, confirmLabel: label })) {
      await api.call(peopleApi.appointReviewer, { body: { email } });
    }
  }

  async function appoint(email: string) {
    const { items } = await api.call(peopleApi.list, { query: { email } });
    const person = items.find((each) => each.email === email);
    if (person?.role === 'reviewer') throw new Error(t('accounts.people.already', { email }));
    if (!person) {
      await appointNewcomer(email);
    } else if (await ask(await questionAbout('reviewer', person))) {
      const params = { id: person.id };
      await api.call(peopleApi.changeRole, { params, body: { role: 'reviewer' } });
    }
    await refresh();
  }

  return (
    <OneFieldSheet
      title={t('staff.people.appoint')}
      label={t('accounts.email')}
      hint={t('staff.people.appointHint')}
      schema={emailSchema}
      submitLabel={label}
      onSubmit={appoint}
      onClose={onClose}
      {...EMAIL_INPUT}
    />
  );
}
