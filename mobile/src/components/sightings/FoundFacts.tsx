import type { Sighting } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spellTemperature } from '~/components/climate/spellTemperature';
import { Tag } from '~/components/ui/Tag';
import { Text } from '~/components/ui/Text';
import { useGuide } from '~/hooks/device';

import { spellEvidence } from './spellEvidence';

/** What a report found, its author's guess and the water's temperature. */
export function FoundFacts({ sighting }: { sighting: Sighting }) {
  const { t } = useTranslation();
  const species = useGuide((guide) => guide.speciesById).get(sighting.speciesId ?? '');
  const { evidence, guess, waterTempC } = sighting;
  return (
    <>
      {evidence.length > 0 && (
        <View className="flex-row flex-wrap gap-1.5">
          {evidence.map((kind) => (
            <Tag key={kind} label={spellEvidence(kind, species?.group ?? sighting.group)} />
          ))}
        </View>
      )}
      {guess ? <Text color="body">{t('report.guessed', { guess })}</Text> : null}
      {waterTempC !== null && (
        <Text color="body">{t('report.water.was', { degrees: spellTemperature(waterTempC) })}</Text>
      )}
    </>
  );
}
