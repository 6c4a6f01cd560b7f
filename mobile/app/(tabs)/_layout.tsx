import { Tabs } from 'expo-router';

import { frameScreen } from '~/components/shell/ScreenFrame';
import { TabBar } from '~/components/shell/TabBar';
import { useUser } from '~/hooks/device';
import { useInterruptedForm } from '~/hooks/useInterruptedForm';
import { useIsWide } from '~/theme/theme';

export default function HomeTabs() {
  const role = useUser()?.role;
  const wide = useIsWide();
  useInterruptedForm();
  return (
    <Tabs
      screenOptions={{ headerShown: false, tabBarPosition: wide ? 'left' : 'bottom' }}
      screenLayout={frameScreen}
      tabBar={(props) => <TabBar {...props} />}
    >
      <Tabs.Screen name="index" />
      <Tabs.Screen name="areas" />
      <Tabs.Screen name="activities" />
      <Tabs.Screen name="sightings" />
      <Tabs.Screen name="journal" />
      <Tabs.Protected guard={role === 'teacher'}>
        <Tabs.Screen name="class" />
      </Tabs.Protected>
      <Tabs.Protected guard={role === 'reviewer'}>
        <Tabs.Screen name="review" />
      </Tabs.Protected>
    </Tabs>
  );
}
