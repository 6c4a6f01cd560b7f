import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { clearToast, useToastStore } from '~/stores/toasts';
import { useIsWide } from '~/theme/theme';

import { Icon } from './Icon';
import { Pressable } from './Pressable';
import { Text } from './Text';

const GLANCE_MS = 3500;
const READING_MS = 8000;
const BELOW_HEADER = 60;
/** A wide header is empty in the middle, so a toast hides nothing there. */
const IN_HEADER = 6;

export function ToastBanner() {
  const toast = useToastStore((state) => state.toast);
  const { top } = useSafeAreaInsets();
  const wide = useIsWide();

  useEffect(() => {
    if (!toast) return;
    const timer = setTimeout(clearToast, toast.failed || toast.action ? READING_MS : GLANCE_MS);
    return () => clearTimeout(timer);
  }, [toast]);

  // Touches pass through to the screen, except on the toast's action.
  return (
    <View
      role="status"
      pointerEvents={toast?.action ? 'box-none' : 'none'}
      className="absolute inset-x-4 items-center"
      style={{ top: top + (wide ? IN_HEADER : BELOW_HEADER) }}
    >
      {toast && (
        <View
          pointerEvents="box-none"
          className={`max-w-md flex-row items-center gap-2 rounded-xl px-4 shadow-lg ${toast.failed ? 'bg-bad' : 'bg-toast'}`}
        >
          {toast.failed && <Icon name="alert-circle-outline" color="on-fill" />}
          <View pointerEvents="none" className="shrink py-3">
            <Text size="sm" color="on-fill">
              {toast.message}
            </Text>
          </View>
          {toast.action && (
            <Pressable
              key={toast.message}
              role="button"
              className="min-h-11 min-w-11 justify-center pl-2 active:opacity-70"
              onPress={() => {
                clearToast();
                toast.action?.onPress();
              }}
            >
              <Text size="sm" color="on-fill" className="font-semibold underline">
                {toast.action.label}
              </Text>
            </Pressable>
          )}
        </View>
      )}
    </View>
  );
}
