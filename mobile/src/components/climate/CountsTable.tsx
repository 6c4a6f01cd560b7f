import { CLIMATE_LEVELS, GROUPS, type ClimateLevel, type Group } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ClimateMeter } from '~/components/species/ClimateMeter';
import { Pressable } from '~/components/ui/Pressable';
import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useGuide } from '~/hooks/device';

import type { AnimalSet } from './AnimalsSheet';

/** The five groups by level. */
export function CountsTable({ onChoose }: { onChoose: (set: AnimalSet) => void }) {
  const { t } = useTranslation();
  const all = useGuide((guide) => guide.species);
  const groupName = (group: Group | null) =>
    group ? t(`common.groups.${group}`) : t('species.climate.all');

  function count(group: Group | null, level: ClimateLevel) {
    const animals = all.filter(
      (species) => species.climateSensitivity === level && (!group || species.group === group),
    );
    const n = animals.length;
    const title = t('species.climate.cell', {
      group: groupName(group),
      level: t(`common.climate.${level}`),
      n,
    });
    return (
      <Pressable
        key={level}
        role="button"
        aria-label={title}
        onPress={() => onChoose({ title, animals })}
        className={`min-h-11 flex-1 items-center justify-center rounded-lg active:opacity-70 ${n > 0 ? 'bg-accent-soft' : 'bg-sunken'}`}
      >
        <Text color={n > 0 ? 'ink' : 'muted'} className="font-semibold">
          {n}
        </Text>
      </Pressable>
    );
  }

  return (
    <Section title={t('climate.counts')}>
      <Text size="sm" color="body">
        {t('species.climate.intro')}
      </Text>
      <View className="gap-1.5">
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
            {CLIMATE_LEVELS.map((level) => count(group, level))}
          </View>
        ))}
      </View>
    </Section>
  );
}
