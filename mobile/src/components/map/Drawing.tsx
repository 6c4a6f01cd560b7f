import {
  pointsOf,
  type DensityGrid,
  type Geometry,
  type GuideArea,
  type Point,
} from '@field-guide/core';
import { View } from 'react-native';

import { isPoints, isPolygons, type StaffLayer } from '~/lib/map/base';
import { metresAPoint, overdrawn, toScreen, type Camera, type Size } from '~/lib/map/camera';
import type { Patch } from '~/lib/map/labels';
import { circlesData, outlinesOf, pathData, UNITS_A_POINT, type Outline } from '~/lib/map/paths';
import type { RangePicture } from '~/lib/map/range/picture';

import { BaseLines, Land } from './BaseMap';
import { baseStyles } from './baseStyles';
import { useMapPalette } from './palette';
import { PlaceNames } from './PlaceNames';
import { RangeGround, RangeWaters } from './range/RangeShapes';
import { G, Svg } from './svg';
import { trace, type Style } from './trace';

/** What a map shows over its base. */
export interface MapContents {
  range?: RangePicture | null;
  /** Any shape to preview. */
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

const IN_PATH_UNITS = `scale(${1 / UNITS_A_POINT})`;
const RINGED = { stroke: 'white', strokeWidth: 2 };

export function Drawing({ camera, size: view, covered, layers, ...contents }: Props) {
  const { range, shape, areas = [], points = [], here } = contents;
  const palette = useMapPalette();
  const { margin, drawn: size } = overdrawn(view);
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

  const shapeData =
    shape && !isPoints(shape) ? pathData(outlinesOf(shape), camera, size, isPolygons(shape)) : '';
  const areaStyle = baseStyles(palette).area;
  const doubt = here ? Math.min(here.accuracyM / metresAPoint(camera), size.width) : 0;

  return (
    <View className="absolute" style={{ left: -margin.x, top: -margin.y }}>
      <Svg width={size.width} height={size.height} aria-hidden>
        <G transform={IN_PATH_UNITS}>
          <Land {...camera} {...size}>
            {range && <RangeGround {...{ range, camera, size, view }} />}
          </Land>
          <BaseLines {...camera} {...size} layers={layers} />
          {range && <RangeWaters {...{ range, layers, camera, size }} />}
          {shape &&
            isPolygons(shape) &&
            trace(shapeData, { fill: palette.range, fillOpacity: 0.2 })}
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
