import type { GuideUpdate } from '@field-guide/core';
import { useMemo } from 'react';

import { applyUpdate, indexGuide } from '~/db/guide/contents';
import { readGuideUpdate } from '~/db/guide/updates';
import { useFetch } from '~/hooks/useServerData';

/** The whole guide, unpublished parts included. It is never stored on the device. */
export function useDraftGuide() {
  const { data, error, refetch } = useFetch<GuideUpdate>('/guide', { drafts: true });
  const guide = useMemo(() => data && indexGuide(applyUpdate(null, readGuideUpdate(data))), [data]);
  return { data: guide, error, refetch };
}
