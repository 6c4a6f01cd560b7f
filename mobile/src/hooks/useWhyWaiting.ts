import { useTranslation } from 'react-i18next';

import { useSyncStatus, type RecordView } from '~/hooks/device';

import { useNextTry } from './useNextTry';

/** Why something in the queue has not been sent yet. */
export function useWhyWaiting({ problem, nextTryAt }: Pick<RecordView, 'problem' | 'nextTryAt'>) {
  const { t } = useTranslation();
  const { online, ownReason } = useSyncStatus();
  const withNextTry = useNextTry();
  if (online && ownReason) return withNextTry(ownReason);
  if (problem) return withNextTry(problem.message, nextTryAt);
  return online ? t('sync.inLine') : withNextTry(t('sync.noSignal'));
}
