import { useLocalSearchParams } from 'expo-router';

import { OwnSighting } from '~/components/sightings/OwnSighting';
import { NotFound } from '~/components/ui/NotFound';
import { useRecord } from '~/hooks/device';

export default function SightingScreen() {
  const view = useRecord('sightings', useLocalSearchParams<{ id: string }>().id);
  return view ? <OwnSighting view={view} /> : <NotFound />;
}
