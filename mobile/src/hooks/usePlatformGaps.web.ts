import { useEffect, useState } from 'react';

import type * as Native from './usePlatformGaps';

export const usePlatformGaps: typeof Native.usePlatformGaps = () => {
  const [isCached, setCached] = useState(() => Boolean(navigator.serviceWorker?.controller));
  const [isPersistent, setPersistent] = useState(false);

  useEffect(() => {
    if (!isSecureContext) return;
    void navigator.serviceWorker?.ready.then(() => setCached(true));
    void navigator.storage.persisted().then(setPersistent);
  }, []);

  if (!isSecureContext) return { gaps: ['secureOrigin'] };
  const gaps: Native.PlatformGap[] = [];
  if (!isCached) gaps.push('cachedApp');
  if (!isPersistent) gaps.push('persistentStorage');
  return {
    gaps,
    mend: isPersistent ? undefined : () => navigator.storage.persist().then(setPersistent),
  };
};
