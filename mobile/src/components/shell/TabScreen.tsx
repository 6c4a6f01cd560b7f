import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';

import { SyncBadge } from '~/components/sync/SyncBadge';
import { IconButton } from '~/components/ui/IconButton';
import { Screen, type ScreenProps } from '~/components/ui/Screen';

/** One of Home's tabs. Its header always holds the sync badge and the way to Settings. */
export function TabScreen({ actions, ...screen }: Omit<ScreenProps, 'back'>) {
  const { t } = useTranslation();
  return (
    <Screen
      {...screen}
      back={false}
      actions={
        <>
          {actions}
          <SyncBadge />
          <IconButton
            icon="person-circle-outline"
            label={t('settings.title')}
            onPress={() => router.push('/settings')}
          />
        </>
      }
    />
  );
}
