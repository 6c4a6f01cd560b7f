import { studentPageApi } from '@field-guide/core/api/studentPage';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/ui/Notice';
import { useDevice } from '~/hooks/device';
import { useFetch, useRefresh } from '~/hooks/useServerData';
import { toastError } from '~/stores/toasts';

/** After a restore the student page waits for a reviewer, since a take-down may have been undone. */
export function PausedPageNotice() {
  const { t } = useTranslation();
  const { api } = useDevice();
  const refresh = useRefresh();
  if (!useFetch(studentPageApi.readPause).data?.paused) return null;
  const reopen = () =>
    api.call(studentPageApi.setPause, { body: { paused: false } }).then(refresh, toastError);
  return (
    <Notice
      tone="warn"
      className="m-4"
      message={t('review.paused')}
      action={{ label: t('review.reopen'), onPress: reopen }}
    />
  );
}
