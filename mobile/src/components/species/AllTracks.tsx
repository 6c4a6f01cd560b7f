import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '~/components/ui/EmptyState';
import { Pressable } from '~/components/ui/Pressable';
import { Segments } from '~/components/ui/Segments';
import { Text } from '~/components/ui/Text';
import { useGuide } from '~/hooks/device';
import { openSpecies } from '~/lib/navigation';

import { PetFigure } from './PetFigure';
import { PET_PRINTS } from './petPrints';
import { isPrint, isTrail, spellTrackPart, spellTrackSize, TrackPicture } from './TrackPicture';

const LARGEST_SIDE = 290;
const UNMEASURED_SIDE = 132;
const TILE =
  'max-w-full grow items-center justify-end rounded-xl border border-line bg-surface p-2.5';

/** Every track at one scale, smallest first, for a student who has the print and not the animal. */
export function AllTracks() {
  const { t } = useTranslation();
  const media = useGuide((guide) => guide.media);
  const speciesById = useGuide((guide) => guide.speciesById);
  const [wantsTrails, setWantsTrails] = useState(false);
  const [hasPrints, hasTrails] = [media.some(isPrint), media.some(isTrail)];
  const showsTrails = hasTrails && (wantsTrails || !hasPrints);
  const pets = hasPrints && !showsTrails ? PET_PRINTS : [];
  const tracks = [...media.filter(showsTrails ? isTrail : isPrint), ...pets].sort(
    (a, b) => (a.trackSizeMm ?? Infinity) - (b.trackSizeMm ?? Infinity),
  );
  const longest = Math.max(...tracks.map(({ trackSizeMm }) => trackSizeMm ?? 0));
  if (tracks.length === 0)
    return <EmptyState icon="footsteps-outline" title={t('species.tracks.none')} />;

  return (
    <View className="gap-3 p-4">
      {hasPrints && hasTrails && (
        <Segments
          label={t('species.tracks.title')}
          options={[
            { value: false, label: t('speciesPage.allTracks.prints') },
            { value: true, label: t('speciesPage.allTracks.trails') },
          ]}
          value={showsTrails}
          onChange={setWantsTrails}
        />
      )}
      <Text size="sm" color="body">
        {t(showsTrails ? 'speciesPage.allTracks.trailsHint' : 'species.tracks.hint')}
      </Text>
      <View className="flex-row flex-wrap gap-2">
        {tracks.map((track) => {
          if ('pet' in track) {
            return (
              <View key={track.pet} className={TILE}>
                <PetFigure print={track} side={(LARGEST_SIDE * track.trackSizeMm) / longest} />
              </View>
            );
          }
          const species = speciesById.get(track.speciesId ?? '');
          const size = track.trackSizeMm;
          return (
            species && (
              <Pressable
                key={track.id}
                role="button"
                onPress={() => openSpecies(species.id)}
                className={`${TILE} active:bg-pressed`}
              >
                <TrackPicture
                  track={track}
                  side={size ? (LARGEST_SIDE * size) / longest : UNMEASURED_SIDE}
                />
                <Text size="sm" className="mt-2 text-center font-semibold">
                  {species.commonName}
                </Text>
                {!showsTrails && track.trackPart && (
                  <Text size="xs" color="body">
                    {spellTrackPart(track)}
                  </Text>
                )}
                <Text size="xs" color="muted">
                  {size ? spellTrackSize(size) : t('species.tracks.unmeasured')}
                </Text>
              </Pressable>
            )
          );
        })}
      </View>
    </View>
  );
}
