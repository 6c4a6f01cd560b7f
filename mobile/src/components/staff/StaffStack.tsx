import { Stack } from 'expo-router';

import { frameScreen } from '~/components/shell/ScreenFrame';

import { ServerData } from './ServerData';

export function StaffStack() {
  return (
    <ServerData>
      <Stack screenOptions={{ headerShown: false }} screenLayout={frameScreen} />
    </ServerData>
  );
}
