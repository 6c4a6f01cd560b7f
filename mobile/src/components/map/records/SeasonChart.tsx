import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { spellMonth } from '~/components/species/spellFacts';
import { Pressable } from '~/components/ui/Pressable';
import { Text } from '~/components/ui/Text';
import { RECORD_SEASONS, SEASON_MONTHS, type RecordSeason } from '~/lib/map/recordSeasons';
import { pressOnSpace } from '~/lib/spaceKey';

import { useMarkColours } from './useMarkColours';
import type { SpeciesRecords } from './useSpeciesRecords';

const BAR = { tallest: 32, shortest: 4 };
const COLUMN = 'min-h-11 min-w-14 grow items-center justify-center rounded-lg border-2 p-1';

function Bars({ season, totals }: { season: RecordSeason; totals: number[] }) {
  const [backgroundColor] = useMarkColours().shades;
  const most = Math.max(...totals);
  return (
    <View className="flex-row gap-0.5 self-stretch">
      {SEASON_MONTHS[season].map((month) => {
        const count = totals[month - 1] ?? 0;
        const height = count && Math.max(BAR.shortest, (BAR.tallest * count) / most);
        return (
          <View key={month} className="grow basis-0">
            <View className="justify-end border-b border-edge" style={{ height: BAR.tallest + 1 }}>
              <View className="rounded-t-sm" style={{ height, backgroundColor }} />
            </View>
            <Text size="xs" color="muted" className="text-center">
              {spellMonth(month, 'MMM')[0]}
            </Text>
          </View>
        );
      })}
    </View>
  );
}

interface ColumnProps {
  name: string;
  label: string;
  isChosen: boolean;
  /** Left out where the map cannot be shown by season. */
  onChoose?: () => void;
  children?: ReactNode;
}

function Column({ name, label, isChosen, onChoose, children }: ColumnProps) {
  const contents = (
    <>
      {children}
      <Text size="xs" color={isChosen ? 'accent-ink' : 'body'} className="font-medium">
        {name}
      </Text>
    </>
  );
  if (!onChoose)
    return (
      <View accessible role="img" aria-label={label} className={`${COLUMN} border-transparent`}>
        {contents}
      </View>
    );
  return (
    <Pressable
      role="radio"
      aria-label={label}
      aria-checked={isChosen}
      onPress={onChoose}
      {...pressOnSpace(onChoose)}
      className={`${COLUMN} active:bg-pressed ${isChosen ? 'border-accent-ink bg-accent-soft' : 'border-transparent bg-sunken'}`}
    >
      {contents}
    </Pressable>
  );
}

/** The records from here by month. Each season's bars are also the button that filters the map. */
export function SeasonChart({ records }: { records: SpeciesRecords }) {
  const { t } = useTranslation();
  const { months: totals = [], density, hasSeasons, isProtected, season, setSeason } = records;
  const hasBars = totals.some((count) => count > 0);
  const hints = [
    hasSeasons && !hasBars && t('records.noneDatedHere'),
    hasSeasons && t('records.chartHint'),
    isProtected && density && t('records.protected'),
  ].filter(Boolean);
  if (!hasBars && hints.length === 0) return null;

  function column(each: RecordSeason) {
    const name = t(`records.seasons.${each}`);
    const months = SEASON_MONTHS[each]
      .map((month) =>
        t('records.month', { month: spellMonth(month, 'MMMM'), count: totals[month - 1] ?? 0 }),
      )
      .join(', ');
    return (
      <Column
        key={each}
        name={name}
        label={t('records.seasonLabel', { season: name, months })}
        isChosen={each === season}
        onChoose={hasSeasons ? () => setSeason(each) : undefined}
      >
        {hasBars && <Bars season={each} totals={totals} />}
      </Column>
    );
  }

  return (
    <View className="gap-1">
      {(hasBars || hasSeasons) && (
        <>
          <Text size="sm" className="font-medium">
            {t('records.chart')}
          </Text>
          <View
            role={hasSeasons ? 'radiogroup' : 'group'}
            aria-label={t('records.chart')}
            className="max-w-md flex-row flex-wrap gap-1"
          >
            {hasSeasons && (
              <Column
                name={t('records.allYear')}
                label={t('records.allYear')}
                isChosen={!season}
                onChoose={() => setSeason(null)}
              />
            )}
            {RECORD_SEASONS.map(column)}
          </View>
        </>
      )}
      {hints.length > 0 && (
        <Text size="xs" color="muted">
          {hints.join(' ')}
        </Text>
      )}
    </View>
  );
}
