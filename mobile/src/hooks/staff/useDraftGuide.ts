import { devicesApi } from '@field-guide/core/api/devices';
import { useMemo } from 'react';

import { applyUpdate, indexGuide } from '~/db/guide/contents';
import { readGuideUpdate } from '~/db/guide/updates';
import { useDevice } from '~/hooks/device';
import { useServerQuery } from '~/hooks/useServerData';

/** The whole guide, unpublished parts included. It is never stored on the device. */
export function useDraftGuide() {
  const { api } = useDevice();
  const { data, error, refetch } = useServerQuery([devicesApi.guide.path], async () => {
    const answer = await api.callUnchecked(devicesApi.guide, { query: { drafts: 'true' } });
    const update = readGuideUpdate(answer);
    if (update.skippedIds.length > 0) api.store.setState({ hasSkippedItems: true });
    return update;
  });
  const guide = useMemo(() => data && indexGuide(applyUpdate(null, data)), [data]);
  return { data: guide, error, refetch };
}
