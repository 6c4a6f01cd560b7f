import { useQuery } from '@tanstack/react-query';
import { useMemo, useState } from 'react';

import { useDevice, useGuide } from '~/hooks/device';
import { useDraftGuide } from '~/hooks/staff/useDraftGuide';
import { listNames } from '~/lib/names/sitting';

/**
 * Every name that could be recorded: from the server, or else as last copied to this device, or
 * else from the published guide. Undefined while it loads.
 */
export function useNameList() {
  const device = useDevice();
  const [{ list }] = useState(device.names);
  const published = useGuide((guide) => guide);
  const draft = useDraftGuide();
  const fresh = useMemo(() => draft.data && listNames(draft.data), [draft.data]);

  const stored = useQuery({ queryKey: ['names', 'stored'], queryFn: list.read, gcTime: 0 });
  const copy = useQuery({
    queryKey: ['names', 'copy', draft.dataUpdatedAt],
    queryFn: () => list.write(fresh!).then(() => true),
    enabled: fresh !== undefined,
    placeholderData: (last) => last,
    gcTime: 0,
  });

  const common = { isCopied: copy.data === true, copyError: copy.error, refetch: draft.refetch };
  if (fresh) return { names: fresh, source: 'server' as const, ...common };
  if (stored.data) {
    const source = draft.error ? ('older' as const) : ('server' as const);
    return { names: stored.data, source, ...common };
  }
  if (stored.isPending || !draft.error) return undefined;
  return { names: listNames(published), source: 'publishedOnly' as const, ...common };
}

export type NameList = NonNullable<ReturnType<typeof useNameList>>;
