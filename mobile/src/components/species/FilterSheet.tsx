import {
  CLIMATE_LEVELS,
  startsSensitive,
  type ClimateLevel,
  type GuideSpecies,
} from '@field-guide/core';
import { mayBeHereIn } from '@field-guide/core/rules/months';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField } from '~/components/forms/ChoiceField';
import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';
import { useThisMonth } from '~/hooks/useThisMonth';

import { isInTrouble } from './LocalTags';

const CONCERNS = {
  global: ({ conservationStatus: status }: GuideSpecies) =>
    status === 'NT' || startsSensitive(status),
  // A species can be common in the world and in trouble here.
  local: (species: GuideSpecies) => species.sensitiveLocation || isInTrouble(species),
};

export interface Filters {
  mine: 'seen' | 'unseen' | null;
  month: number | null;
  climate: ClimateLevel | null;
  concern: keyof typeof CONCERNS | null;
}

export const NO_FILTERS: Filters = { mine: null, month: null, climate: null, concern: null };

export const passesFilters = (
  species: GuideSpecies,
  { mine, month, climate, concern }: Filters,
  isSeen: boolean,
) =>
  (!mine || isSeen === (mine === 'seen')) &&
  (!month || mayBeHereIn(species.months, month)) &&
  (!climate || species.climateSensitivity === climate) &&
  (!concern || CONCERNS[concern](species));

interface Props {
  filters: Filters;
  count: number;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, count, onChange, onClose }: Props) {
  const { t } = useTranslation();
  const thisMonth = useThisMonth();
  const any = { value: null, label: t('common.any') };
  return (
    <Sheet
      title={t('species.filter.title')}
      onClose={onClose}
      footer={
        <Button
          variant="primary"
          label={t('species.filter.show', { n: count })}
          onPress={onClose}
        />
      }
    >
      <View className="gap-4 p-4">
        <ChoiceField<Filters['mine']>
          label={t('mine.animals.title')}
          options={[
            any,
            { value: 'unseen', label: t('mine.animals.unseen') },
            { value: 'seen', label: t('mine.animals.seen') },
          ]}
          value={filters.mine}
          onChange={(mine) => onChange({ ...filters, mine })}
        />
        <ChoiceField<Filters['month']>
          label={t('speciesPage.months.title')}
          options={[any, { value: thisMonth, label: t('speciesPage.list.hereNow') }]}
          value={filters.month}
          onChange={(month) => onChange({ ...filters, month })}
        />
        <ChoiceField<Filters['climate']>
          label={t('species.climate.title')}
          options={[
            any,
            ...CLIMATE_LEVELS.map((value) => ({ value, label: t(`common.climate.${value}`) })),
          ]}
          value={filters.climate}
          onChange={(climate) => onChange({ ...filters, climate })}
        />
        <ChoiceField<Filters['concern']>
          label={t('species.filter.concern')}
          options={[
            any,
            { value: 'global', label: t('species.filter.global') },
            { value: 'local', label: t('species.filter.local') },
          ]}
          value={filters.concern}
          onChange={(concern) => onChange({ ...filters, concern })}
        />
      </View>
    </Sheet>
  );
}
