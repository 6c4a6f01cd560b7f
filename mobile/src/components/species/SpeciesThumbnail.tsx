import type { GuideMedia } from '@field-guide/core';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { useGuide } from '~/hooks/device';

import { GuideImage } from './GuideImage';

interface Props {
  speciesId: string | null;
  /** In place of the species' first picture. */
  picture?: GuideMedia;
  /** As wide as its parent, for which a thumbnail is too coarse. */
  wide?: boolean;
}

export function SpeciesThumbnail({ speciesId, picture, wide }: Props) {
  const first = useGuide((guide) =>
    guide.mediaBySpecies.get(speciesId ?? '')?.find(({ kind }) => kind === 'photo'),
  );
  const { file, thumbnail } = picture ?? first ?? {};
  const shown = wide ? file : thumbnail;
  return (
    <View
      aria-hidden
      className={`items-center justify-center overflow-hidden rounded-lg ${wide ? 'aspect-[4/3] w-full' : 'h-14 w-14'} ${shown ? 'bg-paper' : 'bg-sunken'}`}
    >
      {shown ? (
        <View className="absolute inset-0">
          <GuideImage file={shown} thumbnail={wide ? thumbnail : null} />
        </View>
      ) : (
        <Icon name={speciesId ? 'paw-outline' : 'help'} size={24} />
      )}
    </View>
  );
}
