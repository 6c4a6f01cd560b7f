import { areaAt, lineToAgree, pointOf, type PublicSightingSources } from '@field-guide/core';
import { withPermission } from '@field-guide/core/rules/cardHolders';

import { useGuide, useRecord, useUser } from '~/hooks/device';

import { fieldsOf, type SightingValues } from './values';

/** What the form's preview is made from. Its `agreedLine` is sent with the sighting. */
export function usePublicSources(values: SightingValues): PublicSightingSources {
  const user = useUser();
  const settings = useGuide((guide) => guide.settings);
  const areas = useGuide((guide) => guide.areas);
  const speciesById = useGuide((guide) => guide.speciesById);
  const stored = useRecord('sightings', values.id)?.record;
  const schoolClass = useRecord('classes', stored ? stored.classId : user?.classId)?.record;
  const known = {
    species: speciesById.get(values.speciesId ?? '') ?? null,
    area: areaAt(areas, pointOf(values)),
    byline: withPermission(
      { firstName: user?.displayName ?? '', className: schoolClass?.name ?? null },
      user,
    ),
  };
  const sighting = {
    ...fieldsOf(values, settings.timeZone),
    state: 'submitted',
    withdrawnAt: null,
    agreedLine: lineToAgree({ ...known, sighting: values }),
  } as const;
  return { ...known, sighting, settings };
}
