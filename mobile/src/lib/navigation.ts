import { router } from 'expo-router';

/** A page opened by a link or a reload has nothing behind it, so Back leads home. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

/** At one of its pictures, such as the hen's, if that is what was seen. */
export const openSpecies = (id: string, pictureId?: string) =>
  router.push(pictureId ? `/species/${id}?picture=${pictureId}` : `/species/${id}`);

/** Closes whatever is open over Home, and shows one of its tabs. */
export function goToTab(path: '/' | '/areas' | '/sightings') {
  if (router.canDismiss()) router.dismissTo(path);
  else router.navigate(path);
}
