import { accountApi } from '@field-guide/core/api/account';
import { useTranslation } from 'react-i18next';

import { withClasses } from '~/components/accounts/classWords';
import { Button } from '~/components/ui/Button';
import { Section } from '~/components/ui/Section';
import { useDevice, useNameTakes, useSyncStatus } from '~/hooks/device';
import { askThen } from '~/stores/questions';
import { toastError } from '~/stores/toasts';

export function Leaving() {
  const { t } = useTranslation();
  const { accounts, api } = useDevice();
  const count = useSyncStatus().waiting.length + useNameTakes().length;

  const signOut = () =>
    askThen(
      {
        title: t('settings.signOutTitle'),
        message: count > 0 ? t('settings.signOutUnsent', { count }) : t('settings.signOutMessage'),
        confirmLabel: t('settings.signOut'),
      },
      () => accounts.signOut(),
    );

  async function askToDelete() {
    const { items } = await api.call(accountApi.classes);
    await askThen(
      {
        title: t('settings.deleteTitle'),
        message: withClasses(t, t('settings.deleteMessage'), items, 'deletedWithMine'),
        confirmLabel: t('common.delete'),
        destructive: true,
      },
      () => accounts.deleteAccount(),
    );
  }

  const deleteAccount = () => askToDelete().catch(toastError);

  return (
    <Section>
      <Button icon="log-out-outline" label={t('settings.signOut')} onPress={signOut} />
      <Button variant="danger" label={t('settings.deleteAccount')} onPress={deleteAccount} />
    </Section>
  );
}
