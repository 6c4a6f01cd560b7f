import type { GuideMedia, GuideNote, GuideRange, GuideSpecies } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ClimateSection } from '~/components/climate/ClimateSection';
import { RangeMap } from '~/components/map/RangeMap';
import { Columns } from '~/components/ui/Columns';
import { JumpScroll, JumpTarget } from '~/components/ui/JumpScroll';
import { Section } from '~/components/ui/Section';

import { DangerNotice } from './Danger';
import { Facts } from './Facts';
import { LookAlikes } from './LookAlikes';
import { MonthStrip } from './MonthStrip';
import { PhotoCarousel } from './PhotoCarousel';
import { CulturalNotes, Description, Names, Sounds, Sources, Status } from './SpeciesSections';
import { Tracks } from './Tracks';

interface Props {
  species: GuideSpecies;
  media?: GuideMedia[];
  notes?: GuideNote[];
  ranges?: GuideRange[];
  /** The picture to open at, such as the hen's. */
  pictureId?: string;
  stacked?: boolean;
}

export function SpeciesPage({
  species,
  media = [],
  notes = [],
  ranges,
  pictureId,
  stacked,
}: Props) {
  const { t } = useTranslation();
  const photos = media.filter(({ kind }) => kind === 'photo');
  const [shownId, setShownId] = useState(pictureId);
  const index = Math.max(
    0,
    photos.findIndex(({ id }) => id === shownId),
  );
  return (
    <JumpScroll>
      <Columns
        stacked={stacked}
        first={
          <>
            <DangerNotice species={species} />
            <PhotoCarousel
              species={species}
              photos={photos}
              index={index}
              onIndex={(at) => setShownId(photos[at]?.id)}
            />
            <Facts species={species} />
            <Names species={species} media={media} />
            <JumpTarget name="about">
              <Description species={species} />
            </JumpTarget>
            <Sounds species={species} media={media} />
          </>
        }
        second={
          <>
            <LookAlikes species={species} picture={photos[index]} />
            <JumpTarget name="months">
              <MonthStrip species={species} />
            </JumpTarget>
            <JumpTarget name="status">
              <Status species={species} />
            </JumpTarget>
            <JumpTarget name="climate">
              <ClimateSection species={species} />
            </JumpTarget>
            <Section title={t('map.range')}>
              <RangeMap species={species} ranges={ranges} />
            </Section>
            <Tracks media={media} traits={species.traits} />
            <CulturalNotes notes={notes} />
            <Sources species={species} media={media} />
          </>
        }
      />
    </JumpScroll>
  );
}
