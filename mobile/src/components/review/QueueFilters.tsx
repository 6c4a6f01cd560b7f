import { GROUPS, type Group, type SightingFilters } from '@field-guide/core';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField } from '~/components/forms/ChoiceField';
import { Button } from '~/components/ui/Button';
import { IconButton } from '~/components/ui/IconButton';
import { Segments } from '~/components/ui/Segments';
import { Sheet } from '~/components/ui/Sheet';

import { SightingFilterFields } from './SightingFilterFields';

const STATES = ['submitted', 'approved', 'rejected'] as const;

export type Filters = SightingFilters & { state: (typeof STATES)[number] };

export const isNarrowed = ({ group, speciesId, areaId, classes }: Filters) =>
  Boolean(group ?? speciesId ?? areaId ?? classes);

export function QueueFilters({
  filters,
  onChange,
}: {
  filters: Filters;
  onChange: (filters: Filters) => void;
}) {
  const { t } = useTranslation();
  const [isOpen, setOpen] = useState(false);
  const isOn = isNarrowed(filters);
  const change = (changes: Partial<Filters>) => onChange({ ...filters, ...changes });
  return (
    <View className="flex-row items-center border-b border-line bg-surface py-1 pl-4 pr-1">
      <Segments
        className="flex-1"
        label={t('review.show')}
        options={STATES.map((value) => ({ value, label: t(`common.state.${value}`) }))}
        value={filters.state}
        onChange={(state) =>
          change({ state, sensitive: state === 'submitted' ? 'false' : undefined })
        }
      />
      <IconButton
        icon={isOn ? 'funnel' : 'funnel-outline'}
        color={isOn ? 'accent-ink' : 'body'}
        label={t(isOn ? 'species.filter.on' : 'species.filter.title')}
        onPress={() => setOpen(true)}
      />
      {isOpen && (
        <Sheet
          title={t('species.filter.title')}
          onClose={() => setOpen(false)}
          footer={
            <Button variant="primary" label={t('common.done')} onPress={() => setOpen(false)} />
          }
        >
          <View className="gap-4 p-4">
            <ChoiceField<Group | undefined>
              label={t('review.group')}
              options={[
                { value: undefined, label: t('common.any') },
                ...GROUPS.map((value) => ({ value, label: t(`common.group.${value}`) })),
              ]}
              value={filters.group}
              onChange={(group) => change({ group })}
            />
            <ChoiceField<SightingFilters['classes']>
              label={t('confirming.filter.label')}
              options={[
                { value: undefined, label: t('confirming.filter.show') },
                { value: 'confirmed', label: t('confirming.filter.setAside') },
              ]}
              value={filters.classes}
              onChange={(classes) => change({ classes })}
            />
            <SightingFilterFields filters={filters} onChange={change} />
          </View>
        </Sheet>
      )}
    </View>
  );
}
