import type { GuideSpecies } from '@field-guide/core';
import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SpeciesTile } from '~/components/species/SpeciesTile';
import { Icon } from '~/components/ui/Icon';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';
import { openSpecies } from '~/lib/navigation';
import { useTheme } from '~/theme/theme';

import type { AnimalSet } from './AnimalsSheet';
import { OutlookTag } from './parts';

interface Props extends AnimalSet {
  meaning: string;
  symbol: ReactNode;
  onSeeAll: (set: AnimalSet) => void;
}

function Tile({ species }: { species: GuideSpecies }) {
  return (
    <SpeciesTile species={species} onPress={() => openSpecies(species.id)}>
      <OutlookTag outlook={species.climateOutlook} />
    </SpeciesTile>
  );
}

/** The first few animals of a cause or a level, under a heading that leads to them all. */
export function Shelf({ title, meaning, symbol, animals, onSeeAll }: Props) {
  const { t } = useTranslation();
  const { cramped } = useTheme();
  if (animals.length === 0) return null;
  return (
    <View className="border-b border-line bg-surface pb-2">
      <Pressable
        role="button"
        onPress={() => onSeeAll({ title, animals })}
        className="flex-row items-center gap-3 px-4 pb-1.5 pt-3 active:bg-pressed"
      >
        {symbol}
        <View className="flex-1">
          <View className="flex-row items-center">
            <Text className="flex-1 font-semibold">{title}</Text>
            <Text size="sm" color="accent-ink" className="font-medium">
              {t('climate.seeAll', { n: animals.length })}
            </Text>
            <Icon name="chevron-forward" size={16} color="accent-ink" />
          </View>
          <Text size="sm" color="muted">
            {meaning}
          </Text>
        </View>
      </Pressable>
      <View className="flex-row px-2.5">
        {animals.slice(0, cramped ? 2 : 3).map((species) => (
          <View key={species.id} className={cramped ? 'w-1/2' : 'w-1/3'}>
            <Tile species={species} />
          </View>
        ))}
      </View>
    </View>
  );
}
