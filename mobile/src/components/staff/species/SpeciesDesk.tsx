import { gapsOf, SPECIES_GAPS, type GuideSpecies, type SpeciesGap } from '@field-guide/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { FlatList, ScrollView, View } from 'react-native';

import { ToggleField } from '~/components/forms/ToggleField';
import { PublishedTag } from '~/components/staff/PublishedTag';
import { ADD_BUTTON_CLEARANCE, AddButton } from '~/components/ui/AddButton';
import { Button } from '~/components/ui/Button';
import { EmptyState } from '~/components/ui/EmptyState';
import { FetchedList } from '~/components/ui/FetchedList';
import { Row } from '~/components/ui/Row';
import { Screen } from '~/components/ui/Screen';
import { SearchField } from '~/components/ui/SearchField';
import { Segments } from '~/components/ui/Segments';
import type { Guide } from '~/hooks/device';
import { useDraftGuide } from '~/hooks/staff/useDraftGuide';
import { useSpeciesSearch } from '~/hooks/useSpeciesSearch';
import { useIsWide } from '~/theme/theme';

import { PublishBar } from './PublishBar';
import { UnlistedRows } from './UnlistedRows';

const FILTERS = ['all', 'unpublished', 'unchecked', ...SPECIES_GAPS] as const;
type Filter = (typeof FILTERS)[number];

interface Entry {
  species: GuideSpecies;
  gaps: SpeciesGap[];
}

const entriesOf = ({ species: all, mediaBySpecies }: Guide): Entry[] =>
  all.map((species) => ({ species, gaps: gapsOf(species, mediaBySpecies.get(species.id) ?? []) }));

function passes({ species, gaps }: Entry, filter: Filter): boolean {
  if (filter === 'all') return true;
  if (filter === 'unpublished') return !species.published;
  if (filter === 'unchecked') return species.unchecked;
  return gaps.includes(filter);
}

function EntryRow({ species, gaps }: Entry) {
  const { t } = useTranslation();
  const lacks = gaps.map((gap) => t(`staff.desk.gaps.${gap}`)).join(', ');
  return (
    <Row
      title={species.commonName}
      detail={lacks ? t('staff.desk.lacks', { list: lacks }) : t('staff.desk.complete')}
      tags={<PublishedTag published={species.published} />}
      onPress={() => router.push(`/staff/species/${species.id}`)}
    />
  );
}

function Filters({
  entries,
  ...choice
}: {
  entries: Entry[];
  value: Filter;
  onChange: (filter: Filter) => void;
}) {
  const { t } = useTranslation();
  const options = FILTERS.flatMap((value) => {
    const n = entries.filter((entry) => passes(entry, value)).length;
    const label = t('common.withCount', { label: t(`staff.desk.filters.${value}`), n });
    return n > 0 || value === choice.value ? { value, label } : [];
  });
  const chips = <Segments label={t('staff.desk.show')} options={options} {...choice} />;
  // A mouse cannot scroll sideways, and a wide screen has room to wrap.
  if (useIsWide()) return chips;
  return (
    <ScrollView horizontal className="-mx-4" contentContainerClassName="px-4">
      {chips}
    </ScrollView>
  );
}

/** Every species with what it still lacks, and the way to publish many at once. */
export function SpeciesDesk() {
  const { t } = useTranslation();
  const query = useDraftGuide();
  const [filter, setFilter] = useState<Filter>('all');
  const [text, setText] = useState('');
  const [chosen, setChosen] = useState<string[] | null>(null);
  const entries = query.data ? entriesOf(query.data) : [];
  const found = new Set(useSpeciesSearch(query.data?.species, text).map(({ species }) => species));
  const listed = entries.filter((entry) => passes(entry, filter) && found.has(entry.species));
  const listedIds = listed.map(({ species }) => species.id);
  const showsAll = filter === 'all' && text === '';
  const add = { label: t('staff.species.add'), onPress: () => router.push('/staff/species/new') };

  function tickRow(label: string, ids: string[], hint?: string) {
    const others = chosen?.filter((id) => !ids.includes(id)) ?? [];
    return (
      <View className="border-b border-line bg-surface px-4 py-2">
        <ToggleField
          role="checkbox"
          label={label}
          hint={hint}
          value={others.length + ids.length === chosen?.length}
          onChange={(ticked) => setChosen(ticked ? [...others, ...ids] : others)}
        />
      </View>
    );
  }

  const renderEntry = ({ species, gaps }: Entry) =>
    chosen ? (
      tickRow(
        species.commonName,
        [species.id],
        t(species.published ? 'staff.published' : 'staff.unpublished'),
      )
    ) : (
      <EntryRow species={species} gaps={gaps} />
    );

  return (
    <Screen
      title={t('staff.desk.title')}
      scroll={false}
      actions={
        entries.length > 0 && (
          <Button
            pill
            variant="plain"
            label={chosen ? t('common.cancel') : t('staff.desk.select')}
            onPress={() => setChosen(chosen ? null : [])}
          />
        )
      }
      footer={
        chosen ? (
          <PublishBar ids={chosen} onDone={() => setChosen(null)} />
        ) : (
          entries.length > 0 && (
            <>
              <Filters entries={entries} value={filter} onChange={setFilter} />
              <SearchField label={t('staff.desk.search')} value={text} onChange={setText} />
            </>
          )
        )
      }
    >
      <FetchedList query={query}>
        {(guide) => (
          <>
            <FlatList
              data={listed}
              keyExtractor={({ species }) => species.id}
              renderItem={({ item }) => renderEntry(item)}
              ListHeaderComponent={
                chosen ? (
                  tickRow(t('staff.desk.selectAll'), listedIds)
                ) : showsAll ? (
                  <UnlistedRows guide={guide} />
                ) : null
              }
              ListEmptyComponent={
                <EmptyState
                  icon="paw-outline"
                  title={t('staff.desk.none')}
                  hint={t('staff.desk.noneHint')}
                />
              }
              contentContainerStyle={{ flexGrow: 1, paddingBottom: ADD_BUTTON_CLEARANCE }}
            />
            {!chosen && <AddButton {...add} />}
          </>
        )}
      </FetchedList>
    </Screen>
  );
}
