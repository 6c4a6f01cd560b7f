import type { GuideMedia } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Pager } from '~/components/photos/Pager';
import { PhotoViewer } from '~/components/photos/PhotoViewer';
import { Icon } from '~/components/ui/Icon';
import { IconButton } from '~/components/ui/IconButton';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';
import { useAnnouncement } from '~/hooks/useAnnouncement';

import { SourceLine } from './SourceLine';
import { GuideImage } from './GuideImage';

export function PhotoCarousel({ name, photos }: { name: string; photos: GuideMedia[] }) {
  const { t } = useTranslation();
  const [wanted, setIndex] = useState(0);
  const [zoomed, setZoomed] = useState(false);
  const index = Math.min(wanted, photos.length - 1);
  const photo = photos[index];
  useAnnouncement(photo?.caption);
  if (!photo) return null;

  const pages = photos.map(({ id, file, thumbnail }, at) => (
    <Pressable
      key={id}
      role="button"
      aria-label={t('species.photo.open', { name, number: at + 1 })}
      onPress={() => setZoomed(true)}
      className="flex-1 active:opacity-80"
    >
      <GuideImage file={file} thumbnail={thumbnail} />
      <View className="absolute bottom-2 right-2 rounded-full bg-black/50 p-1.5">
        <Icon name="expand-outline" size={16} color="on-fill" />
      </View>
    </Pressable>
  ));
  return (
    <View className="border-b border-line bg-surface">
      <View className="aspect-[4/3] max-h-[420px] w-full bg-paper">
        <Pager index={index} onIndex={setIndex} pages={pages} />
      </View>
      {photos.length > 1 && (
        <View className="-mb-3 flex-row items-center justify-center">
          <IconButton
            icon="chevron-back"
            label={t('species.photo.previous')}
            disabled={index === 0}
            onPress={() => setIndex(index - 1)}
          />
          <Text size="sm" color="muted">
            {t('species.photo.place', { number: index + 1, total: photos.length })}
          </Text>
          <IconButton
            icon="chevron-forward"
            label={t('species.photo.next')}
            disabled={index === photos.length - 1}
            onPress={() => setIndex(index + 1)}
          />
        </View>
      )}
      <View aria-live="polite" className="gap-0.5 px-4 py-3">
        {photo.caption ? <Text size="sm">{photo.caption}</Text> : null}
        <SourceLine text={photo.credit} />
      </View>
      {zoomed && (
        <PhotoViewer title={name} caption={photo.caption} onClose={() => setZoomed(false)}>
          <GuideImage file={photo.file} thumbnail={photo.thumbnail} />
        </PhotoViewer>
      )}
    </View>
  );
}
