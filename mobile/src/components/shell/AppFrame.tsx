import { SplashScreen } from 'expo-router';
import { useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import { TripBar } from '~/components/classes/TripBar';
import { EmptyState } from '~/components/ui/EmptyState';
import { Messages } from '~/components/ui/Messages';
import { useStartup } from '~/hooks/device';

import { useIconsReady } from '../ui/Icon';
import { Routes } from './Routes';
import { UpdateBar } from './UpdateBar';

void SplashScreen.preventAutoHideAsync();

/** Holds the splash until the device's store is open, then shows the screens. */
export function AppFrame() {
  const { t } = useTranslation();
  const { ready, problem } = useStartup();
  const { top, left, right } = useSafeAreaInsets();
  const settled = useIconsReady() && (ready || problem !== null);

  useEffect(() => {
    if (settled) SplashScreen.hide();
  }, [settled]);

  if (!settled) return null;
  return (
    <View
      className="flex-1 bg-surface"
      style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}
    >
      <UpdateBar />
      <TripBar />
      {problem ? (
        <EmptyState icon="alert-circle-outline" title={t('common.notLoaded')} hint={problem} />
      ) : (
        <Routes />
      )}
      <Messages />
    </View>
  );
}
