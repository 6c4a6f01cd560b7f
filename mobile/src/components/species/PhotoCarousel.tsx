import type { GuideMedia, GuideSpecies } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, useWindowDimensions, View } from 'react-native';

import { Pager } from '~/components/photos/Pager';
import { IconButton } from '~/components/ui/IconButton';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';
import { usePreferences } from '~/hooks/device';
import { useAnnouncement } from '~/hooks/useAnnouncement';
import { clamp } from '~/lib/map/camera';
import { pressOnSpace } from '~/lib/spaceKey';

import { GuideImage } from './GuideImage';
import { MarkedPicture } from './MarkedPicture';
import { MarksButton, PictureViewer } from './PictureViewer';

/** What the rest of the page's first screen needs of the window's height. */
const ROOM = { barsAndFacts: 350, danger: 110 };
const HEIGHT = { least: 180, most: 420 };

interface Props {
  species: GuideSpecies;
  photos: GuideMedia[];
  index: number;
  onIndex: (index: number) => void;
}

function PhotoChoices({ photos, index, onIndex }: Omit<Props, 'species'>) {
  const { t } = useTranslation();
  return (
    <ScrollView horizontal showsHorizontalScrollIndicator={false} className="flex-1">
      <View
        role="radiogroup"
        aria-label={t('speciesPage.photo.choices')}
        className="flex-row gap-1"
      >
        {photos.map(({ id, file, thumbnail, form }, at) => (
          <Pressable
            key={id}
            role="radio"
            aria-label={form || t('speciesPage.photo.numbered', { number: at + 1 })}
            aria-checked={at === index}
            onPress={() => onIndex(at)}
            {...pressOnSpace(() => onIndex(at))}
            className={`h-11 w-14 rounded-lg border-2 p-px active:opacity-70 ${at === index ? 'border-accent-ink' : 'border-transparent'}`}
          >
            <View className="flex-1 overflow-hidden rounded-md bg-paper">
              <GuideImage file={thumbnail ?? file} />
            </View>
          </Pressable>
        ))}
      </View>
    </ScrollView>
  );
}

export function PhotoCarousel({ species, photos, index, onIndex }: Props) {
  const { t } = useTranslation();
  const { marksShown } = usePreferences();
  const [zoomed, setZoomed] = useState(false);
  const room =
    useWindowDimensions().height - ROOM.barsAndFacts - (species.danger ? ROOM.danger : 0);
  const photo = photos[index];
  useAnnouncement(photo?.caption);
  if (!photo) return null;

  const name = species.commonName;
  const pages = photos.map((picture, at) => {
    const labels = picture.marks.map(({ label }) => label).join('; ');
    const spoken = [
      picture.form ? `${name}, ${picture.form}` : name,
      t('speciesPage.photo.numbered', { number: at + 1 }),
      labels && t('speciesPage.marks.spoken', { labels }),
      t('speciesPage.photo.open'),
    ];
    return (
      <Pressable
        key={picture.id}
        role="button"
        aria-label={spoken.filter(Boolean).join('. ')}
        onPress={() => setZoomed(true)}
        className="flex-1 active:opacity-80"
      >
        <MarkedPicture picture={picture} marked={marksShown} />
      </Pressable>
    );
  });
  const caption = (
    <Text aria-live="polite" size="sm" className="shrink grow">
      {photo.caption}
    </Text>
  );
  const hasChoices = photos.length > 1;
  return (
    <View className="border-b border-line bg-surface">
      <View
        className="aspect-[4/3] w-full bg-paper"
        style={{ maxHeight: clamp(room, HEIGHT.least, HEIGHT.most) }}
      >
        <Pager index={index} onIndex={onIndex} pages={pages} />
      </View>
      <View className={`flex-row items-center pr-1 ${hasChoices ? 'pl-3 pt-1' : 'py-2 pl-4'}`}>
        {hasChoices ? <PhotoChoices photos={photos} index={index} onIndex={onIndex} /> : caption}
        <MarksButton picture={photo} />
        {hasChoices && (
          <IconButton
            icon="expand-outline"
            label={t('speciesPage.photo.enlarge')}
            onPress={() => setZoomed(true)}
          />
        )}
      </View>
      {hasChoices && photo.caption ? <View className="px-4 pb-2 pt-1">{caption}</View> : null}
      {zoomed && <PictureViewer title={name} picture={photo} onClose={() => setZoomed(false)} />}
    </View>
  );
}
