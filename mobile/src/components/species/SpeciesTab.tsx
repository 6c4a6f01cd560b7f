import type { Group } from '@field-guide/core';
import { router } from 'expo-router';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { DownloadBanner } from '~/components/guide/DownloadStatus';
import { KeyEntry } from '~/components/key/KeyEntry';
import { NewsBar } from '~/components/mine/NewsBar';
import { TabScreen } from '~/components/shell/TabScreen';
import { ADD_BUTTON_CLEARANCE, AddButton } from '~/components/ui/AddButton';
import { Button } from '~/components/ui/Button';
import { EmptyState, Loading } from '~/components/ui/EmptyState';
import { IconButton } from '~/components/ui/IconButton';
import { SearchField } from '~/components/ui/SearchField';
import { useDevice, useGuide, usePreferences, useSyncStatus, useUser } from '~/hooks/device';
import { useMyAnimals } from '~/hooks/sightings/useMyAnimals';
import { useNews } from '~/hooks/sightings/useNews';
import { useNextTry } from '~/hooks/useNextTry';
import { useSpeciesSearch } from '~/hooks/useSpeciesSearch';
import { openSpecies } from '~/lib/navigation';
import { toastError } from '~/stores/toasts';
import { useIsWide } from '~/theme/theme';

import { FilterSheet, NO_FILTERS, passesFilters } from './FilterSheet';
import { GroupChips } from './GroupChips';
import { HiddenMatches } from './HiddenMatches';
import { SpeciesList } from './SpeciesList';

const COLUMNS = { rows: { narrow: 1, wide: 2 }, grid: { narrow: 2, wide: 5 } };

function NoSpecies() {
  const { t } = useTranslation();
  const { sync } = useDevice();
  const { online, guideReason } = useSyncStatus();
  const withNextTry = useNextTry();
  const isReviewer = useUser()?.role === 'reviewer';
  const hasText = useGuide((guide) => guide.version !== null);
  if (!hasText && online && !guideReason) return <Loading />;
  if (!hasText) {
    return (
      <EmptyState
        icon="cloud-offline-outline"
        title={t('species.notDownloaded')}
        hint={online && guideReason ? withNextTry(guideReason) : t('species.notDownloadedHint')}
        action={{ label: t('common.tryAgain'), onPress: sync.now }}
      />
    );
  }
  return (
    <EmptyState
      icon="paw-outline"
      title={t('species.none')}
      hint={t(isReviewer ? 'species.noneHintReviewer' : 'species.noneHint')}
      action={
        isReviewer ? { label: t('species.add'), onPress: () => router.push('/staff') } : undefined
      }
    />
  );
}

function Overviews() {
  const { t } = useTranslation();
  return (
    <View className="flex-row flex-wrap gap-2 border-b border-line bg-surface px-4 py-2">
      <Button
        pill
        className="grow"
        icon="footsteps-outline"
        label={t('species.tracks.all')}
        onPress={() => router.push('/tracks')}
      />
      <Button
        pill
        className="grow"
        icon="thermometer-outline"
        label={t('species.climate.short')}
        onPress={() => router.push('/climate')}
      />
    </View>
  );
}

function News() {
  const { t } = useTranslation();
  const { unread } = useNews();
  function open() {
    if (unread.length === 1) router.push(`/sighting/${unread[0]!.id}`);
    else router.navigate('/sightings');
  }
  return <NewsBar count={unread.length} action={{ label: t('mine.news.open'), onPress: open }} />;
}

export function SpeciesTab() {
  const { t } = useTranslation();
  const all = useGuide((guide) => guide.species);
  const wide = useIsWide();
  const [query, setQuery] = useState('');
  const [group, setGroup] = useState<Group | null>(null);
  const [filters, setFilters] = useState(NO_FILTERS);
  const [filtering, setFiltering] = useState(false);
  const { preferences } = useDevice();
  const { speciesGrid: grid } = usePreferences();
  const mine = useMyAnimals();
  const found = useSpeciesSearch(all, query);
  const matches = found.filter(({ species }) =>
    passesFilters(species, filters, mine.has(species.id)),
  );
  const listed = matches.filter(({ species }) => !group || species.group === group);
  const isFiltered = Object.values(filters).some(Boolean);
  const hiddenCount = query.trim() ? found.length - listed.length : 0;

  function clearFilters() {
    setGroup(null);
    setFilters(NO_FILTERS);
  }

  function showAll() {
    setQuery('');
    clearFilters();
  }

  const layoutButton = (
    <IconButton
      icon={grid ? 'list-outline' : 'grid-outline'}
      label={t(grid ? 'speciesPage.list.asRows' : 'speciesPage.list.asGrid')}
      onPress={() => preferences.set({ speciesGrid: !grid }).catch(toastError)}
    />
  );
  const footer = (
    <>
      <GroupChips matches={matches} group={group} onChange={setGroup} />
      <View className="-mr-2 flex-row items-center">
        <View className="flex-1">
          <SearchField label={t('species.search')} value={query} onChange={setQuery} />
        </View>
        {layoutButton}
        <IconButton
          icon={isFiltered ? 'funnel' : 'funnel-outline'}
          color={isFiltered ? 'accent-ink' : 'body'}
          label={t(isFiltered ? 'species.filter.on' : 'species.filter.title')}
          onPress={() => setFiltering(true)}
        />
      </View>
    </>
  );
  const noMatch = (
    <EmptyState
      icon="search-outline"
      title={t('species.noMatch')}
      action={{ label: t('species.showAll'), onPress: showAll }}
    />
  );

  return (
    <TabScreen
      title={t('common.tabs.species')}
      width="twoColumns"
      scroll={false}
      footer={all.length > 0 && footer}
    >
      <DownloadBanner />
      {all.length === 0 ? (
        <NoSpecies />
      ) : (
        <SpeciesList
          matches={listed}
          grouped={!query.trim()}
          grid={grid}
          columns={COLUMNS[grid ? 'grid' : 'rows'][wide ? 'wide' : 'narrow']}
          asked={JSON.stringify([query, group, filters])}
          header={
            query || group ? (
              <HiddenMatches count={hiddenCount} onShow={clearFilters} />
            ) : (
              <>
                <News />
                <KeyEntry onPress={() => router.push('/identify')} />
                <Overviews />
              </>
            )
          }
          empty={noMatch}
          roomBelow={ADD_BUTTON_CLEARANCE}
          onPress={openSpecies}
        />
      )}
      <AddButton label={t('sightings.report')} onPress={() => router.push('/sighting/new')} />
      {filtering && (
        <FilterSheet
          filters={filters}
          count={listed.length}
          onChange={setFilters}
          onClose={() => setFiltering(false)}
        />
      )}
    </TabScreen>
  );
}
