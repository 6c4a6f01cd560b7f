import { SplashScreen } from 'expo-router';
import { useEffect } from 'react';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { useCardLink } from '~/components/accounts/useCardLink';
import { TripBar } from '~/components/classes/TripBar';
import { Messages } from '~/components/ui/Messages';
import { useStartup } from '~/hooks/device';
import { keepBaseMap } from '~/lib/map/packedBase';

import { useIconsReady } from '../ui/Icon';
import { CannotStart } from './CannotStart';
import { Routes } from './Routes';
import { UpdateBar } from './UpdateBar';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash until the device's store is open, then shows the screens. */
export function AppFrame() {
  const { ready, problem } = useStartup();
  const { top, left, right } = useSafeAreaInsets();
  const canShow = useIconsReady() && (ready || problem !== null);
  useCardLink(canShow && ready);

  useEffect(() => {
    if (!canShow) return;
    SplashScreen.hide();
    keepBaseMap();
  }, [canShow]);

  if (!canShow) return null;
  return (
    <View
      className="flex-1 bg-surface"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <UpdateBar />
      <TripBar />
      {problem ? <CannotStart problem={problem} /> : <Routes />}
      <Messages />
    </View>
  );
}
