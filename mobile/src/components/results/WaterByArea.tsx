import type { Results } from '@field-guide/core/schemas/results';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spellFahrenheit, spellTemperature } from '~/components/climate/spellTemperature';
import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';

import { Hint } from './Hint';

const MARGIN_C = 1;

export function WaterByArea({ water }: Pick<Results, 'water'>) {
  const { t } = useTranslation();
  const coldest = Math.min(...water.map(({ lowestC }) => lowestC)) - MARGIN_C;
  const warmest = Math.max(...water.map(({ highestC }) => highestC)) + MARGIN_C;
  const across = (degrees: number) => `${(100 * degrees) / (warmest - coldest)}%` as const;
  return (
    <Section title={t('results.water.title')}>
      {water.map(({ area, readings, lowestC, meanC, highestC }, index) => (
        <View key={index} className="gap-1">
          <View className="flex-row flex-wrap justify-between gap-x-3">
            <Text size="sm" className="shrink font-medium">
              {area ?? t('results.water.elsewhere')}
            </Text>
            <Text size="sm">{spellTemperature(meanC)}</Text>
          </View>
          <View aria-hidden className="h-3 justify-center rounded-full bg-sunken">
            <View
              className="absolute h-1 rounded-full bg-accent-ink"
              style={{ left: across(lowestC - coldest), width: across(highestC - lowestC) }}
            />
            <View
              className="absolute -ml-1.5 h-3 w-3 rounded-full bg-accent-ink"
              style={{ left: across(meanC - coldest) }}
            />
          </View>
          <Hint>
            {t('results.water.span', {
              count: readings,
              lowest: spellFahrenheit(lowestC),
              highest: spellFahrenheit(highestC),
            })}
          </Hint>
        </View>
      ))}
      <Hint>{t(water.length > 0 ? 'results.water.hint' : 'results.water.none')}</Hint>
    </Section>
  );
}
