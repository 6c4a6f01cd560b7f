import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import Svg, { Path } from 'react-native-svg';

import { Text } from '~/components/ui/Text';
import { baseOf, type StaffLayer } from '~/lib/map/base';
import { usePackedBase } from '~/lib/map/packedBase';

import { baseStyles, type LineStyle } from './baseStyles';
import { useMapPalette } from './palette';

function Swatch({ dashes, ...style }: LineStyle) {
  const { land } = useMapPalette();
  return (
    <Svg width={20} height={12} aria-hidden>
      <Path d="M0 0H20V12H0Z" fill={land} />
      <Path
        d={style.fill ? 'M2 2H18V10H2Z' : 'M0 6.5H20'}
        fill="none"
        strokeDasharray={dashes}
        {...style}
      />
    </Svg>
  );
}

interface Props {
  layers: StaffLayer[];
  hasAreas: boolean;
}

function Lines({ layers, hasAreas }: Props) {
  const { t } = useTranslation();
  const styles = baseStyles(useMapPalette());
  const base = baseOf(layers);
  const isDrawn: Record<keyof typeof styles, boolean> = {
    boundary: base.boundaries.length > 0,
    area: hasAreas,
    stream: base.streams.length > 0,
    roughRiver: base.roughRivers.length > 0,
    lake: true,
    road: true,
    border: true,
    place: base.places.length > 0,
  };
  const lines = (Object.keys(isDrawn) as (keyof typeof styles)[]).filter((line) => isDrawn[line]);
  return (
    <View testID="map-base-legend" className="flex-row flex-wrap items-center gap-x-3 gap-y-1">
      {lines.map((line) => (
        <View key={line} className="flex-row items-center gap-1">
          <Swatch {...styles[line]} />
          <Text size="xs" color="muted">
            {t(`map.base.lines.${line}`)}
          </Text>
        </View>
      ))}
    </View>
  );
}

/** Explains each line of the base map. */
export function BaseLegend(props: Props) {
  return usePackedBase().data ? <Lines {...props} /> : null;
}
