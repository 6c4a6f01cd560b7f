import { GROUPS, spellDate } from '@field-guide/core';
import { resultsApi } from '@field-guide/core/api/results';
import type { ResultFilters } from '@field-guide/core/schemas/results';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { ChoiceField } from '~/components/forms/ChoiceField';
import { DateRangeFields } from '~/components/review/DateRangeFields';
import { SightingFilterFields } from '~/components/review/SightingFilterFields';
import { Icon } from '~/components/ui/Icon';
import { Row } from '~/components/ui/Row';
import { Section } from '~/components/ui/Section';
import { useGuide, useUser } from '~/hooks/device';
import { useFetch } from '~/hooks/useServerData';
import { useSpeciesName } from '~/hooks/useSpeciesName';

import { joined } from './Seasons';

interface Props {
  filters: ResultFilters;
  onChange: (changes: ResultFilters) => void;
}

/** Says what is counted, and unfolds to change it. */
export function ResultFilterBar({ filters, onChange }: Props) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const classes = useFetch(resultsApi.classes).data?.items ?? [];
  const areas = useGuide((guide) => guide.areas);
  const nameOf = useSpeciesName();
  const isReviewer = useUser()?.role === 'reviewer';
  const allClasses = t(isReviewer ? 'results.filters.allClasses' : 'results.filters.yourClasses');
  const { speciesId, group, areaId, classId, from, to } = filters;
  const summary = joined([
    classId ? classes.find(({ id }) => id === classId)?.name : allClasses,
    speciesId && nameOf(speciesId),
    group && t(`common.groups.${group}`),
    areas.find(({ id }) => id === areaId)?.name,
    from && to
      ? t('results.filters.dates', { from: spellDate(from), to: spellDate(to) })
      : t('results.filters.allDates'),
  ]);

  return (
    <>
      <Row
        icon="options-outline"
        title={t('results.filters.title')}
        detail={summary}
        trailing={<Icon name={isOpen ? 'chevron-up' : 'chevron-down'} />}
        onPress={() => setOpen(!isOpen)}
      />
      {isOpen && (
        <Section>
          <SightingFilterFields filters={filters} onChange={onChange} />
          <ChoiceField
            label={t('results.filters.group')}
            options={[
              { value: undefined, label: t('common.any') },
              ...GROUPS.map((value) => ({ value, label: t(`common.groups.${value}`) })),
            ]}
            value={group}
            onChange={(value) => onChange({ group: value })}
          />
          <ChoiceField
            label={t('results.filters.schoolClass')}
            options={[
              { value: undefined, label: allClasses },
              ...classes.map(({ id, name }) => ({ value: id, label: name })),
            ]}
            value={classId}
            onChange={(value) => onChange({ classId: value })}
          />
          <DateRangeFields dates={filters} onChange={onChange} />
        </Section>
      )}
    </>
  );
}
