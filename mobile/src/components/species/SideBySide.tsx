import type { GuideMedia, GuideSpecies } from '@field-guide/core';
import type { ReactNode } from 'react';
import { View } from 'react-native';

import { Heading, Text } from '~/components/ui/Text';

import { LocalTags } from './LocalTags';
import { SpeciesThumbnail } from './SpeciesThumbnail';
import { spellLength, spellMonths } from './spellFacts';

export interface Pictured {
  species: GuideSpecies;
  picture: GuideMedia | undefined;
}

export function Side({ species, picture }: Pictured) {
  return (
    <View className="gap-1">
      <SpeciesThumbnail wide speciesId={species.id} picture={picture} />
      <Heading level={3} size="sm">
        {[species.commonName, picture?.form].filter(Boolean).join(' · ')}
      </Heading>
      {picture?.marks.map(({ label }, index) => (
        <Text key={index} size="sm" color="body">
          {`• ${label}`}
        </Text>
      ))}
      {species.lengthCm !== null && (
        <Text size="xs" color="muted">
          {spellLength(species)}
        </Text>
      )}
      {species.months.length > 0 && (
        <Text size="xs" color="muted">
          {spellMonths(species.months, 'MMM')}
        </Text>
      )}
      <LocalTags species={species} />
    </View>
  );
}

interface Props {
  left: ReactNode;
  right: ReactNode;
  /** How to tell them apart. */
  difference?: string;
}

/** Two animals, each usually a `Side`. */
export function SideBySide({ left, right, difference }: Props) {
  return (
    <View className="gap-3">
      <View className="flex-row gap-3">
        <View className="flex-1 gap-1">{left}</View>
        <View className="flex-1 gap-1">{right}</View>
      </View>
      {difference ? (
        <View className="rounded-xl bg-accent-soft px-3 py-2.5">
          <Text>{difference}</Text>
        </View>
      ) : null}
    </View>
  );
}
