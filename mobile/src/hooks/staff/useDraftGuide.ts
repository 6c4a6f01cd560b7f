import type { GuideUpdate } from '@field-guide/core';

import { useFetch } from '~/hooks/useServerData';

/** The whole guide, unpublished parts included. It is never stored on the device. */
export function useDraftGuide() {
  const { data, error, refetch } = useFetch<GuideUpdate>('/guide', { drafts: true });
  return { data: data?.changed, error, refetch };
}
