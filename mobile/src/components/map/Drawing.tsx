import {
  boundsOf,
  pathsOf,
  type DensityGrid,
  type Geometry,
  type GuideArea,
  type Point,
} from '@field-guide/core';
import { Fragment } from 'react';
import { Platform } from 'react-native';
import Svg, { Circle, Path, Text, type PathProps } from 'react-native-svg';

import { basemap, type Place } from '~/lib/map/basemap';
import { metresAPoint, toScreen, type Camera, type Size } from '~/lib/map/camera';
import { densityPaths } from '~/lib/map/density';
import { LABEL_SIZE, placeLabels, type Label } from '~/lib/map/labels';
import { outlinesOf, pathData, tenth, type Outline } from '~/lib/map/paths';

import { useMapPalette, type MapPalette } from './palette';
import type { StaffLayer } from './useStaffLayers';

/** What a map shows over its base. */
export interface MapContents {
  /** A species' range, or any shape to preview. */
  shape?: Geometry | null;
  density?: DensityGrid | null;
  areas?: GuideArea[];
  points?: (Point & { id: string })[];
  here?: (Point & { accuracyM: number }) | null;
}

interface Props extends MapContents {
  camera: Camera;
  size: Size;
  layers: StaffLayer[];
}

/** Below this scale the region's rivers and roads would be a smudge. */
const REGIONAL_SCALE = 30;
const FONT = Platform.OS === 'web' ? 'system-ui, sans-serif' : undefined;

const isPolygon = ({ type }: Geometry) => type.endsWith('Polygon');
const isPoints = ({ type }: Geometry) => type.endsWith('Point');
const pointsOf = (geometry: Geometry): Point[] =>
  pathsOf(geometry)
    .flat()
    .map(([lng = 0, lat = 0]) => ({ lng, lat }));

function placesOf(areas: GuideArea[], layers: StaffLayer[]): Place[] {
  const ofAreas = areas.map(({ name, polygon }): Place => {
    const [west, , east, north] = boundsOf(polygon);
    return { name, lng: (west + east) / 2, lat: north, kind: 'area', from: 200 };
  });
  const ofStaff = layers
    .filter(({ geometry }) => isPoints(geometry))
    .flatMap(({ geometry, labels }) =>
      pointsOf(geometry).map((point, at): Place => ({
        ...point,
        name: labels[at] ?? '',
        kind: 'town',
        from: 200,
      })),
    );
  return [...ofAreas, ...ofStaff, ...basemap().places];
}

function PlaceName({ x, y, place, palette }: Label & { palette: MapPalette }) {
  const text = {
    x,
    y: y - 5,
    fontFamily: FONT,
    fontSize: LABEL_SIZE,
    fontWeight: place.kind === 'area' ? '700' : '400',
    textAnchor: 'middle',
  } as const;
  return (
    <>
      {place.kind === 'town' && <Circle cx={x} cy={y} r={2} fill={palette.label} />}
      <Text {...text} stroke={palette.land} strokeWidth={3} strokeLinejoin="round" opacity={0.8}>
        {place.name}
      </Text>
      <Text {...text} fill={palette.label}>
        {place.name}
      </Text>
    </>
  );
}

export function Drawing({
  camera,
  size,
  layers,
  shape,
  density,
  areas = [],
  points = [],
  here,
}: Props) {
  const palette = useMapPalette();
  const base = basemap();
  const isRegional = camera.scale >= REGIONAL_SCALE;

  const trace = (d: string, style: PathProps) =>
    d ? <Path d={d} fill="none" fillRule="evenodd" strokeLinejoin="round" {...style} /> : null;
  const draw = (outlines: Outline[], style: PathProps) =>
    trace(pathData(outlines, camera, size, 'fill' in style), style);
  const dots = (all: Point[], radius: number, style: PathProps) => {
    const circles = all.map((point) => {
      const { x, y } = toScreen(point, camera, size);
      const half = `a${radius} ${radius} 0 1 0`;
      return `M${tenth(x - radius)} ${tenth(y)}${half} ${2 * radius} 0${half} ${-2 * radius} 0`;
    });
    return trace(circles.join(''), { fillRule: 'nonzero', ...style });
  };

  function drawLayer({ kind, geometry }: StaffLayer) {
    if (isPoints(geometry) || (!isRegional && kind !== 'boundary')) return null;
    const styles = {
      water: isPolygon(geometry)
        ? { fill: palette.water, stroke: palette.river, strokeWidth: 0.75 }
        : { stroke: palette.river, strokeWidth: 1.25 },
      road: { stroke: palette.road, strokeWidth: 1.5 },
      boundary: { stroke: palette.boundary, strokeWidth: 1.5 },
      place: { stroke: palette.label, strokeWidth: 1 },
    };
    return draw(outlinesOf(geometry), styles[kind]);
  }

  // The range's tint lies under the grid, which keeps the legend's shades true; its edge lies over.
  const shapeData =
    shape && !isPoints(shape) ? pathData(outlinesOf(shape), camera, size, isPolygon(shape)) : '';

  const areaStyle = {
    fill: palette.area,
    fillOpacity: 0.35,
    stroke: palette.area,
    strokeWidth: 1.5,
  };
  const ringed = { stroke: 'white', strokeWidth: 2 };
  return (
    <Svg width={size.width} height={size.height} aria-hidden>
      {draw(base.land, {
        fill: palette.land,
        fillRule: 'nonzero',
        stroke: palette.border,
        strokeWidth: 0.75,
      })}
      {isRegional && draw(base.roads, { stroke: palette.road, strokeWidth: 1.25 })}
      {isRegional && draw(base.rivers, { stroke: palette.river, strokeWidth: 1.5 })}
      {isRegional &&
        draw(base.lakes, { fill: palette.water, stroke: palette.river, strokeWidth: 0.75 })}
      {layers.map((layer, index) => (
        <Fragment key={index}>{drawLayer(layer)}</Fragment>
      ))}
      {shape && isPolygon(shape) && trace(shapeData, { fill: palette.range, fillOpacity: 0.2 })}
      {density &&
        densityPaths(density, camera, size).map((d, step) => (
          <Fragment key={step}>
            {trace(d, {
              testID: 'map-density',
              fill: palette.density[step],
              fillRule: 'nonzero',
              fillOpacity: 0.85,
            })}
          </Fragment>
        ))}
      {trace(shapeData, { testID: 'map-shape', stroke: palette.range, strokeWidth: 1.25 })}
      {shape && isPoints(shape) && dots(pointsOf(shape), 3, { fill: palette.range })}
      {areas.map(({ id, polygon }) => (
        <Fragment key={id}>{draw(outlinesOf(polygon), areaStyle)}</Fragment>
      ))}
      {placeLabels(placesOf(areas, layers), camera, size).map((label, index) => (
        <PlaceName key={index} {...label} palette={palette} />
      ))}
      {dots(points, 6, { fill: palette.marker, ...ringed })}
      {here &&
        dots([here], Math.min(here.accuracyM / metresAPoint(camera), size.width), {
          fill: palette.here,
          fillOpacity: 0.15,
        })}
      {here && dots([here], 6, { fill: palette.here, ...ringed })}
    </Svg>
  );
}
