import { firstNameSchema, partsOfName } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { useDevice } from '~/hooks/device';
import { ask } from '~/stores/questions';

/** The field in which people give their first name, for a `OneFieldForm`. */
export function useFirstNameField() {
  const { t } = useTranslation();
  const { accounts } = useDevice();

  // Only its owner knows whether a hyphen joins two first names, or a first name and a surname.
  const isAllFirstName = (name: string) =>
    partsOfName(name).length === 1 ||
    ask({
      title: t('accounts.doubleName.title', { name }),
      message: t('accounts.doubleName.message'),
      confirmLabel: t('accounts.doubleName.yes'),
      cancelLabel: t('accounts.doubleName.no'),
    });

  return {
    label: t('accounts.name'),
    hint: t('accounts.nameHint'),
    schema: firstNameSchema,
    async onSubmit(name: string) {
      if (!(await isAllFirstName(name))) throw new Error(t('accounts.doubleName.leaveOut'));
      await accounts.rename(name);
    },
  };
}
