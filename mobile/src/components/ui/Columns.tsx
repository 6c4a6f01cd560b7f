import type { ReactNode } from 'react';
import { View } from 'react-native';

import { useIsWide } from '~/theme/theme';

interface Props {
  first: ReactNode;
  second: ReactNode;
  /** Keeps to one column on any screen. */
  stacked?: boolean;
}

/** Side by side on a wide screen. Both stay mounted as a tablet turns, so nothing typed is lost. */
export function Columns({ first, second, stacked }: Props) {
  const sideBySide = useIsWide() && !stacked;
  const column = sideBySide ? 'flex-1 border-x border-line bg-surface' : '';
  return (
    <View className={sideBySide ? 'grow flex-row gap-4 px-4' : ''}>
      <View className={column}>{first}</View>
      <View className={column}>{second}</View>
    </View>
  );
}
