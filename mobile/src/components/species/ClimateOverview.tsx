import { CLIMATE_LEVELS, GROUPS, type ClimateLevel, type Group } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, View } from 'react-native';

import { Pressable } from '~/components/ui/Pressable';
import { Row } from '~/components/ui/Row';
import { ListHeading, Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useGuide } from '~/hooks/device';
import { openSpecies } from '~/lib/navigation';
import { pressOnSpace } from '~/lib/spaceKey';

import { ClimateMeter } from './ClimateMeter';
import { SpeciesThumbnail } from './SpeciesThumbnail';

interface Choice {
  group: Group | null;
  level: ClimateLevel;
}

function Count({
  count,
  name,
  selected,
  onPress,
}: {
  count: number;
  name: string;
  selected: boolean;
  onPress: () => void;
}) {
  return (
    <Pressable
      role="radio"
      aria-label={name}
      aria-checked={selected}
      onPress={onPress}
      {...pressOnSpace(onPress)}
      className={`min-h-11 flex-1 items-center justify-center rounded-lg active:opacity-70 ${selected ? 'bg-accent' : count > 0 ? 'bg-accent-soft' : 'bg-sunken'}`}
    >
      <Text color={selected ? 'on-fill' : count > 0 ? 'ink' : 'muted'} className="font-semibold">
        {count}
      </Text>
    </Pressable>
  );
}

/** The five groups by level. Choosing a count lists its species with their reasons. */
export function ClimateOverview() {
  const { t } = useTranslation();
  const all = useGuide((guide) => guide.species);
  const [chosen, setChosen] = useState<Choice>({ group: null, level: 'high' });
  const speciesOf = ({ group, level }: Choice) =>
    all.filter(
      (species) => species.climateSensitivity === level && (!group || species.group === group),
    );
  const groupName = (group: Group | null) =>
    group ? t(`common.groups.${group}`) : t('species.climate.all');
  const nameOf = (choice: Choice) =>
    t('species.climate.cell', {
      group: groupName(choice.group),
      level: t(`common.climate.${choice.level}`),
      n: speciesOf(choice).length,
    });

  const table = (
    <>
      <Section>
        <Text color="body">{t('species.climate.intro')}</Text>
        <View role="radiogroup" aria-label={t('species.climate.title')} className="gap-1.5">
          <View className="flex-row gap-1.5">
            <View className="flex-[1.5]" />
            {CLIMATE_LEVELS.map((level) => (
              <View key={level} className="flex-1 items-center">
                <ClimateMeter level={level} />
                <Text size="xs" color="body" numberOfLines={1}>
                  {t(`common.climate.${level}`)}
                </Text>
              </View>
            ))}
          </View>
          {[...GROUPS, null].map((group) => (
            <View key={group} className="flex-row items-center gap-1.5">
              <Text size="sm" className="flex-[1.5] font-medium">
                {groupName(group)}
              </Text>
              {CLIMATE_LEVELS.map((level) => (
                <Count
                  key={level}
                  count={speciesOf({ group, level }).length}
                  name={nameOf({ group, level })}
                  selected={group === chosen.group && level === chosen.level}
                  onPress={() => setChosen({ group, level })}
                />
              ))}
            </View>
          ))}
        </View>
      </Section>
      <ListHeading title={nameOf(chosen)} />
    </>
  );
  return (
    <FlatList
      data={speciesOf(chosen)}
      keyExtractor={({ id }) => id}
      ListHeaderComponent={table}
      renderItem={({ item }) => (
        <Row
          leading={<SpeciesThumbnail speciesId={item.id} />}
          title={item.commonName}
          detail={item.climateNote}
          onPress={() => openSpecies(item.id)}
        />
      )}
    />
  );
}
