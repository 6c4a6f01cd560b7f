import type { ComponentProps } from 'react';
import { Pressable as NativePressable } from 'react-native';

import { useMeantPress } from '~/hooks/useMeantPress';

/** Every control is one of these, so that none acts on a tap that was aimed at something else. */
export function Pressable({ onPress, ...props }: ComponentProps<typeof NativePressable>) {
  const isMeant = useMeantPress();
  return <NativePressable {...props} onPress={(event) => isMeant(event) && onPress?.(event)} />;
}
