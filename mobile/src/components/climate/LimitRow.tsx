import type { GuideSpecies, WaterLimit } from '@field-guide/core';
import { toCelsius, toFahrenheit, waterFit } from '@field-guide/core/rules/waterFit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SourceLine } from '~/components/species/SourceLine';
import { SpeciesThumbnail } from '~/components/species/SpeciesThumbnail';
import { Icon } from '~/components/ui/Icon';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';
import { TONES } from '~/components/ui/tones';

import { placeOn, type Scale } from './scale';
import { spellTemperature } from './spellTemperature';
import { FIT_LOOKS } from './symbols';

const BAR_FILLS = { over: 'bg-bad-ink', near: 'bg-warn-ink', under: 'bg-good-ink' };

interface Props {
  species: GuideSpecies;
  limit: WaterLimit;
  scale: Scale;
  fahrenheit: number;
  onPress: () => void;
}

/** A bar as long as the animal's limit, crossed by a line at the water's temperature. */
export function LimitRow({ species, limit, scale, fahrenheit, onPress }: Props) {
  const { t } = useTranslation();
  const fit = waterFit(toCelsius(fahrenheit), limit.celsius);
  const { icon, tone } = FIT_LOOKS[fit];
  const { ink } = TONES[tone];
  return (
    <Pressable
      role="button"
      onPress={onPress}
      className="flex-row gap-3 border-t border-line py-2.5 pl-4 pr-8 active:bg-pressed"
    >
      <SpeciesThumbnail speciesId={species.id} />
      <View className="flex-1">
        <Text className="font-medium">{species.commonName}</Text>
        <View className="h-4 justify-center">
          <View className="h-2 rounded-full bg-sunken" />
          <View
            className={`absolute h-2 rounded-full ${BAR_FILLS[fit]}`}
            style={{ width: placeOn(scale, toFahrenheit(limit.celsius)) }}
          />
          <View
            className="absolute -ml-[3px] h-4 w-1.5 rounded-full border border-surface bg-ink"
            style={{ left: placeOn(scale, fahrenheit) }}
          />
        </View>
        <View className="flex-row flex-wrap items-center gap-x-1">
          <Icon name={icon} size={16} color={ink} />
          <Text size="sm" color={ink} className="grow font-semibold">
            {t(`climate.water.fits.${fit}`)}
          </Text>
          <Text size="xs" color="body">
            {spellTemperature(limit.celsius)}
          </Text>
        </View>
        <SourceLine text={limit.source} />
      </View>
    </Pressable>
  );
}
