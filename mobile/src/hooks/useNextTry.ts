import { wallClock } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { useGuide, useSyncStatus } from '~/hooks/device';

/** Gives a function that follows a reason with the time of the next try: by default, the next sync. */
export function useNextTry() {
  const { t } = useTranslation();
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  const { nextTryAt } = useSyncStatus();
  return (reason: string, at: number | null = nextTryAt) => {
    if (at === null) return reason;
    return t('sync.nextTry', { reason, time: wallClock(at, timeZone).format('h:mm:ss A') });
  };
}
