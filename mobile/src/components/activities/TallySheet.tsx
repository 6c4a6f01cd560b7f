import {
  LIMITS,
  spellDate,
  type GuideActivity,
  type GuideSpecies,
  type SpeciesCount,
} from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { Stepper } from '~/components/forms/Stepper';
import { SpeciesThumbnail } from '~/components/species/SpeciesThumbnail';
import { EmptyState } from '~/components/ui/EmptyState';
import { Row } from '~/components/ui/Row';
import { Screen } from '~/components/ui/Screen';
import { SearchField } from '~/components/ui/SearchField';
import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useGuide, useRecords } from '~/hooks/device';
import { useCurrentClass, useRunningTrip, useToday } from '~/hooks/school/trips';
import { useTapRecord } from '~/hooks/school/useTapRecord';
import { useSpeciesSearch } from '~/hooks/useSpeciesSearch';
import { useTheme } from '~/theme/theme';

interface RowProps {
  species: GuideSpecies;
  tally: number;
  onChange: (speciesId: string, tally: number) => Promise<unknown>;
}

function TallyRow({ species, tally, onChange }: RowProps) {
  // What was typed shows until it is saved, and stays if it is not a tally.
  const [typed, setTyped] = useState<string | null>(null);
  const { cramped } = useTheme();
  const isTally = (text: string) => /^\d*$/.test(text) && Number(text) <= LIMITS.tallyMax;

  async function change(text: string) {
    setTyped(text);
    if (!isTally(text)) return;
    await onChange(species.id, Number(text));
    if (text) setTyped((latest) => (latest === text ? null : latest));
  }

  const { t } = useTranslation();
  const isWrong = typed !== null && !isTally(typed);
  return (
    <Row
      leading={!cramped && <SpeciesThumbnail speciesId={species.id} />}
      title={species.commonName}
      detail={isWrong ? t('activities.tally.wrong', { most: LIMITS.tallyMax }) : undefined}
      actions={
        <Stepper
          label={species.commonName}
          value={typed ?? String(tally)}
          min={0}
          max={LIMITS.tallyMax}
          invalid={isWrong}
          onChange={change}
        />
      }
    />
  );
}

/** One sheet for each person, class and day. It joins that day's trip on the server. */
export function TallySheet({ activity }: { activity: GuideActivity }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useSpeciesSearch(
    useGuide((guide) => guide.species),
    query,
  );
  const tripDate = useToday();
  const trip = useRunningTrip();
  const schoolClass = useCurrentClass();
  const classId = trip?.classId ?? schoolClass?.id ?? null;

  const isTodays = (count: SpeciesCount) =>
    count.tripDate === tripDate && count.classId === classId;
  const tallies = useRecords('counts').find(({ record }) => isTodays(record))?.record.tallies ?? {};
  const save = useTapRecord('counts', isTodays);
  const setTally = (speciesId: string, tally: number) =>
    save((stored) => ({
      classId,
      tripDate,
      areaId: trip?.areaId ?? stored?.areaId,
      tallies: { ...stored?.tallies, [speciesId]: tally },
    }));
  const animals = Object.values(tallies).reduce((sum, tally) => sum + tally, 0);

  const header = (
    <Section>
      <Text color="body">{activity.instructions}</Text>
      <Text size="sm" className="font-medium">
        {t('activities.tally.summary', { date: spellDate(tripDate), animals })}
      </Text>
    </Section>
  );
  return (
    <Screen
      title={activity.title}
      scroll={false}
      footer={<SearchField label={t('species.search')} value={query} onChange={setQuery} />}
    >
      <FlatList
        data={matches}
        keyExtractor={({ species }) => species.id}
        renderItem={({ item: { species } }) => (
          <TallyRow species={species} tally={tallies[species.id] ?? 0} onChange={setTally} />
        )}
        ListHeaderComponent={header}
        ListEmptyComponent={<EmptyState icon="paw-outline" title={t('activities.tally.none')} />}
        keyboardShouldPersistTaps="handled"
        windowSize={7}
      />
    </Screen>
  );
}
