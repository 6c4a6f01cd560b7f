import type { ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { Text } from '~/components/ui/Text';
import type { Painted, RangePicture } from '~/lib/map/range/picture';

import { useMapPalette } from './palette';
import { RangeSwatch } from './range/RangeSwatch';
import { RecordKeys } from './records/RecordKeys';
import type { SpeciesRecords } from './records/useSpeciesRecords';

function Key({ label, children }: { label: string; children: ReactNode }) {
  return (
    <View className="max-w-full flex-row items-center gap-1.5">
      {children}
      <Text size="xs" color="body" className="shrink">
        {label}
      </Text>
    </View>
  );
}

/** The topmost first. */
const paintsOf = (layers: Painted[]) => [...new Set(layers.map(({ paint }) => paint))].reverse();

function RangeKeys({ range: { ground, patches, lines, closeUp } }: { range: RangePicture }) {
  const { t } = useTranslation();
  const keyOf = (paint: Painted['paint'], isLine: boolean) => (
    <Key key={paint} label={t(`ranges.paints.${paint}`)}>
      <RangeSwatch paint={paint} isLine={isLine} />
    </Key>
  );
  return (
    <>
      {paintsOf(lines).map((paint) => keyOf(paint, true))}
      {paintsOf([...ground, ...patches]).map((paint) => keyOf(paint, false))}
      {closeUp !== 'ground' && ground.length > 0 && keyOf('edge', true)}
      {closeUp === 'water' && ground.length > 0 && (
        <Key label={t('ranges.maybeWater')}>
          <RangeSwatch paint="local" isLine />
        </Key>
      )}
    </>
  );
}

interface Props {
  range: RangePicture | null;
  records: SpeciesRecords | null;
  here: boolean;
}

export function RangeLegend({ range, records, here }: Props) {
  const { t } = useTranslation();
  const palette = useMapPalette();
  return (
    <View className="flex-row flex-wrap items-center gap-x-3 gap-y-1.5">
      {range && <RangeKeys range={range} />}
      {records && <RecordKeys records={records} />}
      {here && (
        <Key label={t('map.here')}>
          <View className="h-3.5 w-3.5 rounded-full" style={{ backgroundColor: palette.here }} />
        </Key>
      )}
    </View>
  );
}
