import { useEffect, useRef } from 'react';
import { AccessibilityInfo, Platform, View } from 'react-native';

import { Heading, Text } from '~/components/ui/Text';
import { useIsWide } from '~/theme/theme';

interface Props {
  title: string;
  hint?: string;
  /** The control that led here is gone, so a keyboard or a screen reader goes on from here. */
  takesFocus: boolean;
}

export function StepHeading({ title, hint, takesFocus }: Props) {
  const ref = useRef<View>(null);
  const wide = useIsWide();
  useEffect(() => {
    if (!takesFocus || !ref.current) return;
    if (Platform.OS === 'web') ref.current.focus();
    else AccessibilityInfo.sendAccessibilityEvent(ref.current, 'focus');
  }, [takesFocus]);

  return (
    <View
      ref={ref}
      accessible={Platform.OS !== 'web'}
      tabIndex={Platform.OS === 'web' ? -1 : undefined}
      className={`px-4 web:outline-none ${wide ? 'py-4' : 'py-1.5'}`}
    >
      <Heading size={wide ? '2xl' : 'lg'} className="text-center">
        {title}
      </Heading>
      {hint ? (
        <Text size={wide ? 'base' : 'xs'} color="muted" className="text-center">
          {hint}
        </Text>
      ) : null}
    </View>
  );
}
