import { studentPageApi } from '@field-guide/core/api/studentPage';
import { useTranslation } from 'react-i18next';

import { Notice } from '~/components/ui/Notice';
import { useDevice } from '~/hooks/device';
import { useFetch, useRefresh } from '~/hooks/useServerData';
import { toastError } from '~/stores/toasts';

/** After a restore that may have undone a withdrawal, what it could expose waits for a reviewer. */
export function PausedPageNotice() {
  const { t } = useTranslation();
  const { api } = useDevice();
  const refresh = useRefresh();
  const pause = useFetch(studentPageApi.readPause).data;
  if (!pause?.paused) return null;
  const waiting = pause.guidePaused ? 'pageAndGuide' : 'page';
  const reopen = () =>
    api.call(studentPageApi.setPause, { body: { paused: false } }).then(refresh, toastError);
  return (
    <Notice
      tone="warn"
      className="m-4"
      message={t(`review.paused.${waiting}.message`)}
      action={{ label: t(`review.paused.${waiting}.reopen`), onPress: reopen }}
    />
  );
}
