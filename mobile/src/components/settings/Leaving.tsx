import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { Section } from '~/components/ui/Section';
import { useDevice, useSyncStatus } from '~/hooks/device';
import { askThen } from '~/stores/questions';

export function Leaving() {
  const { t } = useTranslation();
  const { accounts } = useDevice();
  const count = useSyncStatus().waiting.length;

  const signOut = () =>
    askThen(
      {
        title: t('settings.signOutTitle'),
        message: count > 0 ? t('settings.signOutUnsent', { count }) : t('settings.signOutMessage'),
        confirmLabel: t('settings.signOut'),
      },
      () => accounts.signOut(),
    );

  const deleteAccount = () =>
    askThen(
      {
        title: t('settings.deleteTitle'),
        message: t('settings.deleteMessage'),
        confirmLabel: t('common.delete'),
        destructive: true,
      },
      () => accounts.deleteAccount(),
    );

  return (
    <Section>
      <Button icon="log-out-outline" label={t('settings.signOut')} onPress={signOut} />
      <Button variant="danger" label={t('settings.deleteAccount')} onPress={deleteAccount} />
    </Section>
  );
}
