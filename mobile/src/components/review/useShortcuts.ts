import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { Platform } from 'react-native';

import { useMeantPress } from '~/hooks/useMeantPress';

/** Single keys on a desktop. They rest while a field or a dialog has the keyboard. */
export function useShortcuts(
  enabled: boolean,
  actions: Record<string, (() => unknown) | undefined>,
) {
  const listening = useIsFocused() && enabled && Platform.OS === 'web';
  const isMeant = useMeantPress();
  useEffect(() => {
    if (!listening) return;
    function onKey(event: KeyboardEvent) {
      // A held key would approve sightings that nobody has looked at.
      if (event.repeat || event.ctrlKey || event.metaKey || event.altKey) return;
      if (document.querySelector('[aria-modal="true"], input:focus, textarea:focus')) return;
      const action = actions[event.key.toLowerCase()];
      if (!action) return;
      event.preventDefault();
      if (isMeant(event)) action();
    }
    document.addEventListener('keydown', onKey);
    return () => document.removeEventListener('keydown', onKey);
  });
}
