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
import { useMapPalette, type MapPalette } from './palette';
import { Circle, Text } from './svg';

const FONT = Platform.OS === 'web' ? 'system-ui, sans-serif' : undefined;
/** On Android, `opacity` on a text or a group allocates a bitmap of the whole map. */
const HALO = { fill: 'none', strokeWidth: 3, strokeLinejoin: 'round', strokeOpacity: 0.8 } as const;
const CORNER = { x: 8, y: 8 + LABEL_SIZE };

type NameProps = Label & { palette: MapPalette; textAnchor?: 'start' | 'middle' };

function Name({ name, kind, x, y, angle, dot, palette, textAnchor = 'middle' }: NameProps) {
  const text = {
    x,
    y,
    textAnchor,
    fontFamily: FONT,
    fontSize: LABEL_SIZE,
    fontWeight: kind === 'area' || kind === 'home' ? '700' : '400',
    fontStyle: kind === 'water' ? 'italic' : 'normal',
    transform: angle ? `rotate(${((angle * 180) / Math.PI).toFixed(1)} ${x} ${y})` : undefined,
  } as const;
  return (
    <>
      {dot && <Circle cx={dot.x} cy={dot.y} r={2} fill={palette.label} />}
      <Text {...text} {...HALO} stroke={palette.land}>
        {name}
      </Text>
      <Text {...text} fill={kind === 'water' ? palette.waterLabel : palette.label}>
        {name}
      </Text>
    </>
  );
}

function WayToTown({ places, camera }: { places: Place[]; camera: Camera }) {
  const { t } = useTranslation();
  const palette = useMapPalette();
  const { direction, ...town } = nearestTown(places, camera);
  const name = t('map.base.nearestTown', {
    ...town,
    direction: t(`map.base.directions.${direction}`),
  });
  return (
    <Name {...CORNER} name={name} kind="town" angle={0} textAnchor="start" palette={palette} />
  );
}

interface Props {
  areas: GuideArea[];
  layers: StaffLayer[];
  camera: Camera;
  size: Size;
  covered: Patch[];
}

export function PlaceNames({ areas, layers, camera, size, covered }: Props) {
  const palette = useMapPalette();
  const places = [...areaNames(areas), ...placeNamesOf(layers)];
  const lines = camera.scale >= REGIONAL_SCALE ? lineNamesOf(layers) : [];
  const labels = placeLabels({ places, lines }, camera, size, covered);
  if (labels.length === 0) return <WayToTown places={places} camera={camera} />;
  return labels.map((label, index) => <Name key={index} {...label} palette={palette} />);
}
