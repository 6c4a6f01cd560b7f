import type { GuideMedia, GuideNote, GuideSpecies } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { RangeMap } from '~/components/map/RangeMap';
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
  twoColumns?: boolean;
}

export function SpeciesPage({ species, media = [], notes = [], twoColumns }: Props) {
  const { t } = useTranslation();
  const column = twoColumns ? 'flex-1 border-x border-line bg-surface' : '';
  return (
    <View className={twoColumns ? 'w-full max-w-6xl grow flex-row gap-4 self-center px-4' : ''}>
      <View className={column}>
        <PhotoCarousel
          name={species.commonName}
          photos={media.filter(({ kind }) => kind === 'photo')}
        />
        <Names species={species} media={media} />
        <Description species={species} />
        <Sounds species={species} media={media} />
      </View>
      <View className={column}>
        <Status species={species} />
        <Climate species={species} />
        <Section title={t('map.range')}>
          <RangeMap species={species} />
        </Section>
        <Tracks media={media} />
        <CulturalNotes notes={notes} />
      </View>
    </View>
  );
}
