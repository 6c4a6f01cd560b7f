import { canEditSighting } from '@field-guide/core';
import { useLocalSearchParams } from 'expo-router';
import { useState } from 'react';

import { OwnSighting } from '~/components/sightings/OwnSighting';
import { SightingForm } from '~/components/sightings/SightingForm';
import { NotFound } from '~/components/ui/NotFound';
import { useRecord } from '~/hooks/device';
import { useUnfinishedForms } from '~/hooks/useAutosavedForm';

export default function EditSightingScreen() {
  const { id } = useLocalSearchParams<{ id: string }>();
  // As it was on opening: a review or a delete from elsewhere must not take the typing away.
  const [view] = useState(useRecord('sightings', id));
  const [hasTyping] = useState(useUnfinishedForms(`/sighting/${id}/`).length > 0);
  if (!view) return hasTyping ? <SightingForm id={id} /> : <NotFound />;
  return hasTyping || canEditSighting(view.record.state) ? (
    <SightingForm id={id} stored={view.record} />
  ) : (
    <OwnSighting view={view} />
  );
}
