import { AccessibilityInfo, type View } from 'react-native';

/** Takes a screen reader, and on the web the keyboard, to a view. It scrolls nothing. */
export function moveFocus(view: View) {
  AccessibilityInfo.sendAccessibilityEvent(view, 'focus');
}
