import { Refusal } from '@field-guide/core';
import { recordApi } from '@field-guide/core/api/resources';
import { useEffect, useEffectEvent } from 'react';
import { useTranslation } from 'react-i18next';

import { useDevice } from '~/hooks/device';
import { useServerQuery } from '~/hooks/useServerData';
import { toast } from '~/stores/toasts';

export const isGone = (error: unknown) =>
  error instanceof Refusal && ['not_found', 'deleted'].includes(error.code);

/** Follows an open sighting that its list has dropped, and closes it if it was deleted. */
export function useUnlistedSighting(id: string | undefined, close: () => void) {
  const { t } = useTranslation();
  const { api } = useDevice();
  const { read } = recordApi('sightings');
  const { data, error } = useServerQuery(
    [read.path, id],
    () => api.call(read, { params: { id: id! } }),
    { enabled: id !== undefined },
  );
  const wasDeleted = isGone(error);
  const onDeleted = useEffectEvent(() => {
    toast(t('common.sightingDeleted'));
    close();
  });
  useEffect(() => {
    if (wasDeleted) onDeleted();
  }, [wasDeleted]);
  return data;
}
