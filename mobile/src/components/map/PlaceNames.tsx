import { boundsOf, pointsOf, type GuideArea } from '@field-guide/core';
import { Platform } from 'react-native';
import { Circle, Text } from 'react-native-svg';

import { basemap, type Place } from '~/lib/map/basemap';
import type { Camera, Size } from '~/lib/map/camera';
import { LABEL_RISE, LABEL_SIZE, placeLabels, type Label, type Patch } from '~/lib/map/labels';

import { useMapPalette, type MapPalette } from './palette';
import type { StaffLayer } from './useStaffLayers';

const FONT = Platform.OS === 'web' ? 'system-ui, sans-serif' : undefined;
/** On Android, `opacity` on a text or a group allocates a bitmap of the whole map. */
const HALO = { fill: 'none', strokeWidth: 3, strokeLinejoin: 'round', strokeOpacity: 0.8 } as const;

function placesOf(areas: GuideArea[], layers: StaffLayer[]): Place[] {
  const ofAreas = areas.map(({ name, polygon }): Place => {
    const [west, , east, north] = boundsOf(polygon);
    return { name, lng: (west + east) / 2, lat: north, kind: 'area', from: 200 };
  });
  const ofStaff = layers
    .filter(({ geometry }) => geometry.type.endsWith('Point'))
    .flatMap(({ geometry, labels }) =>
      pointsOf(geometry).map((point, at): Place => ({
        ...point,
        name: labels[at] ?? '',
        kind: 'town',
        from: 200,
      })),
    );
  return [...ofAreas, ...ofStaff, ...basemap.places()];
}

function PlaceName({ x, y, place, palette }: Label & { palette: MapPalette }) {
  const text = {
    x,
    y: y - LABEL_RISE,
    fontFamily: FONT,
    fontSize: LABEL_SIZE,
    fontWeight: place.kind === 'area' ? '700' : '400',
    textAnchor: 'middle',
  } as const;
  return (
    <>
      {place.kind === 'town' && <Circle cx={x} cy={y} r={2} fill={palette.label} />}
      <Text {...text} {...HALO} stroke={palette.land}>
        {place.name}
      </Text>
      <Text {...text} fill={palette.label}>
        {place.name}
      </Text>
    </>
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
  return placeLabels(placesOf(areas, layers), camera, size, covered).map((label, index) => (
    <PlaceName key={index} {...label} palette={palette} />
  ));
}
