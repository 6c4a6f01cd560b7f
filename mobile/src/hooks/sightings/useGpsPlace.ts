import { isRoughFix, type Point } from '@field-guide/core';
import { useEffect, useEffectEvent, useRef, useState } from 'react';

import { useLocation } from '~/hooks/location/useLocation';
import type { FormAutosave } from '~/hooks/useAutosavedForm';
import type { Fix } from '~/lib/location/positioning';

import type { SightingValues } from './values';

/** This long after a good fix the student may have walked on, and a better one would be of elsewhere. */
const REFINING_MS = 90_000;
/** With no good fix it goes on for longer, but not all the way home. */
const SEARCHING_MS = 15 * 60_000;

export type Place = Point &
  Pick<SightingValues, 'accuracyM' | 'pinUncertaintyM' | 'placeFromPhoto'>;

/**
 * Keeps the best fix as the form's place. It starts by itself only in a new report: a pin is never
 * moved, and neither is the place of a report that is finished or mended later, at home.
 */
export function useGpsPlace(autosave: FormAutosave<SightingValues>, isFresh: boolean) {
  const [followsUntil, setFollowsUntil] = useState(() =>
    isFresh ? Date.now() + SEARCHING_MS : null,
  );
  const isFollowing = followsUntil !== null;
  const [recenterCount, setRecenterCount] = useState(0);
  const location = useLocation({ ask: true, enabled: isFollowing });
  const bestAccuracyM = useRef(Infinity);

  useEffect(() => {
    if (followsUntil === null) return;
    const timer = setTimeout(() => setFollowsUntil(null), followsUntil - Date.now());
    return () => clearTimeout(timer);
  }, [followsUntil]);

  const consider = useEffectEvent((fix: Fix) => {
    // Timers stand still while a phone sleeps.
    if (followsUntil === null || Date.now() > followsUntil) return setFollowsUntil(null);
    if (fix.accuracyM >= bestAccuracyM.current) return;
    const isFirstGood = isRoughFix(bestAccuracyM.current) && !isRoughFix(fix.accuracyM);
    if (isFirstGood) setFollowsUntil(Date.now() + REFINING_MS);
    bestAccuracyM.current = fix.accuracyM;
    void autosave.fill({ ...fix, pinUncertaintyM: null, placeFromPhoto: false });
  });
  useEffect(() => {
    if (isFollowing && location.fix) consider(location.fix);
  }, [isFollowing, location.fix, recenterCount]);

  function choosePlace({ lat, lng, accuracyM, pinUncertaintyM, placeFromPhoto }: Place) {
    setFollowsUntil(null);
    void autosave.change({ lat, lng, accuracyM, pinUncertaintyM, placeFromPhoto });
  }

  return {
    ...location,
    isFollowing,
    /** Changes when the map should go back to the place. */
    recenterCount,
    follow() {
      bestAccuracyM.current = Infinity;
      setFollowsUntil(Date.now() + SEARCHING_MS);
      setRecenterCount((count) => count + 1);
    },
    pin: (point: Point, pinUncertaintyM: number) =>
      choosePlace({ ...point, accuracyM: null, pinUncertaintyM, placeFromPhoto: false }),
    /** Takes a photo's or another report's place, which is no surer for being used again. */
    reuse(place: Place) {
      choosePlace(place);
      setRecenterCount((count) => count + 1);
    },
  };
}
