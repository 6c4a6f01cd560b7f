import type { GuideArea } from '@field-guide/core';
import { useTranslation } from 'react-i18next';
import { Platform } from 'react-native';

import type { StaffLayer } from '~/lib/map/base';
import type { Place } from '~/lib/map/basemap';
import type { Camera, Size } from '~/lib/map/camera';
import { LABEL_SIZE, placeLabels, type Label, type Patch } from '~/lib/map/labels';
import { areaNames, lineNamesOf, placeNamesOf } from '~/lib/map/names';
import { nearestTown } from '~/lib/map/nearestTown';

import { REGIONAL_SCALE } from './BaseMap';
import { useMapPalette } from './palette';
import { Circle, G, Text } from './svg';

const FONT = Platform.OS === 'web' ? 'system-ui, sans-serif' : undefined;
/** On Android, `opacity` on a text or a group allocates a bitmap of the whole map. */
const HALO = { strokeWidth: 3, strokeLinejoin: 'round', strokeOpacity: 0.8 } as const;
/** A browser can paint a text's stroke under its fill. A phone needs a second text for that. */
const UNDER_FILL = Platform.OS === 'web' ? { paintOrder: 'stroke' } : null;
const CORNER = { x: 8, y: 8 + LABEL_SIZE };

const isBold = ({ kind }: Label) => kind === 'area' || kind === 'home';

/** What the names share is set on their group, as each attribute of each text takes time. */
function Names({ labels, textAnchor }: { labels: Label[]; textAnchor: 'start' | 'middle' }) {
  const palette = useMapPalette();
  function write(label: Label, key: number, fill: string) {
    const { name, kind, x, y, angle } = label;
    return (
      <Text
        key={key}
        x={x}
        y={y}
        fill={fill}
        fontWeight={isBold(label) ? '700' : undefined}
        fontStyle={kind === 'water' ? 'italic' : undefined}
        transform={angle ? `rotate(${((angle * 180) / Math.PI).toFixed(1)} ${x} ${y})` : undefined}
      >
        {name}
      </Text>
    );
  }
  const names = labels.map((label, index) =>
    write(label, index, label.kind === 'water' ? palette.waterLabel : palette.label),
  );
  return (
    <G fontFamily={FONT} fontSize={LABEL_SIZE} textAnchor={textAnchor} fill={palette.label}>
      {labels.map(({ dot }, index) => dot && <Circle key={index} cx={dot.x} cy={dot.y} r={2} />)}
      <G {...HALO} {...UNDER_FILL} stroke={palette.land}>
        {UNDER_FILL ? names : labels.map((label, index) => write(label, index, 'none'))}
      </G>
      {!UNDER_FILL && names}
    </G>
  );
}

function WayToTown({ places, camera }: { places: Place[]; camera: Camera }) {
  const { t } = useTranslation();
  const { direction, ...town } = nearestTown(places, camera);
  const name = t('map.base.nearestTown', {
    ...town,
    direction: t(`map.base.directions.${direction}`),
  });
  return <Names labels={[{ ...CORNER, name, kind: 'town', angle: 0 }]} textAnchor="start" />;
}

interface Props {
  areas: GuideArea[];
  layers: StaffLayer[];
  camera: Camera;
  size: Size;
  covered: Patch[];
}

export function PlaceNames({ areas, layers, camera, size, covered }: Props) {
  const places = [...areaNames(areas), ...placeNamesOf(layers)];
  const lines = camera.scale >= REGIONAL_SCALE ? lineNamesOf(layers) : [];
  const labels = placeLabels({ places, lines }, camera, size, covered);
  if (labels.length === 0) return <WayToTown places={places} camera={camera} />;
  return <Names labels={labels} textAnchor="middle" />;
}
