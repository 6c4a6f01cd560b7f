import { Fragment, memo, type ReactNode } from 'react';

import { baseOf, isPolygons, roughStrength, type StaffLayer } from '~/lib/map/base';
import { basemap } from '~/lib/map/basemap';
import type { Camera, Size } from '~/lib/map/camera';
import { outlinesOf, pathData, UNITS_A_POINT, type Outline } from '~/lib/map/paths';

import { baseStyles, type LineStyle } from './baseStyles';
import { useMapPalette } from './palette';
import { trace, type Style } from './trace';

/** Below this scale the region's rivers and roads would be a smudge. */
export const REGIONAL_SCALE = 30;
/** Streams thicken as the view closes in, or the whole reservation's would be a blue mat. */
export const THIN_STREAMS_UNTIL = 600;

/** The view comes as plain numbers, so that paths are built again only when it changes. */
type View = Camera & Size;

function pen({ width, height, ...camera }: View) {
  return (outlines: Outline[], { dashes, ...style }: LineStyle, more: Style = {}) => {
    const strokeDasharray = dashes?.map((points) => points * UNITS_A_POINT);
    const data = pathData(outlines, camera, { width, height }, Boolean(style.fill));
    return trace(data, { ...style, strokeDasharray, ...more });
  };
}

/** The states and countries. Children are painted on the land, under its borders. */
export const Land = memo(function Land({ children, ...view }: View & { children?: ReactNode }) {
  const palette = useMapPalette();
  const data = pathData(basemap.land(), view, view, true);
  return (
    <>
      {trace(data, { fill: palette.land, fillRule: 'nonzero' })}
      {children}
      {trace(data, baseStyles(palette).border)}
    </>
  );
});

/** Water, roads and boundaries. */
export const BaseLines = memo(function BaseLines({
  layers,
  ...view
}: View & { layers: StaffLayer[] }) {
  const styles = baseStyles(useMapPalette());
  const { scale } = view;
  const draw = pen(view);
  const base = baseOf(layers);
  const rough = roughStrength(view);
  const streamWidth = styles.stream.strokeWidth * (scale < THIN_STREAMS_UNTIL ? 0.6 : 1);

  return (
    <>
      {scale >= REGIONAL_SCALE && (
        <>
          {draw([...base.roughRoads, ...base.roads], styles.road)}
          {rough > 0 &&
            draw(base.roughRivers, styles.roughRiver, {
              testID: 'map-rough-river',
              strokeOpacity: rough,
            })}
          {draw(base.streams, styles.stream, { testID: 'map-streams', strokeWidth: streamWidth })}
          {draw(base.roughLakes, styles.lake, { strokeOpacity: rough })}
          {layers.map(
            ({ kind, geometry }, index) =>
              // Each layer is a path of its own, or a lake that two of them hold would be a hole.
              kind === 'water' &&
              isPolygons(geometry) && (
                <Fragment key={index}>{draw(outlinesOf(geometry), styles.lake)}</Fragment>
              ),
          )}
          {draw(base.places, styles.place)}
        </>
      )}
      {draw(base.boundaries, styles.boundary)}
    </>
  );
});
