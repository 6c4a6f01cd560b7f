import { baseOf, isPolygons, roughStrength, type StaffLayer } from '~/lib/map/base';
import type { Camera, Size } from '~/lib/map/camera';
import { pathData, type Outline } from '~/lib/map/paths';
import { rangeOutlines } from '~/lib/map/range/outlines';
import { CLOSE_SCALE, groundInView, type RangePicture } from '~/lib/map/range/picture';

import { THIN_STREAMS_UNTIL } from '../BaseMap';
import { trace } from '../trace';
import { useLooks } from './paints';
import { RangeArea, RangeLine, Within } from './strokes';

interface View {
  camera: Camera;
  size: Size;
}

/** Two layers may share rings, whose path is then written once. */
function pathWriter({ camera, size }: View) {
  const written = new Map<Outline[], string>();
  return (rings: Outline[]) => {
    if (!written.has(rings)) written.set(rings, pathData(rings, camera, size, true));
    return written.get(rings)!;
  };
}

export const isCloseUp = (range: RangePicture, { scale }: Camera) =>
  range.closeUp !== 'ground' && scale >= CLOSE_SCALE;

/** Goes on the bare land, under every line. */
export function RangeGround({
  range,
  view,
  camera,
  size,
}: View & { range: RangePicture; view: Size }) {
  const lookOf = useLooks();
  const pathOf = pathWriter({ camera, size });
  const { painted } = groundInView(range, camera, view);
  return painted.map(({ paint, outlines, within }, index) => {
    const d = pathOf(outlines);
    if (!d) return null;
    if (isCloseUp(range, camera))
      return <RangeLine key={index} testID="map-shape" d={d} look={lookOf('edge')} />;
    const area = <RangeArea key={index} testID="map-shape" d={d} look={lookOf(paint)} />;
    return within ? (
      <Within key={index} d={pathOf(within)}>
        {area}
      </Within>
    ) : (
      area
    );
  });
}

interface WatersProps extends View {
  range: RangePicture;
  layers: StaffLayer[];
}

/** All the water that the base map shows. */
function ShadedWater({ layers, camera, size }: Omit<WatersProps, 'range'>) {
  const look = useLooks()('local');
  const base = baseOf(layers);
  const stroke = (lines: Outline[], strokeWidth: number, strokeOpacity = 1) =>
    trace(pathData(lines, camera, size, false), {
      testID: 'map-shaded-water',
      stroke: look.ink,
      strokeWidth,
      strokeOpacity,
    });
  const lakes = [
    base.roughLakes,
    ...layers
      .filter(({ kind, geometry }) => kind === 'water' && isPolygons(geometry))
      .map(({ geometry }) => rangeOutlines(geometry)),
  ].map((rings) => pathData(rings, camera, size, true));
  return (
    <>
      {stroke(base.roughRivers, 2.25, roughStrength(camera))}
      {stroke(base.streams, camera.scale < THIN_STREAMS_UNTIL ? 0.8 : 2)}
      {lakes.map((d, index) => (d ? <RangeArea key={index} d={d} look={look} /> : null))}
    </>
  );
}

/** Goes over the map's water. */
export function RangeWaters({ range, layers, camera, size }: WatersProps) {
  const lookOf = useLooks();
  const basin = range.ground[0];
  return (
    <>
      {basin && range.closeUp === 'water' && isCloseUp(range, camera) && (
        <Within d={pathData(basin.outlines, camera, size, true)}>
          <ShadedWater {...{ layers, camera, size }} />
        </Within>
      )}
      {range.patches.map(({ paint, outlines }) => {
        const d = pathData(outlines, camera, size, true);
        return d ? <RangeArea key={paint} d={d} look={lookOf(paint)} /> : null;
      })}
      {range.lines.map(({ paint, outlines }) => {
        const d = pathData(outlines, camera, size, false);
        return d ? (
          <RangeLine key={paint} testID={`map-${paint}`} d={d} look={lookOf(paint)} />
        ) : null;
      })}
    </>
  );
}
