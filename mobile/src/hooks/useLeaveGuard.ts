import { useNavigation, usePreventRemove } from '@react-navigation/native';
import { t } from 'i18next';
import { useEffect, useRef } from 'react';
import { Platform } from 'react-native';

import { ask } from '~/stores/questions';

export const askToDiscard = () =>
  ask({
    title: t('common.discardTitle'),
    confirmLabel: t('common.discard'),
    cancelLabel: t('common.keepEditing'),
    destructive: true,
  });

/** Asks before unsaved typing is left behind. Call the result to leave freely after a save. */
export function useLeaveGuard(unsaved: boolean, onDiscard?: () => Promise<void>): () => void {
  const navigation = useNavigation();
  const allowed = useRef(false);

  usePreventRemove(unsaved, async ({ data }) => {
    if (!allowed.current) {
      if (!(await askToDiscard())) return;
      await onDiscard?.();
    }
    navigation.dispatch(data.action);
  });

  useEffect(() => {
    if (Platform.OS !== 'web' || !unsaved) return;
    const warn = (event: Event) => event.preventDefault();
    window.addEventListener('beforeunload', warn);
    return () => window.removeEventListener('beforeunload', warn);
  }, [unsaved]);

  return () => {
    allowed.current = true;
  };
}
