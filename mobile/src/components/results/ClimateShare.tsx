import type { Results } from '@field-guide/core/schemas/results';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';

import { Hint } from './Hint';
import { joined } from './Seasons';

const FILLS = { high: 'bg-warn-ink', moderate: 'bg-edge', low: 'border border-edge bg-pressed' };

export function ClimateShare({ climate }: Pick<Results, 'climate'>) {
  const { t } = useTranslation();
  const { share, levels, unratedReports } = climate;
  const reportsOf = (count: number) => t('results.reports', { count });
  if (!share) return null;
  return (
    <Section title={t('results.climate.title')}>
      <View className="flex-row items-center gap-3">
        <Text size="2xl" className="font-semibold">
          {t('results.climate.percent', share)}
        </Text>
        <Text size="sm" color="body" className="flex-1">
          {t('results.climate.share', share)}
        </Text>
      </View>
      <View aria-hidden className="h-3 flex-row gap-0.5 overflow-hidden rounded-full">
        {levels
          .filter(({ species }) => species > 0)
          .map(({ level, species }) => (
            <View key={level} className={FILLS[level]} style={{ flex: species }} />
          ))}
      </View>
      <View className="gap-1">
        {levels.map(({ level, species, reports }) => (
          <View key={level} className="flex-row flex-wrap items-center gap-x-2">
            <View className={`h-3 w-3 rounded-full ${FILLS[level]}`} />
            <Text size="sm" className="grow">
              {t(`common.climate.${level}`)}
            </Text>
            <Text size="sm" color="muted">
              {joined([t('results.species', { count: species }), reportsOf(reports)])}
            </Text>
          </View>
        ))}
      </View>
      {unratedReports > 0 && (
        <Hint>{t('results.climate.unrated', { reports: reportsOf(unratedReports) })}</Hint>
      )}
    </Section>
  );
}
