import { Stack } from 'expo-router';

import { useUser } from '~/hooks/device';

import { frameScreen } from './ScreenFrame';

const SIGNED_IN_ROUTES = [
  '(tabs)',
  'species/[id]',
  'identify',
  'tracks',
  'climate',
  'sighting/new',
  'sighting/[id]/index',
  'sighting/[id]/edit',
  'sync',
  'area/[id]',
  'activity/[kind]',
  'entry/[id]',
  'settings',
  'credits',
  '+not-found',
];

/** Who may open which screen. The server checks again. */
export function Routes() {
  const user = useUser();
  const signedIn = Boolean(user?.displayName);
  return (
    <Stack screenOptions={{ headerShown: false }} screenLayout={frameScreen}>
      <Stack.Protected guard={signedIn}>
        {SIGNED_IN_ROUTES.map((name) => (
          <Stack.Screen key={name} name={name} />
        ))}
        <Stack.Protected guard={user?.role !== 'student'}>
          <Stack.Screen name="results" />
        </Stack.Protected>
        <Stack.Protected guard={user?.role === 'reviewer'}>
          <Stack.Screen name="staff" />
        </Stack.Protected>
      </Stack.Protected>
      <Stack.Protected guard={!signedIn}>
        <Stack.Screen name="sign-in" />
      </Stack.Protected>
    </Stack>
  );
}
