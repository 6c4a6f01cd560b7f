import { toCelsius } from '@field-guide/core/rules/waterFit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Icon } from '~/components/ui/Icon';
import { Text } from '~/components/ui/Text';

import { celsiusTicks, fahrenheitTicks, placeOn, type Scale, type Tick } from './scale';
import { spellTemperature } from './spellTemperature';
import { useSlider } from './useSlider';

function Ticks({ scale, ticks }: { scale: Scale; ticks: Tick[] }) {
  return (
    <View aria-hidden className="h-5 justify-center">
      {ticks.map(({ degrees, fahrenheit }) => (
        <Text
          key={degrees}
          size="xs"
          color="muted"
          className="absolute -ml-5 w-10 text-center"
          style={{ left: placeOn(scale, fahrenheit) }}
        >
          {degrees}
        </Text>
      ))}
    </View>
  );
}

interface Props {
  scale: Scale;
  fahrenheit: number;
  onChange: (fahrenheit: number) => void;
}

/** The bulb stands over the animals' pictures, so that the tube and their bars share a scale. */
export function Tube({ scale, fahrenheit, onChange }: Props) {
  const { t } = useTranslation();
  const slider = useSlider(scale, fahrenheit, onChange);
  const place = placeOn(scale, fahrenheit);
  return (
    <View className="flex-row gap-3 pl-4 pr-8">
      <View aria-hidden className="w-14 justify-between">
        <View className="absolute -right-3 bottom-0 left-0 top-0 flex-row items-center">
          <View className="h-9 w-9 rounded-full bg-accent" />
          <View className="-ml-1 h-4 flex-1 bg-accent" />
        </View>
        {(['fahrenheit', 'celsius'] as const).map((unit) => (
          <Text key={unit} size="xs" color="muted" className="w-9 text-center font-semibold">
            {t(`climate.water.units.${unit}`)}
          </Text>
        ))}
      </View>
      <View className="flex-1">
        <Ticks scale={scale} ticks={fahrenheitTicks(scale)} />
        <View
          {...slider}
          aria-label={t('climate.water.slider')}
          aria-valuetext={spellTemperature(toCelsius(fahrenheit))}
        >
          <View aria-hidden className="pointer-events-none h-11 justify-center">
            <View className="-mr-2 h-4 rounded-r-full border border-l-0 border-edge bg-sunken" />
            <View className="absolute h-4 bg-accent" style={{ width: place }} />
            <View
              className="absolute -ml-5 h-10 w-10 items-center justify-center rounded-full border-2 border-accent-ink bg-surface"
              style={{ left: place }}
            >
              <Icon name="code" size={18} color="accent-ink" />
            </View>
          </View>
        </View>
        <Ticks scale={scale} ticks={celsiusTicks(scale)} />
      </View>
    </View>
  );
}
