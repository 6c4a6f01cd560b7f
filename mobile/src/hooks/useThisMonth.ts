import { wallClock } from '@field-guide/core';
import { useState } from 'react';

import { useGuide } from './device';

/** From 1 to 12, where the guide's animals live. */
export function useThisMonth(): number {
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  const [now] = useState(Date.now);
  return wallClock(now, timeZone).month() + 1;
}
