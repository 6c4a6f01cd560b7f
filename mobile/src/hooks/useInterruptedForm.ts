import { router, type Href } from 'expo-router';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useDevice } from '~/hooks/device';

/** Holds a form's address while its camera or photo library is open. */
export const PICKING_FOR = 'pickingFor';

/** Reopens the form that was waiting for a photo when the system killed the app. */
export function useInterruptedForm() {
  const { screenState } = useDevice();
  useEffect(() => {
    const href = screenState.get<Href>(PICKING_FOR);
    // A browser comes back to the form's own address.
    if (href && Platform.OS !== 'web') router.push(href);
  }, [screenState]);
}
