import { firstNameOf, type PublicSightingSources } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { ToggleField } from '~/components/forms/ToggleField';
import { Notice } from '~/components/ui/Notice';

import { PublicLinePreview } from './PublicLinePreview';

export function Consent({
  sources,
  onChange,
}: {
  sources: PublicSightingSources;
  onChange: (consents: boolean) => void;
}) {
  const { t } = useTranslation();
  const { sighting, byline } = sources;
  return (
    <>
      <ToggleField
        label={t('sightings.consent')}
        hint={t('sightings.consentHint')}
        value={sighting.publicConsent}
        onChange={onChange}
      />
      {sighting.observedAt !== '' && (
        <PublicLinePreview homeWarning={t('sightings.public.home')} sources={sources} />
      )}
      {sighting.publicConsent && byline.nameWithheld && (
        <Notice message={t('accounts.card.nameWithheld')} />
      )}
      {sighting.publicConsent && !firstNameOf(byline.firstName) && (
        <Notice message={t('sightings.public.nameLeftOff')} />
      )}
    </>
  );
}
