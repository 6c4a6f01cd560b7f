import Ionicons from '@expo/vector-icons/Ionicons';
import { useFonts } from 'expo-font';
import type { ComponentProps } from 'react';

import { useTheme, type ColorName } from '~/theme/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface Props {
  name: IconName;
  size?: number;
  color?: ColorName;
}

/** True once icons can be drawn, or their font has failed. Until then each would draw twice. */
export function useIconsReady(): boolean {
  const [loaded, error] = useFonts(Ionicons.font);
  return loaded || error !== null;
}

/** Always beside a label or inside a named control, so screen readers skip it. */
export function Icon({ name, size = 20, color = 'muted' }: Props) {
  const { colors } = useTheme();
  return <Ionicons name={name} size={size} color={colors[color]} aria-hidden />;
}
