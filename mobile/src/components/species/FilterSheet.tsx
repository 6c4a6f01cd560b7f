import {
  CLIMATE_LEVELS,
  startsSensitive,
  type ClimateLevel,
  type GuideSpecies,
} from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { ChoiceField } from '~/components/forms/ChoiceField';
import { Button } from '~/components/ui/Button';
import { Sheet } from '~/components/ui/Sheet';

const CONCERNS = {
  global: ({ conservationStatus: status }: GuideSpecies) =>
    status === 'NT' || startsSensitive(status),
  // A species can be common in the world and in trouble here.
  local: ({ sensitiveLocation }: GuideSpecies) => sensitiveLocation,
};

export interface Filters {
  climate: ClimateLevel | null;
  concern: keyof typeof CONCERNS | null;
}

export const NO_FILTERS: Filters = { climate: null, concern: null };

export const passesFilters = (species: GuideSpecies, { climate, concern }: Filters) =>
  (!climate || species.climateSensitivity === climate) && (!concern || CONCERNS[concern](species));

interface Props {
  filters: Filters;
  count: number;
  onChange: (filters: Filters) => void;
  onClose: () => void;
}

export function FilterSheet({ filters, count, onChange, onClose }: Props) {
  const { t } = useTranslation();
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
