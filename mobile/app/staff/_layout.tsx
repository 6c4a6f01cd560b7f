import { Stack } from 'expo-router';

import { frameScreen } from '~/components/shell/ScreenFrame';
import { ServerData } from '~/components/shell/ServerData';

export default function StaffLayout() {
  return (
    <ServerData>
      <Stack screenOptions={{ headerShown: false }} screenLayout={frameScreen} />
    </ServerData>
  );
}
