import { useLocalSearchParams } from 'expo-router';

import { ActivityRunner } from '~/components/activities/ActivityRunner';
import { NotFound } from '~/components/ui/NotFound';
import { useGuide } from '~/hooks/device';

export default function ActivityScreen() {
  const { kind } = useLocalSearchParams<{ kind: string }>();
  const activity = useGuide((guide) => guide.activities.find((each) => each.kind === kind));
  return activity ? <ActivityRunner activity={activity} /> : <NotFound />;
}
