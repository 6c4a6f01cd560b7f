import { wallClock, type Sighting } from '@field-guide/core';
import { useState } from 'react';
import { useStore } from 'zustand';

import { useDevice, useGuide } from '~/hooks/device';

/** The server's word at the last sync, which lapses at New Year even with no signal. */
export function useIsFirst({ id, state, observedAt }: Sighting): boolean {
  const isListed = useStore(useDevice().session, ({ firstIds }) => firstIds.includes(id));
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  const [now] = useState(Date.now);
  if (!isListed || state !== 'approved') return false;
  return wallClock(observedAt, timeZone).year() === wallClock(now, timeZone).year();
}
