import { devicesApi } from '@field-guide/core/api/devices';
import { useMemo } from 'react';

import { applyUpdate, indexGuide } from '~/db/guide/contents';
import { readGuideUpdate } from '~/db/guide/updates';
import { useDevice, useUser } from '~/hooks/device';
import { useServerQuery } from '~/hooks/useServerData';

/** It is far larger than any list. */
const REFRESH_MS = 60_000;

/** The whole guide, unpublished parts included. Only reviewers get it, and it is never stored. */
export function useDraftGuide() {
  const { api } = useDevice();
  const enabled = useUser()?.role === 'reviewer';
  async function fetchDrafts() {
    const answer = await api.callUnchecked(devicesApi.guide, { query: { drafts: 'true' } });
    const update = readGuideUpdate(answer);
    if (update.skippedIds.length > 0) api.store.setState({ hasSkippedItems: true });
    return update;
  }
  const { data, dataUpdatedAt, error, refetch } = useServerQuery(
    [devicesApi.guide.path],
    fetchDrafts,
    { refreshMs: REFRESH_MS, enabled },
  );
  const guide = useMemo(() => data && indexGuide(applyUpdate(null, data)), [data]);
  return { data: guide, dataUpdatedAt, error, refetch };
}
