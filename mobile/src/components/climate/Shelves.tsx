import {
  CLIMATE_CAUSES,
  CLIMATE_LEVELS,
  type ClimateCause,
  type GuideSpecies,
} from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { ClimateMeter } from '~/components/species/ClimateMeter';
import { EmptyState } from '~/components/ui/EmptyState';
import { useGuide } from '~/hooks/device';

import type { AnimalSet } from './AnimalsSheet';
import { CauseIcon } from './parts';
import { Shelf } from './Shelf';

const HIGHEST_FIRST = [...CLIMATE_LEVELS].reverse();

interface Props {
  onSeeAll: (set: AnimalSet) => void;
}

/** Those whose greatest cause it is come first, and then the most sensitive. */
function touchedBy(cause: ClimateCause, all: GuideSpecies[]) {
  const place = (species: GuideSpecies) => species.climateCauses.indexOf(cause);
  const level = (species: GuideSpecies) => HIGHEST_FIRST.indexOf(species.climateSensitivity);
  return all
    .filter((species) => species.climateCauses.includes(cause))
    .sort((a, b) => Math.sign(place(a)) - Math.sign(place(b)) || level(a) - level(b));
}

export function CauseShelves({ onSeeAll }: Props) {
  const { t } = useTranslation();
  const all = useGuide((guide) => guide.species);
  if (all.every(({ climateCauses }) => climateCauses.length === 0)) {
    return (
      <EmptyState
        icon="partly-sunny-outline"
        title={t('climate.noCauses')}
        hint={t('climate.noCausesHint')}
      />
    );
  }
  return CLIMATE_CAUSES.map((cause) => (
    <Shelf
      key={cause}
      title={t(`climate.causes.${cause}`)}
      meaning={t(`climate.causeMeanings.${cause}`)}
      symbol={<CauseIcon cause={cause} />}
      animals={touchedBy(cause, all)}
      onSeeAll={onSeeAll}
    />
  ));
}

export function LevelShelves({ onSeeAll }: Props) {
  const { t } = useTranslation();
  const all = useGuide((guide) => guide.species);
  return HIGHEST_FIRST.map((level) => (
    <Shelf
      key={level}
      title={t('climate.level', { level: t(`common.climate.${level}`) })}
      meaning={t(`climate.levelMeanings.${level}`)}
      symbol={<ClimateMeter large level={level} />}
      animals={all.filter(({ climateSensitivity }) => climateSensitivity === level)}
      onSeeAll={onSeeAll}
    />
  ));
}
