import { useIsFocused } from '@react-navigation/native';
import { useEffect, useState } from 'react';
import { AppState } from 'react-native';

import { logAs } from '~/lib/errors/errorLog';
import { locationPermission, type LocationPermission } from '~/lib/location/positioning';

const check = (ask: boolean) =>
  locationPermission(ask).catch(logAs<LocationPermission>('location.permission', 'denied'));

/** Null until it is known. It is read again on return, as it may have changed in Settings. */
export function useLocationPermission(askAtOnce = false) {
  const focused = useIsFocused();
  const [permission, setPermission] = useState<LocationPermission | null>(null);

  useEffect(() => {
    if (!focused) return;
    void check(askAtOnce).then(setPermission);
    const subscription = AppState.addEventListener('change', (state) => {
      if (state === 'active') void check(false).then(setPermission);
    });
    return () => subscription.remove();
  }, [focused, askAtOnce]);

  return { permission, request: () => check(true).then(setPermission) };
}
