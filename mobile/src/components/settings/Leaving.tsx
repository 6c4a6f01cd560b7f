import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { Section } from '~/components/ui/Section';
import { useDevice, useSyncStatus } from '~/hooks/device';
import { ask } from '~/stores/questions';
import { toastError } from '~/stores/toasts';

export function Leaving() {
  const { t } = useTranslation();
  const { accounts } = useDevice();
  const count = useSyncStatus().waiting.length;

  async function signOut() {
    const sure = await ask({
      title: t('settings.signOutTitle'),
      message: count > 0 ? t('settings.signOutUnsent', { count }) : t('settings.signOutMessage'),
      confirmLabel: t('settings.signOut'),
    });
    if (sure) await accounts.signOut().catch(toastError);
  }

  async function deleteAccount() {
    const sure = await ask({
      title: t('settings.deleteTitle'),
      message: t('settings.deleteMessage'),
      confirmLabel: t('common.delete'),
      destructive: true,
    });
    if (sure) await accounts.deleteAccount().catch(toastError);
  }

  return (
    <Section>
      <Button icon="log-out-outline" label={t('settings.signOut')} onPress={signOut} />
      <Button variant="danger" label={t('settings.deleteAccount')} onPress={deleteAccount} />
    </Section>
  );
}
