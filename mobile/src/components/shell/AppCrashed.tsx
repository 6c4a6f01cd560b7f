import type { ErrorBoundaryProps } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';

import { logError } from '~/lib/errors/errorLog';
import { ThemeScope } from '~/theme/theme';

import { CannotStart } from './CannotStart';

/** For an error outside every screen. It needs neither the device nor a navigator. */
export function AppCrashed({ error, retry }: ErrorBoundaryProps) {
  const { t } = useTranslation();
  useEffect(() => logError('app.render', error), [error]);
  return (
    <ThemeScope>
      <CannotStart
        problem={t('common.crashed.hint')}
        action={{ label: t('common.tryAgain'), onPress: retry }}
      />
    </ThemeScope>
  );
}
