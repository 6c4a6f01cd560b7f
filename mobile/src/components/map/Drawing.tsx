import {
  pointsOf,
  type DensityGrid,
  type Geometry,
  type GuideArea,
  type Point,
} from '@field-guide/core';
import { View } from 'react-native';
import Svg, { G, Path, type PathProps } from 'react-native-svg';

import { basemap } from '~/lib/map/basemap';
import { metresAPoint, overdrawn, toScreen, type Camera, type Size } from '~/lib/map/camera';
import { densityPaths } from '~/lib/map/density';
import type { Patch } from '~/lib/map/labels';
import { circlesData, outlinesOf, pathData, UNITS_A_POINT, type Outline } from '~/lib/map/paths';

import { useMapPalette, type MapPalette } from './palette';
import { PlaceNames } from './PlaceNames';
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
  /** Of the view. The drawing reaches beyond it. */
  size: Size;
  /** What lies over the view, where a name could not be read. */
  covered: Patch[];
  layers: StaffLayer[];
}

/** Below this scale the region's rivers and roads would be a smudge. */
const REGIONAL_SCALE = 30;

const isPolygon = ({ type }: Geometry) => type.endsWith('Polygon');
const isPoints = ({ type }: Geometry) => type.endsWith('Point');

type Style = Omit<PathProps, 'strokeWidth'> & { strokeWidth?: number };

const IN_PATH_UNITS = `scale(${1 / UNITS_A_POINT})`;
const RINGED = { stroke: 'white', strokeWidth: 2 };

function trace(d: string, { strokeWidth = 0, ...style }: Style, key?: string | number) {
  return d ? (
    <Path
      key={key}
      d={d}
      fill="none"
      fillRule="evenodd"
      strokeLinejoin="round"
      strokeWidth={strokeWidth * UNITS_A_POINT}
      {...style}
    />
  ) : null;
}

function layerStyle({ kind, geometry }: StaffLayer, palette: MapPalette): Style {
  const styles = {
    water: isPolygon(geometry) ? lakeStyle(palette) : { stroke: palette.river, strokeWidth: 1.25 },
    road: { stroke: palette.road, strokeWidth: 1.5 },
    boundary: { stroke: palette.boundary, strokeWidth: 1.5 },
    place: { stroke: palette.label, strokeWidth: 1 },
  };
  return styles[kind];
}

const lakeStyle = ({ water, river }: MapPalette) => ({
  fill: water,
  stroke: river,
  strokeWidth: 0.75,
});

export function Drawing({ camera, size: view, covered, layers, ...contents }: Props) {
  const { shape, density, areas = [], points = [], here } = contents;
  const palette = useMapPalette();
  const { margin, drawn: size } = overdrawn(view);
  const isRegional = camera.scale >= REGIONAL_SCALE;
  const draw = (outlines: Outline[], style: Style, key?: string | number) =>
    trace(pathData(outlines, camera, size, 'fill' in style), style, key);
  const dots = (all: Point[], radius: number, style: Style) =>
    trace(
      circlesData(
        all.map((point) => toScreen(point, camera, size)),
        radius,
      ),
      { fillRule: 'nonzero', ...style },
    );

  const shownLayers = layers.filter(
    ({ kind, geometry }) => !isPoints(geometry) && (isRegional || kind === 'boundary'),
  );
  const shapeData =
    shape && !isPoints(shape) ? pathData(outlinesOf(shape), camera, size, isPolygon(shape)) : '';
  const landStyle: Style = {
    fill: palette.land,
    fillRule: 'nonzero',
    stroke: palette.border,
    strokeWidth: 0.75,
  };
  const areaStyle = {
    fill: palette.area,
    fillOpacity: 0.35,
    stroke: palette.area,
    strokeWidth: 1.5,
  };
  const cellStyle: Style = { testID: 'map-density', fillRule: 'nonzero', fillOpacity: 0.85 };
  const doubt = here ? Math.min(here.accuracyM / metresAPoint(camera), size.width) : 0;

  // The range's tint lies under the grid, which keeps the legend's shades true; its edge lies over.
  return (
    <View className="absolute" style={{ left: -margin.x, top: -margin.y }}>
      <Svg width={size.width} height={size.height} aria-hidden>
        <G transform={IN_PATH_UNITS}>
          {draw(basemap.land(), landStyle)}
          {isRegional && draw(basemap.roads(), { stroke: palette.road, strokeWidth: 1.25 })}
          {isRegional && draw(basemap.rivers(), { stroke: palette.river, strokeWidth: 1.5 })}
          {isRegional && draw(basemap.lakes(), lakeStyle(palette))}
          {shownLayers.map((layer, index) =>
            draw(outlinesOf(layer.geometry), layerStyle(layer, palette), index),
          )}
          {shape && isPolygon(shape) && trace(shapeData, { fill: palette.range, fillOpacity: 0.2 })}
          {density &&
            densityPaths(density, camera, size).map((d, step) =>
              trace(d, { ...cellStyle, fill: palette.density[step] }, step),
            )}
          {trace(shapeData, { testID: 'map-shape', stroke: palette.range, strokeWidth: 1.25 })}
          {shape && isPoints(shape) && dots(pointsOf(shape), 3, { fill: palette.range })}
          {areas.map(({ id, polygon }) => draw(outlinesOf(polygon), areaStyle, id))}
        </G>
        <G transform={`translate(${margin.x} ${margin.y})`}>
          <PlaceNames size={view} {...{ areas, layers, camera, covered }} />
        </G>
        <G transform={IN_PATH_UNITS}>
          {dots(points, 6, { fill: palette.marker, ...RINGED })}
          {here && dots([here], doubt, { fill: palette.here, fillOpacity: 0.15 })}
          {here && dots([here], 6, { fill: palette.here, ...RINGED })}
        </G>
      </Svg>
    </View>
  );
}
