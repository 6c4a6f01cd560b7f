import { boundsOf, boxesMeet, type Box, type Position } from '@field-guide/core';

import type { Form, Layer, Part } from './layers';

/** About 20 km, so that a map of the whole service box does not end at its edges. */
const MARGIN_DEGREES = 0.25;

const meets = (box: Box, coordinates: Position[]) =>
  boxesMeet(box, boundsOf({ type: 'MultiPoint', coordinates }));

/** The stretches of a line that reach into the box. No point is moved or made up. */
function stretchesIn(box: Box, line: Position[]): Position[][] {
  if (!meets(box, line)) return [];
  const stretches: Position[][] = [];
  for (let at = 1; at < line.length; at++) {
    const [from, to] = [line[at - 1]!, line[at]!];
    if (!meets(box, [from, to])) continue;
    const open = stretches.at(-1);
    if (open?.at(-1) === from) open.push(to);
    else stretches.push([from, to]);
  }
  return stretches;
}

/**
 * What lies in the service box and its margin. A stream that enters the box is kept from end to
 * end, and a polygon is never cut, as that would draw a shore or a border where there is none.
 */
export function clipFeatures(features: Layer['features'], form: Form, serviceBox: Box) {
  const [west, south, east, north] = serviceBox;
  const margin = MARGIN_DEGREES;
  const near: Box = [west - margin, south - margin, east + margin, north + margin];
  return features.map(({ parts, ...feature }) => {
    if (form !== 'lines') {
      return { ...feature, parts: parts.filter(([outer]) => meets(near, outer!)) };
    }
    const lines = parts.flat();
    const entersBox = lines.some((line) => stretchesIn(serviceBox, line).length > 0);
    // A feature with no name may be a whole network, dissolved into one.
    if (entersBox && feature.name) return { ...feature, parts };
    const stretches = lines.flatMap((line) => stretchesIn(near, line));
    return { ...feature, parts: stretches.map((stretch): Part => [stretch]) };
  });
}
