import type { GestureResponderEvent } from 'react-native';

import { takeTap, type Control } from './gesture';

export type PressEvent = GestureResponderEvent | KeyboardEvent;

/** Whether this press was meant for the control. A screen reader's has no place, and always is. */
export function isMeantFor(control: Control, event: PressEvent | undefined): boolean {
  const touch = event && 'nativeEvent' in event ? event.nativeEvent : undefined;
  if (touch?.pageX === undefined) return true;
  return takeTap(control, { at: touch.timestamp, point: { x: touch.pageX, y: touch.pageY } });
}
