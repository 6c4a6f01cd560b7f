import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { AreaChoice } from '~/components/forms/AreaChoice';
import { Field } from '~/components/forms/Field';
import { SpeciesPicker } from '~/components/species/SpeciesPicker';
import { Button } from '~/components/ui/Button';
import { useDraftGuide } from '~/hooks/staff/useDraftGuide';
import { useSpeciesName } from '~/hooks/useSpeciesName';

interface Filters {
  speciesId?: string;
  areaId?: string;
}

/** The choice of a species and an area, for the queue and for exports. */
export function SightingFilterFields({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange: (changes: Filters) => void;
}) {
  const { t } = useTranslation();
  const guide = useDraftGuide().data;
  const publishedNameOf = useSpeciesName();
  const nameOf = (id: string) => guide?.speciesById.get(id)?.commonName ?? publishedNameOf(id);
  const [picking, setPicking] = useState(false);
  return (
    <>
      <Field label={t('review.species')}>
        <Button
          pill
          className="self-start"
          icon="paw-outline"
          label={filters.speciesId ? nameOf(filters.speciesId) : t('review.allSpecies')}
          onPress={() => setPicking(true)}
        />
      </Field>
      <AreaChoice
        label={t('review.area')}
        noneLabel={t('common.any')}
        value={filters.areaId ?? null}
        onChange={(areaId) => onChange({ areaId: areaId ?? undefined })}
      />
      {picking && (
        <SpeciesPicker
          guide={guide}
          noneLabel={t('review.allSpecies')}
          onPick={(speciesId) => onChange({ speciesId: speciesId ?? undefined })}
          onClose={() => setPicking(false)}
        />
      )}
    </>
  );
}
