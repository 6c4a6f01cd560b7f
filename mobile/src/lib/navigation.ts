import { router } from 'expo-router';

/** A page opened by a link or a reload has nothing behind it, so Back leads home. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const openSpecies = (id: string) => router.push(`/species/${id}`);

/** Closes whatever is open over Home, and shows one of its tabs. */
export function goToTab(path: '/' | '/areas' | '/sightings') {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
