import { pointOf, type Point } from '@field-guide/core';
import { router } from 'expo-router';
import { useTranslation } from 'react-i18next';
import { FlatList } from 'react-native';

import { UnfinishedRows } from '~/components/forms/UnfinishedRows';
import { FieldMap } from '~/components/map/FieldMap';
import { MyAnimals } from '~/components/mine/MyAnimals';
import { NewsBar } from '~/components/mine/NewsBar';
import { ADD_BUTTON_CLEARANCE, AddButton } from '~/components/ui/AddButton';
import { EmptyState } from '~/components/ui/EmptyState';
import { Section } from '~/components/ui/Section';
import { useGuide, useRecords } from '~/hooks/device';
import { useNews } from '~/hooks/sightings/useNews';
import type { SightingValues } from '~/hooks/sightings/values';
import { useSpeciesName } from '~/hooks/useSpeciesName';
import { boxAround } from '~/lib/map/camera';

import { SightingRow } from './SightingRow';

function OwnPoints({ points }: { points: (Point & { id: string })[] }) {
  const { t } = useTranslation();
  const areas = useGuide((guide) => guide.areas);

  function openNearest(tap: Point, reach: number) {
    const gapOf = ({ lat, lng }: Point) => Math.hypot(lat - tap.lat, lng - tap.lng);
    const [nearest] = points
      .filter((point) => gapOf(point) <= reach)
      .sort((a, b) => gapOf(a) - gapOf(b));
    if (nearest) router.push(`/sighting/${nearest.id}`);
    return Boolean(nearest);
  }

  return (
    <FieldMap
      title={t('sightings.map')}
      summary={t('sightings.mapSummary', { count: points.length })}
      fit={boxAround(points, 0.03)}
      areas={areas}
      points={points}
      onTap={openNearest}
    />
  );
}

export function MySightings() {
  const { t } = useTranslation();
  const { unread, isUnread, markRead } = useNews();
  const byTime = [...useRecords('sightings')].sort((a, b) =>
    a.record.observedAt < b.record.observedAt ? 1 : -1,
  );
  const views = [
    ...byTime.filter(({ record }) => isUnread(record)),
    ...byTime.filter(({ record }) => !isUnread(record)),
  ];
  const nameOf = useSpeciesName();
  const points = views.flatMap(({ record }) => {
    const point = pointOf(record);
    return point ? { ...point, id: record.id } : [];
  });
  const header = (
    <>
      <MyAnimals />
      <UnfinishedRows<SightingValues>
        path="/sighting/"
        nameOf={({ speciesId }) => nameOf(speciesId)}
      />
      {points.length > 0 && (
        <Section folded title={t('sightings.map')}>
          <OwnPoints points={points} />
        </Section>
      )}
      <NewsBar
        count={unread.length}
        action={{ label: t('mine.news.readAll'), onPress: () => markRead(unread) }}
      />
    </>
  );
  return (
    <>
      <FlatList
        data={views}
        keyExtractor={({ record }) => record.id}
        renderItem={({ item }) => <SightingRow view={item} isNew={isUnread(item.record)} />}
        ListHeaderComponent={header}
        ListEmptyComponent={
          <EmptyState
            icon="binoculars-outline"
            title={t('sightings.none')}
            hint={t('sightings.noneHint')}
          />
        }
        windowSize={7}
        contentContainerStyle={{ flexGrow: 1, paddingBottom: ADD_BUTTON_CLEARANCE }}
      />
      <AddButton label={t('sightings.report')} onPress={() => router.push('/sighting/new')} />
    </>
  );
}
