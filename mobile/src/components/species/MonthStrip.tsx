import type { GuideSpecies } from '@field-guide/core';
import { MONTHS } from '@field-guide/core/rules/months';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Section } from '~/components/ui/Section';
import { Text } from '~/components/ui/Text';
import { useThisMonth } from '~/hooks/useThisMonth';

import { spellMonth, spellMonths } from './spellFacts';

export function MonthStrip({ species: { months, abundance } }: { species: GuideSpecies }) {
  const { t } = useTranslation();
  const now = useThisMonth();
  const month = spellMonth(now, 'MMMM');
  const isAway = months.length > 0 && !months.includes(now);
  const inWords = t(isAway ? 'speciesPage.months.away' : 'speciesPage.months.here', { month });
  const howCommon = isAway ? 'abundanceInSeason' : 'abundance';
  return (
    <Section title={t('speciesPage.months.title')}>
      {months.length > 0 && (
        <View role="img" aria-label={spellMonths(months, 'MMMM')} className="flex-row gap-0.5">
          {MONTHS.map((each) => (
            <View key={each} className="flex-1 items-center gap-1">
              <View className="h-6 w-full justify-end">
                <View
                  className={`rounded ${months.includes(each) ? 'h-6 bg-accent' : 'h-1 bg-pressed'}`}
                />
              </View>
              <View className={`w-full rounded-full ${each === now ? 'bg-toast' : ''}`}>
                <Text
                  size="xs"
                  color={each === now ? 'on-fill' : 'muted'}
                  className="text-center font-medium"
                >
                  {spellMonth(each, 'MMM')[0]}
                </Text>
              </View>
            </View>
          ))}
        </View>
      )}
      <Text color="body">
        {months.length > 0 ? inWords : t('speciesPage.months.none')}
        {abundance && ` ${t(`speciesPage.${howCommon}.${abundance}`)}`}
      </Text>
    </Section>
  );
}
