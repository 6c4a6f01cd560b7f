import { useTranslation } from 'react-i18next';

import { goToTab } from '~/lib/navigation';

import { EmptyState } from './EmptyState';
import { Screen } from './Screen';

export function NotFound() {
  const { t } = useTranslation();
  return (
    <Screen title={t('common.appName')}>
      <EmptyState
        icon="compass-outline"
        title={t('common.notFound.title')}
        hint={t('common.notFound.hint')}
        action={{ label: t('common.goHome'), onPress: () => goToTab('/') }}
      />
    </Screen>
  );
}
