import { GROUPS, spellDate, type GuideActivity, type SpeciesCount } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { SectionList } from 'react-native';

import { EmptyState } from '~/components/ui/EmptyState';
import { Notice } from '~/components/ui/Notice';
import { Screen } from '~/components/ui/Screen';
import { SearchField } from '~/components/ui/SearchField';
import { ListHeading, Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useGuide, useRecords } from '~/hooks/device';
import { useCurrentClass, useRunningTrip, useToday } from '~/hooks/school/trips';
import { useTapRecord } from '~/hooks/school/useTapRecord';
import { useSpeciesSearch } from '~/hooks/useSpeciesSearch';

import { TallyRow } from './TallyRow';

/** One sheet for each person, class and day. It joins that day's trip on the server. */
export function TallySheet({ activity }: { activity: GuideActivity }) {
  const { t } = useTranslation();
  const [query, setQuery] = useState('');
  const matches = useSpeciesSearch(
    useGuide((guide) => guide.species),
    query,
  );
  const sections = GROUPS.map((group) => ({
    key: group,
    data: matches.filter(({ species }) => species.group === group),
  })).filter(({ data }) => data.length > 0);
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
      {matches[0]?.how === 'nearSpelling' && (
        <Notice message={t('speciesPage.list.found.nearSpelling')} />
      )}
    </Section>
  );
  return (
    <Screen
      title={activity.title}
      scroll={false}
      footer={<SearchField label={t('species.search')} value={query} onChange={setQuery} />}
    >
      <SectionList
        sections={sections}
        renderSectionHeader={({ section }) => (
          <ListHeading title={t(`common.groups.${section.key}`)} />
        )}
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
