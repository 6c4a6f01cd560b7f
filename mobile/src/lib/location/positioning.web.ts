import { logAs } from '~/lib/errors/errorLog';

import type * as Native from './positioning';

// expo-location's web watcher mixes up its own ids with the browser's, and then drops its fixes.

const STATES = { granted: 'granted', denied: 'denied', prompt: 'undetermined' } as const;

export const locationPermission: typeof Native.locationPermission = async (ask) => {
  const { state } = await navigator.permissions.query({ name: 'geolocation' });
  if (!ask || state !== 'prompt') return STATES[state];
  return new Promise((resolve) =>
    navigator.geolocation.getCurrentPosition(
      () => resolve('granted'),
      (error) => resolve(error.code === error.PERMISSION_DENIED ? 'denied' : 'granted'),
      { maximumAge: Infinity, timeout: 1 },
    ),
  );
};

export const watchPosition: typeof Native.watchPosition = (onFix) => {
  const id = navigator.geolocation.watchPosition(
    ({ coords }) =>
      onFix({ lat: coords.latitude, lng: coords.longitude, accuracyM: coords.accuracy }),
    logAs('location.watch'),
    { enableHighAccuracy: true, maximumAge: 0 },
  );
  return () => navigator.geolocation.clearWatch(id);
};
