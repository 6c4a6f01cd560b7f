import type { Results } from '@field-guide/core/schemas/results';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '~/components/ui/Button';
import { Section } from '~/components/ui/Section';

import { Hint } from './Hint';
import { MonthRows } from './MonthRows';

const SHOWN_AT_FIRST = 8;

export const joined = (parts: (string | false | null | undefined)[]) =>
  parts.filter(Boolean).join(' · ');

export function SpeciesByMonth({ species }: Pick<Results, 'species'>) {
  const { t } = useTranslation();
  const [showsAll, setShowsAll] = useState(false);
  const rows = (showsAll ? species : species.slice(0, SHOWN_AT_FIRST)).map((row) => ({
    key: row.key,
    title: row.name ?? t('results.unknown'),
    detail: joined([
      row.name && !row.climate && t('results.notInGuide'),
      t('results.reports', { count: row.reports }),
    ]),
    months: row.months,
  }));
  return (
    <Section title={t('results.byMonth')}>
      <MonthRows rows={rows} />
      <Hint>{t('results.byMonthHint')}</Hint>
      {rows.length < species.length && (
        <Button
          pill
          className="self-start"
          label={t('results.showAll', { count: species.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
}

export function YearBesideYear({ years }: Pick<Results, 'years'>) {
  const { t } = useTranslation();
  const rows = years.map(({ year, reports, speciesFound, trips, share, months }) => ({
    key: String(year),
    title: String(year),
    detail: joined([
      t('results.reports', { count: reports }),
      t('results.trips', { count: trips }),
      t('results.species', { count: speciesFound }),
      share && t('results.yearShare', share),
    ]),
    months,
  }));
  return (
    <Section title={t('results.byYear')}>
      <MonthRows rows={rows} oneScale />
      <Hint>{t('results.byYearHint')}</Hint>
    </Section>
  );
}
