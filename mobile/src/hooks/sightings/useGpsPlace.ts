import type { Point } from '@field-guide/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useLocation } from '~/hooks/location/useLocation';
import type { FormKeeper } from '~/hooks/useKeptForm';
import type { Fix } from '~/lib/location/positioning';

import type { SightingValues } from './values';

/** After this long the student may have walked on, and a sharper fix would be of somewhere else. */
const REFINING_MS = 90_000;

/**
 * Keeps the best fix as the form's place. It starts by itself only in a new report: a pin is never
 * moved, and neither is the place of a report that is finished or mended later, at home.
 */
export function useGpsPlace(keeper: FormKeeper<SightingValues>, isFresh: boolean) {
  const [isFollowing, setFollowing] = useState(isFresh);
  const [turn, setTurn] = useState(0);
  const location = useLocation({ ask: true, enabled: isFollowing });
  const best = useRef<{ accuracyM: number; since: number } | null>(null);

  const consider = useEffectEvent((fix: Fix) => {
    const { accuracyM = Infinity, since = Date.now() } = best.current ?? {};
    if (fix.accuracyM >= accuracyM || Date.now() - since > REFINING_MS) return;
    best.current = { accuracyM: fix.accuracyM, since };
    void keeper.fill(fix);
  });
  useEffect(() => {
    if (isFollowing && location.fix) consider(location.fix);
  }, [isFollowing, location.fix, turn]);

  return {
    ...location,
    isFollowing,
    /** Changes when the map should go back to the place. */
    turn,
    follow() {
      best.current = null;
      setFollowing(true);
      setTurn(turn + 1);
    },
    pin({ lat, lng }: Point, showIt = false) {
      setFollowing(false);
      if (showIt) setTurn(turn + 1);
      void keeper.change({ lat, lng, accuracyM: null });
    },
  };
}
