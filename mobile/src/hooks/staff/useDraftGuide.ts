import type { GuideUpdate } from '@field-guide/core';

import { applyUpdate, indexGuide } from '~/db/guide/contents';
import { useFetch } from '~/hooks/useServerData';

/** The whole guide, unpublished parts included. It is never stored on the device. */
export function useDraftGuide() {
  const { data, error, refetch } = useFetch<GuideUpdate>('/guide', { drafts: true });
  const guide = data && indexGuide({ ...data, content: applyUpdate(undefined, data) });
  return { data: guide, error, refetch };
}
