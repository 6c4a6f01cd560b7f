import type { GuideMedia, GuideNote, GuideSpecies } from '@field-guide/core';
import { useTranslation } from 'react-i18next';

import { RangeMap } from '~/components/map/RangeMap';
import { Columns } from '~/components/ui/Columns';
import { Section } from '~/components/ui/Section';

import { PhotoCarousel } from './PhotoCarousel';
import {
  Climate,
  CulturalNotes,
  Description,
  Names,
  Sounds,
  Status,
  Tracks,
} from './SpeciesSections';

interface Props {
  species: GuideSpecies;
  media?: GuideMedia[];
  notes?: GuideNote[];
  stacked?: boolean;
}

export function SpeciesPage({ species, media = [], notes = [], stacked }: Props) {
  const { t } = useTranslation();
  return (
    <Columns
      stacked={stacked}
      first={
        <>
          <PhotoCarousel
            name={species.commonName}
            photos={media.filter(({ kind }) => kind === 'photo')}
          />
          <Names species={species} media={media} />
          <Description species={species} />
          <Sounds species={species} media={media} />
        </>
      }
      second={
        <>
          <Status species={species} />
          <Climate species={species} />
          <Section title={t('map.range')}>
            <RangeMap species={species} />
          </Section>
          <Tracks media={media} />
          <CulturalNotes notes={notes} />
        </>
      }
    />
  );
}
