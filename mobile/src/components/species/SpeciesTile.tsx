import type { GuideMedia, GuideSpecies } from '@field-guide/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';

import { SpeciesThumbnail } from './SpeciesThumbnail';

interface Props {
  species: GuideSpecies;
  picture?: GuideMedia;
  onPress: () => void;
  children?: ReactNode;
}

/** A species as a picture over its name, as wide as its parent. */
export function SpeciesTile({ species, picture, onPress, children }: Props) {
  return (
    <Pressable role="button" onPress={onPress} className="grow rounded-xl p-1.5 active:bg-pressed">
      <SpeciesThumbnail wide speciesId={species.id} picture={picture} />
      <View className="px-0.5 pt-1.5">
        <Text size="sm" className="font-medium">
          {species.commonName}
        </Text>
        {children}
      </View>
    </Pressable>
  );
}
