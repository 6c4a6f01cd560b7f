import { router } from 'expo-router';

/** A page opened by a link or a reload has nothing behind it, so Back leads home. */
export function goBack() {
  if (router.canGoBack()) router.back();
  else router.replace('/');
}

export const openSpecies = (id: string) => router.push(`/species/${id}`);
