import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import { DENSITY_STEPS } from '~/lib/map/density';

import { useMarkColours } from './useMarkColours';
import type { SpeciesRecords } from './useSpeciesRecords';

function spanOf(step: number): string {
  const [least = 1, next] = DENSITY_STEPS.slice(step);
  if (!next) return `${least}+`;
  return next - least > 1 ? `${least}–${next - 1}` : String(least);
}

function Entry({ label, children }: { label: string; children?: ReactNode }) {
  return (
    <View className="flex-row items-center gap-1">
      {children}
      <Text size="xs" color="body">
        {label}
      </Text>
    </View>
  );
}

/** The legend's entries for records, to set in its wrapping row. */
export function RecordKeys({ records }: { records: Pick<SpeciesRecords, 'density' | 'own'> }) {
  const { t } = useTranslation();
  const { shades, own } = useMarkColours();
  return (
    <>
      {records.density && (
        <>
          <View className="shrink flex-row flex-wrap items-center gap-x-2">
            <Entry label={t('records.key')} />
            {shades.map((backgroundColor, step) => (
              <Entry key={step} label={spanOf(step)}>
                <View className="h-3.5 w-3.5 rounded" style={{ backgroundColor }} />
              </Entry>
            ))}
          </View>
          <Entry label={t('records.square')}>
            <View className="h-3.5 w-3.5 border border-dashed" style={{ borderColor: shades[0] }} />
          </Entry>
        </>
      )}
      {records.own.length > 0 && (
        <Entry label={t('records.own')}>
          <View className="h-3 w-3 rounded-full" style={{ backgroundColor: own }} />
        </Entry>
      )}
    </>
  );
}
