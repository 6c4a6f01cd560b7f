import { useLocalSearchParams } from 'expo-router';

import { SightingForm } from '~/components/sightings/SightingForm';

export default function NewSightingScreen() {
  const { speciesId } = useLocalSearchParams<{ speciesId?: string }>();
  return <SightingForm speciesId={speciesId} />;
}
