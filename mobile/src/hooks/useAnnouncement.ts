import { NavigationContext } from '@react-navigation/native';
import { useContext, useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform } from 'react-native';

/** Goes with each `aria-live` or alert, which iOS ignores: VoiceOver says the text when it changes. */
export function useAnnouncement(text: string | null | undefined): void {
  const screen = useContext(NavigationContext);
  const previous = useRef(text);

  useEffect(() => {
    const isNews = text !== previous.current;
    previous.current = text;
    if (Platform.OS !== 'ios' || !text || !isNews || screen?.isFocused() === false) return;
    // Queued, or the tapped button's own name would cut it off.
    AccessibilityInfo.announceForAccessibilityWithOptions(text, { queue: true });
  }, [screen, text]);
}
