import { findLookAlike, type GuideSpecies } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { SpeciesThumbnail } from '~/components/species/SpeciesThumbnail';
import { Icon } from '~/components/ui/Icon';
import { Row } from '~/components/ui/Row';
import { ListHeading } from '~/components/ui/Section';

interface Props {
  species: GuideSpecies;
  all: GuideSpecies[];
  onPick: (speciesId: string) => void;
}

/** What a species is mistaken for. A tap on one that is in the guide corrects the report to it. */
export function LookAlikeRows({ species, all, onPick }: Props) {
  const { t } = useTranslation();
  if (species.lookAlikes.length === 0) return null;
  return (
    <>
      <ListHeading title={t('review.aids.lookAlikes.title')} />
      {species.lookAlikes.map(({ name, difference }) => {
        const other = findLookAlike(all, name);
        return other ? (
          <Row
            key={name}
            leading={<SpeciesThumbnail speciesId={other.id} />}
            title={t('review.aids.lookAlikes.change', { name: other.commonName })}
            detail={difference}
            trailing={<Icon name="swap-horizontal-outline" color="accent-ink" />}
            onPress={() => onPick(other.id)}
          />
        ) : (
          <Row
            key={name}
            title={t('speciesPage.lookAlikes.outside', { name })}
            detail={difference}
          />
        );
      })}
    </>
  );
}
