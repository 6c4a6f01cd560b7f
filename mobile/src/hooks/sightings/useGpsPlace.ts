import type { Point } from '@field-guide/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useLocation } from '~/hooks/location/useLocation';
import type { FormAutosave } from '~/hooks/useAutosavedForm';
import type { Fix } from '~/lib/location/positioning';

import type { SightingValues } from './values';

/** After this long the student may have walked on, and a sharper fix would be of somewhere else. */
const REFINING_MS = 90_000;

/**
 * Keeps the best fix as the form's place. It starts by itself only in a new report: a pin is never
 * moved, and neither is the place of a report that is finished or mended later, at home.
 */
export function useGpsPlace(autosave: FormAutosave<SightingValues>, isFresh: boolean) {
  const [isFollowing, setFollowing] = useState(isFresh);
  const [recenterCount, setRecenterCount] = useState(0);
  const location = useLocation({ ask: true, enabled: isFollowing });
  const best = useRef<{ accuracyM: number; since: number } | null>(null);

  const consider = useEffectEvent((fix: Fix) => {
    const { accuracyM = Infinity, since = Date.now() } = best.current ?? {};
    if (fix.accuracyM >= accuracyM || Date.now() - since > REFINING_MS) return;
    best.current = { accuracyM: fix.accuracyM, since };
    void autosave.fill(fix);
  });
  useEffect(() => {
    if (isFollowing && location.fix) consider(location.fix);
  }, [isFollowing, location.fix, recenterCount]);

  return {
    ...location,
    isFollowing,
    /** Changes when the map should go back to the place. */
    recenterCount,
    follow() {
      best.current = null;
      setFollowing(true);
      setRecenterCount(recenterCount + 1);
    },
    pin({ lat, lng }: Point, showIt = false) {
      setFollowing(false);
      if (showIt) setRecenterCount(recenterCount + 1);
      void autosave.change({ lat, lng, accuracyM: null });
    },
  };
}
