import { waterLimitOf, type GuideSpecies, type WaterLimit } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ClimateMeter } from '~/components/species/ClimateMeter';
import { SourceLine } from '~/components/species/SourceLine';
import { Button } from '~/components/ui/Button';
import { Icon } from '~/components/ui/Icon';
import { Section } from '~/components/ui/Section';
import { Sheet } from '~/components/ui/Sheet';
import { Heading, Text } from '~/components/ui/Text';
import { openSpecies } from '~/lib/navigation';

import { CauseIcon, OutlookTag } from './parts';
import { spellTemperature } from './spellTemperature';
import { Thermometer } from './Thermometer';

function Limit({ limit, speciesId }: { limit: WaterLimit; speciesId: string }) {
  const { t } = useTranslation();
  const [comparing, setComparing] = useState(false);
  function open(id: string) {
    setComparing(false);
    if (id !== speciesId) openSpecies(id);
  }
  return (
    <View className="gap-1 rounded-xl border border-line p-3">
      <Heading level={3}>
        {t('climate.water.limit', { temperature: spellTemperature(limit.celsius) })}
      </Heading>
      <Text size="sm" color="body">
        {t('climate.water.thisIs', { meaning: t(`climate.measures.${limit.measure}.meaning`) })}
      </Text>
      <SourceLine text={limit.source} />
      <Button
        icon="thermometer-outline"
        label={t('climate.water.compare')}
        className="mt-1"
        onPress={() => setComparing(true)}
      />
      {comparing && (
        <Sheet tall title={t('climate.views.water')} onClose={() => setComparing(false)}>
          <ScrollView>
            <Thermometer firstMeasure={limit.measure} onOpen={open} />
          </ScrollView>
        </Sheet>
      )}
    </View>
  );
}

function WhatHelps({ text }: { text: string }) {
  const { t } = useTranslation();
  return (
    <View className="gap-1 rounded-xl bg-good-soft p-3">
      <View className="flex-row items-center gap-2">
        <Icon name="leaf-outline" color="good-ink" />
        <Heading level={3} color="good-ink">
          {t('climate.help')}
        </Heading>
      </View>
      <Text color="body">{text}</Text>
    </View>
  );
}

export function ClimateSection({ species }: { species: GuideSpecies }) {
  const { t } = useTranslation();
  const { climateSensitivity, climateNote, climateCauses, climateOutlook, climateHelp } = species;
  const limit = waterLimitOf(species);
  return (
    <Section title={t('species.climate.title')}>
      <View className="flex-row flex-wrap items-end gap-3">
        <ClimateMeter large level={climateSensitivity} />
        <Text size="lg" className="grow font-semibold">
          {t(`common.climate.${climateSensitivity}`)}
        </Text>
        <OutlookTag outlook={climateOutlook} />
      </View>
      {climateNote ? <Text color="body">{climateNote}</Text> : null}
      {climateCauses.map((cause) => (
        <View key={cause} className="flex-row items-center gap-3">
          <CauseIcon cause={cause} />
          <View className="flex-1">
            <Text className="font-medium">{t(`climate.causes.${cause}`)}</Text>
            <Text size="sm" color="muted">
              {t(`climate.causeMeanings.${cause}`)}
            </Text>
          </View>
        </View>
      ))}
      {limit && <Limit limit={limit} speciesId={species.id} />}
      {climateHelp ? <WhatHelps text={climateHelp} /> : null}
    </Section>
  );
}
