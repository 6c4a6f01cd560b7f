import { useRef } from 'react';
import { Platform, type GestureResponderEvent, type ViewProps } from 'react-native';

import { withinScale, type Scale } from './scale';

const KEY_STEPS: Record<string, number> = {
  ArrowRight: 1,
  ArrowUp: 1,
  ArrowLeft: -1,
  ArrowDown: -1,
  PageUp: 5,
  PageDown: -5,
  Home: -Infinity,
  End: Infinity,
};

/** Makes a view a slider of whole steps, for a finger, a keyboard and a screen reader. */
export function useSlider(scale: Scale, value: number, onChange: (value: number) => void) {
  const track = useRef({ left: 0, width: 1 });
  const set = (next: number) => onChange(withinScale(scale, Math.round(next)));

  function follow({ nativeEvent }: GestureResponderEvent) {
    const { left, width } = track.current;
    set(scale.min + ((nativeEvent.pageX - left) / width) * (scale.max - scale.min));
  }

  const browser = {
    style: { touchAction: 'pan-y', cursor: 'pointer', userSelect: 'none' },
    onKeyDown(event: KeyboardEvent) {
      const step = KEY_STEPS[event.key];
      if (step === undefined) return;
      event.preventDefault();
      set(value + step);
    },
  };
  const phone: ViewProps = {
    accessible: true,
    accessibilityRole: 'adjustable',
    accessibilityActions: [{ name: 'increment' }, { name: 'decrement' }],
    onAccessibilityAction: ({ nativeEvent }) =>
      set(value + (nativeEvent.actionName === 'increment' ? 1 : -1)),
  };
  const props: ViewProps = {
    role: 'slider',
    tabIndex: 0,
    'aria-valuemin': scale.min,
    'aria-valuemax': scale.max,
    'aria-valuenow': value,
    onLayout({ nativeEvent }) {
      track.current.width = nativeEvent.layout.width;
    },
    onStartShouldSetResponder: () => true,
    onResponderTerminationRequest: () => false,
    onResponderGrant(event) {
      track.current.left = event.nativeEvent.pageX - event.nativeEvent.locationX;
      follow(event);
      // Keeps Android's scroll view from taking the drag.
      return true;
    },
    onResponderMove: follow,
    ...(Platform.OS === 'web' ? (browser as object) : phone),
  };
  return props;
}
