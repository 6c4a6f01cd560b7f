import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { create } from 'zustand';

import { useGuide } from '~/hooks/device';
import { watchPosition, type Fix } from '~/lib/location/positioning';

import { useLocationPermission } from './usePermission';

const LONGEST_WAIT_MS = 20_000;
const PRETEND_ACCURACY_M = 10;

/** Whether the demo's pretend position stands in for the device's. */
export const usePretending = create(() => false);

/** The newest fix since this screen came into view. It asks for permission only if told to. */
export function useLocation({ ask = false, enabled = true } = {}) {
  const focused = useIsFocused();
  const demoPosition = useGuide((guide) => guide.settings.demoPosition);
  const pretend = usePretending() ? demoPosition : null;
  const { permission, request } = useLocationPermission(ask && enabled && !pretend);
  const [fix, setFix] = useState<Fix | null>(null);
  const [hasWaited, setWaited] = useState(false);
  const isWanted = focused && enabled && !pretend;

  useEffect(() => {
    if (!isWanted) return;
    const timer = setTimeout(() => setWaited(true), LONGEST_WAIT_MS);
    // Some receivers report 0, 0 before they know where they are.
    const stop =
      permission === 'granted' && watchPosition((next) => (next.lat || next.lng) && setFix(next));
    return () => {
      clearTimeout(timer);
      if (stop) stop();
      setFix(null);
      setWaited(false);
    };
  }, [isWanted, permission]);

  if (pretend) {
    const pretended: Fix = { ...pretend, accuracyM: PRETEND_ACCURACY_M };
    return { permission: 'granted' as const, fix: pretended, gaveUp: false, request };
  }
  return { permission, fix, gaveUp: hasWaited && !fix, request };
}
