import { useLocalSearchParams } from 'expo-router';

import { SightingForm } from '~/components/sightings/SightingForm';
import { findingOf, type NewReportParams } from '~/hooks/sightings/newReport';

export default function NewSightingScreen() {
  const params = useLocalSearchParams<NewReportParams>();
  return <SightingForm start={findingOf(params)} />;
}
