import type { Point } from '@field-guide/core';
import * as Location from 'expo-location';

import { logAs } from '~/lib/errors/errorLog';

export type LocationPermission = 'undetermined' | 'granted' | 'denied';
export type Fix = Point & { accuracyM: number };

/** A phone first offers its last known fix, which may be from the last place it was used. */
const OLDEST_MS = 15_000;
/** Taken as the accuracy when the phone gives none, so that the form warns. */
const UNKNOWN_ACCURACY_M = 1000;

export async function locationPermission(ask: boolean): Promise<LocationPermission> {
  const read = ask
    ? Location.requestForegroundPermissionsAsync
    : Location.getForegroundPermissionsAsync;
  return (await read()).status;
}

/** Gives the function that stops it. */
export function watchPosition(onFix: (fix: Fix) => void): () => void {
  const options = {
    accuracy: Location.Accuracy.Highest,
    timeInterval: 1000,
    distanceInterval: 0,
    // Android would ask for Wi-Fi positioning at each watch, and give no GPS either after a No.
    mayShowUserSettingsDialog: false,
  };
  const watching = Location.watchPositionAsync(options, ({ coords, timestamp }) => {
    if (Date.now() - timestamp > OLDEST_MS) return;
    onFix({
      lat: coords.latitude,
      lng: coords.longitude,
      accuracyM: coords.accuracy ?? UNKNOWN_ACCURACY_M,
    });
    // With location switched off no fix comes, and the screens say so when the wait is over.
  }).catch(logAs('location.watch'));
  return () => void watching.then((subscription) => subscription?.remove());
}
