import type { WaterLimitMeasure } from '@field-guide/core';
import { toCelsius, waterComparisons } from '@field-guide/core/rules/waterFit';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EmptyState } from '~/components/ui/EmptyState';
import { Segments } from '~/components/ui/Segments';
import { Heading, Text } from '~/components/ui/Text';
import { useGuide } from '~/hooks/device';
import { useScreenfulFirst } from '~/hooks/useScreenfulFirst';

import { LimitRow } from './LimitRow';
import { scaleFor, withinScale } from './scale';
import { spellCelsius, spellFahrenheit } from './spellTemperature';
import { Tube } from './Tube';
import { WaterSuits } from './WaterSuits';

const COOL_STREAM_F = 59;

interface Props {
  firstMeasure?: WaterLimitMeasure;
  onOpen: (speciesId: string) => void;
}

export function Thermometer({ firstMeasure, onOpen }: Props) {
  const { t } = useTranslation();
  const comparisons = waterComparisons(useGuide((guide) => guide.species));
  const [chosen, setChosen] = useState(firstMeasure);
  const [slidTo, setSlidTo] = useState(COOL_STREAM_F);
  const drawn = useScreenfulFirst();
  const comparison = comparisons.find(({ measure }) => measure === chosen) ?? comparisons[0];
  if (!comparison) {
    return (
      <EmptyState
        icon="thermometer-outline"
        title={t('climate.water.none')}
        hint={t('climate.water.noneHint')}
      />
    );
  }
  const { measure, animals } = comparison;
  const scale = scaleFor(animals.map(({ limit }) => limit.celsius));
  const fahrenheit = withinScale(scale, slidTo);
  const celsius = toCelsius(fahrenheit);
  return (
    <View className="border-b border-line bg-surface">
      <View className="gap-1 px-4 pb-2 pt-3">
        <View className="flex-row items-center gap-3">
          <View className="flex-1">
            <Heading>{t('climate.water.title')}</Heading>
            <Text size="sm" color="muted">
              {t('climate.water.hint')}
            </Text>
          </View>
          <View className="min-w-20 items-end">
            <Text size="2xl" className="font-bold">
              {spellFahrenheit(celsius)}
            </Text>
            <Text size="sm" color="body">
              {spellCelsius(celsius)}
            </Text>
          </View>
        </View>
      </View>
      <Tube scale={scale} fahrenheit={fahrenheit} onChange={setSlidTo} />
      <View className="px-4 py-2">
        {comparisons.length > 1 && (
          <Segments
            label={t('climate.water.measure')}
            options={comparisons.map((each) => ({
              value: each.measure,
              label: t(`climate.measures.${each.measure}.name`),
            }))}
            value={measure}
            onChange={setChosen}
          />
        )}
        <Text size="sm" color="body">
          {t('climate.water.bars', { meaning: t(`climate.measures.${measure}.meaning`) })}
        </Text>
      </View>
      {animals.slice(0, drawn).map((animal) => (
        <LimitRow
          key={animal.species.id}
          {...animal}
          scale={scale}
          fahrenheit={fahrenheit}
          onPress={() => onOpen(animal.species.id)}
        />
      ))}
      <View className="border-t border-line p-4">
        <WaterSuits celsius={celsius} measure={measure} />
      </View>
    </View>
  );
}
