import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import { DENSITY_STEPS } from '~/lib/map/density';

import { useMapPalette } from './palette';

function Key({
  label,
  fill,
  edge,
  round,
}: {
  label: string;
  fill: string;
  edge?: string;
  round?: boolean;
}) {
  return (
    <View className="flex-row items-center gap-1">
      <View
        className={`h-3.5 w-3.5 border ${round ? 'rounded-full' : ''}`}
        style={{ backgroundColor: fill, borderColor: edge ?? fill }}
      />
      <Text size="xs" color="body">
        {label}
      </Text>
    </View>
  );
}

function spanOf(step: number): string {
  const [least = 1, next] = DENSITY_STEPS.slice(step);
  if (!next) return `${least}+`;
  return next - least > 1 ? `${least}–${next - 1}` : String(least);
}

export function RangeLegend({
  range,
  density,
  here,
}: Record<'range' | 'density' | 'here', boolean>) {
  const { t } = useTranslation();
  const palette = useMapPalette();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      {range && <Key label={t('map.range')} fill={`${palette.range}33`} edge={palette.range} />}
      {density && (
        <View className="shrink flex-row flex-wrap items-center gap-x-2">
          <Text size="xs" color="body">
            {t('map.records')}
          </Text>
          {palette.density.map((fill, step) => (
            <Key key={fill} label={spanOf(step)} fill={fill} />
          ))}
        </View>
      )}
      {here && <Key round label={t('map.here')} fill={palette.here} />}
    </View>
  );
}
