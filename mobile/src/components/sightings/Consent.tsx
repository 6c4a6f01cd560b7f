import { areaAt, firstNameOf, pointOf } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { ToggleField } from '~/components/forms/ToggleField';
import { useGuide, useRecord, useUser } from '~/hooks/device';
import { fieldsOf, type SightingValues } from '~/hooks/sightings/values';

import { PublicLinePreview } from './PublicLinePreview';

export function Consent({
  values,
  onChange,
}: {
  values: SightingValues;
  onChange: (consents: boolean) => void;
}) {
  const { t } = useTranslation();
  const user = useUser();
  const { settings, areas, speciesById } = useGuide((guide) => guide);
  const stored = useRecord('sightings', values.id)?.record;
  const schoolClass = useRecord('classes', stored ? stored.classId : user?.classId)?.record;
  const sighting = {
    ...fieldsOf(values, settings.timeZone),
    state: 'submitted',
    withdrawnAt: null,
  } as const;
  return (
    <>
      <ToggleField
        label={t('sightings.consent')}
        hint={t('sightings.consentHint')}
        value={values.publicConsent}
        onChange={onChange}
      />
      {sighting.observedAt !== '' && (
        <PublicLinePreview
          homeWarning={t('sightings.public.home')}
          sources={{
            sighting,
            species: speciesById.get(values.speciesId ?? '') ?? null,
            area: areaAt(areas, pointOf(values)),
            byline: {
              firstName: firstNameOf(user?.displayName ?? ''),
              className: schoolClass?.name ?? null,
            },
            settings,
          }}
        />
      )}
    </>
  );
}
