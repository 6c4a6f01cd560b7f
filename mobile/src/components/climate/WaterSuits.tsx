import type { WaterLimitMeasure } from '@field-guide/core';
import { animalsByFit, WATER_FITS, waterComparisons } from '@field-guide/core/rules/waterFit';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { SourceLine } from '~/components/species/SourceLine';
import { Notice } from '~/components/ui/Notice';
import { useGuide } from '~/hooks/device';

import { FIT_LOOKS } from './symbols';

interface Props {
  celsius: number;
  /** By default, the measure that the most animals have. */
  measure?: WaterLimitMeasure;
}

/** Which animals water this warm would suit. Nothing, in a guide with no water limits. */
export function WaterSuits({ celsius, measure }: Props) {
  const { t } = useTranslation();
  const comparisons = waterComparisons(useGuide((guide) => guide.species));
  const comparison = comparisons.find((each) => !measure || each.measure === measure);
  if (!comparison) return null;
  const byFit = animalsByFit(comparison, celsius);
  return (
    <View className="gap-2">
      {WATER_FITS.filter((fit) => byFit[fit].length > 0).map((fit) => (
        <Notice
          key={fit}
          {...FIT_LOOKS[fit]}
          message={t(`climate.water.suits.${fit}`, {
            names: byFit[fit].map(({ commonName }) => commonName).join(', '),
          })}
        />
      ))}
      <SourceLine
        text={t('climate.water.judgedBy', {
          meaning: t(`climate.measures.${comparison.measure}.meaning`),
        })}
      />
    </View>
  );
}
