import {
  pointOf,
  type Geometry,
  type GuideRange,
  type GuideSpecies,
  type Sighting,
} from '@field-guide/core';
import { isOutOfSeason, isOutsideLocalRange } from '@field-guide/core/rules/reviewHints';
import { useTranslation } from 'react-i18next';

import { spellMonths } from '~/components/species/spellFacts';
import { Notice } from '~/components/ui/Notice';
import { useGuide, useGuideJsons } from '~/hooks/device';

interface Props {
  sighting: Sighting;
  species: GuideSpecies;
  ranges?: GuideRange[];
}

/** Where a report disagrees with the guide. */
export function Doubts({ sighting, species, ranges = [] }: Props) {
  const { t } = useTranslation();
  const timeZone = useGuide((guide) => guide.settings.timeZone);
  const files = ranges.filter(({ kind }) => kind === 'local').map(({ shapeFile }) => shapeFile);
  const local = useGuideJsons<{ geometry: Geometry }>(files).data?.map(({ geometry }) => geometry);
  const point = pointOf(sighting);
  return (
    <>
      {isOutOfSeason(species.months, sighting.observedAt, timeZone) && (
        <Notice
          tone="warn"
          icon="calendar-outline"
          message={t('review.aids.outOfSeason', { months: spellMonths(species.months, 'MMM') })}
        />
      )}
      {local && point && isOutsideLocalRange(local, point) && (
        <Notice tone="warn" icon="map-outline" message={t('review.aids.outsideLocalRange')} />
      )}
    </>
  );
}
