import type { Role, User } from '@field-guide/core';
import { peopleApi } from '@field-guide/core/api/people';
import { useTranslation } from 'react-i18next';

import { withClasses } from '~/components/accounts/classWords';
import { useDevice } from '~/hooks/device';
import type { Question } from '~/stores/questions';

export type PersonAction = Role | 'signOut' | 'delete';

const FATE_OF_CLASSES: Partial<Record<PersonAction, 'deleted' | 'leftAlone'>> = {
  delete: 'deleted',
  student: 'leftAlone',
  reviewer: 'leftAlone',
};

/** Words the question before a change: who this is, and what becomes of their classes. */
export function usePersonQuestion() {
  const { t } = useTranslation();
  const { api } = useDevice();

  return async (action: PersonAction, person: User): Promise<Question> => {
    const name = person.displayName || t('accounts.people.unnamed');
    const who = t(`accounts.people.is.${person.role}`, { name });
    let message = `${who} ${t(`staff.people.${action}.message`, { email: person.email ?? name })}`;
    const fate = FATE_OF_CLASSES[action];
    if (fate) {
      const { items } = await api.call(peopleApi.classes, { params: { id: person.id } });
      message = withClasses(t, message, items, fate);
    }
    const label = t(`staff.people.${action}.label`);
    return { title: label, message, confirmLabel: label, destructive: action === 'delete' };
  };
}
