import type { Box, DensityCell } from '@field-guide/core';
import type { Results } from '@field-guide/core/schemas/results';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { FieldMap } from '~/components/map/FieldMap';
import { RecordKeys } from '~/components/map/records/RecordKeys';
import { Columns } from '~/components/ui/Columns';
import { EmptyState } from '~/components/ui/EmptyState';
import { Notice } from '~/components/ui/Notice';
import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useGuide } from '~/hooks/device';

import { ClimateShare } from './ClimateShare';
import { LatestTrips } from './LatestTrips';
import { SpeciesByMonth, YearBesideYear } from './Seasons';
import { WaterByArea } from './WaterByArea';

const TOTALS = ['reports', 'speciesFound', 'trips'] as const;

function Totals({ results }: { results: Results }) {
  const { t, i18n } = useTranslation();
  return (
    <Section>
      <View className="flex-row flex-wrap gap-x-10 gap-y-2">
        {TOTALS.map((name) => (
          <View key={name} accessible>
            <Text size="2xl" className="font-semibold">
              {results[name].toLocaleString(i18n.language)}
            </Text>
            <Text size="sm" color="muted">
              {t(`results.totals.${name}`, { count: results[name] })}
            </Text>
          </View>
        ))}
      </View>
      <Text size="sm" color="body">
        {t('results.notACensus')}
      </Text>
      {results.waiting > 0 && <Notice message={t('results.waiting', { count: results.waiting })} />}
    </Section>
  );
}

function ReportMap({ map, reports }: Pick<Results, 'map' | 'reports'>) {
  const { t } = useTranslation();
  const areas = useGuide((guide) => guide.areas);
  const density = {
    cells: map.squares.map((each): DensityCell => [each.west, each.south, each.size, each.reports]),
  };
  return (
    <Section title={t('results.map')}>
      <FieldMap
        title={t('results.title')}
        summary={t('results.mapSummary', { reports: t('results.reports', { count: reports }) })}
        fit={map.fit as Box}
        density={density}
        areas={areas}
        legend={
          <View className="flex-row flex-wrap gap-x-3 gap-y-1">
            <RecordKeys records={{ density, own: [] }} />
          </View>
        }
      />
    </Section>
  );
}

export function Figures({ results }: { results: Results }) {
  const { t } = useTranslation();
  if (results.reports === 0) {
    return (
      <>
        <Totals results={results} />
        <EmptyState
          icon="stats-chart-outline"
          title={t('results.none')}
          hint={t('results.noneHint')}
        />
        <LatestTrips latestTrips={results.latestTrips} />
      </>
    );
  }
  return (
    <Columns
      first={
        <>
          <Totals results={results} />
          <ReportMap map={results.map} reports={results.reports} />
          <ClimateShare climate={results.climate} />
        </>
      }
      second={
        <>
          <SpeciesByMonth species={results.species} />
          <YearBesideYear years={results.years} />
          <WaterByArea water={results.water} />
          <LatestTrips latestTrips={results.latestTrips} />
        </>
      }
    />
  );
}
