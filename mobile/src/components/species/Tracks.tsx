import type { GuideMedia, Trait } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pressable } from '~/components/ui/Pressable';
import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';

import { Paragraph } from './Paragraph';
import { PetFigure } from './PetFigure';
import { PET_PRINTS } from './petPrints';
import { PictureViewer } from './PictureViewer';
import { isPrint, isTrail, spellTrackPart, spellTrackSize, TrackPicture } from './TrackPicture';

/** Two prints fit side by side on a small phone. */
const SIDES = { alone: 176, paired: 140, least: 56 };

function TrackFigure({ track, side }: { track: GuideMedia; side: number }) {
  const { t } = useTranslation();
  const [zoomed, setZoomed] = useState(false);
  const name = spellTrackPart(track) || t('species.tracks.picture');
  return (
    <>
      <Pressable
        role="button"
        onPress={() => setZoomed(true)}
        className="max-w-full active:opacity-80"
      >
        <TrackPicture track={track} side={side} />
        <Text size="sm" className="mt-1 font-semibold">
          {name}
        </Text>
        {track.trackSizeMm !== null && (
          <Text size="sm" color="body">
            {spellTrackSize(track.trackSizeMm)}
          </Text>
        )}
      </Pressable>
      {zoomed && <PictureViewer title={name} picture={track} onClose={() => setZoomed(false)} />}
    </>
  );
}

/** The feet at one scale, and then the trail that they leave. */
export function Tracks({ media, traits }: { media: GuideMedia[]; traits: Trait[] }) {
  const { t } = useTranslation();
  const isHind = (print: GuideMedia) => Number(print.trackPart === 'hind');
  const prints = media.filter(isPrint).sort((a, b) => isHind(a) - isHind(b));
  const trails = media.filter(isTrail);
  if (prints.length + trails.length === 0) return null;

  const pets = PET_PRINTS.filter(({ shape }) => prints.length > 0 && traits.includes(shape));
  const longest = Math.max(...[...prints, ...pets].map(({ trackSizeMm }) => trackSizeMm ?? 0));
  const largestSide = prints.length > 1 ? SIDES.paired : SIDES.alone;
  const sideOf = ({ trackSizeMm: mm }: Pick<GuideMedia, 'trackSizeMm'>) =>
    mm ? Math.max(SIDES.least, (largestSide * mm) / longest) : largestSide;
  const gaits = new Set([...prints, ...trails].map(({ gaitNote }) => gaitNote).filter(Boolean));
  return (
    <Section title={t('species.tracks.title')}>
      <View className="flex-row flex-wrap items-end gap-3">
        {prints.map((print) => (
          <TrackFigure key={print.id} track={print} side={sideOf(print)} />
        ))}
      </View>
      {prints.map(({ id, caption }) => (
        <Paragraph key={id} text={caption} />
      ))}
      {trails.map((trail) => (
        <View key={trail.id} className="flex-row flex-wrap gap-3">
          <TrackFigure track={trail} side={SIDES.paired} />
          <View className="shrink grow basis-36">
            <Paragraph text={trail.caption} />
          </View>
        </View>
      ))}
      {gaits.size > 0 && <Paragraph text={[t('species.tracks.gait'), ...gaits].join(' ')} />}
      {pets.map((print) => (
        <View key={print.pet} className="flex-row flex-wrap items-center gap-3">
          <PetFigure print={print} side={sideOf(print)} />
          <View className="shrink grow basis-36">
            <Paragraph text={t(`speciesPage.pets.${print.pet}.caption`)} />
          </View>
        </View>
      ))}
    </Section>
  );
}
