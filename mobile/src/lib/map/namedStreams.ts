import { pathsOf, type Geometry, type LayerKind, type Position } from '@field-guide/core';

export interface NamedStream {
  name: string;
  lines: Position[][];
}

interface LabelledLayer {
  kind: LayerKind;
  geometry: Geometry;
  labels: string[];
}

/** The water layers' lines, gathered under their names, in alphabetical order. */
export function namedStreams(layers: LabelledLayer[]): NamedStream[] {
  const streams = new Map<string, NamedStream>();
  for (const { kind, geometry, labels } of layers) {
    if (kind !== 'water' || !geometry.type.endsWith('LineString')) continue;
    pathsOf(geometry).forEach((line, index) => {
      const name = labels[index];
      if (!name) return;
      if (!streams.has(name)) streams.set(name, { name, lines: [] });
      streams.get(name)!.lines.push(line);
    });
  }
  return [...streams.values()].sort((a, b) => a.name.localeCompare(b.name));
}

/** The places in `streams` of those that lie wholly in the shape. */
export function streamsIn(shape: Geometry | null, streams: NamedStream[]): number[] {
  const drawn = new Set(shape ? pathsOf(shape).map(String) : []);
  return streams.flatMap(({ lines }, index) =>
    lines.every((line) => drawn.has(String(line))) ? [index] : [],
  );
}
