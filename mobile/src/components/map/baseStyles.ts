import type { MapPalette } from './palette';

export interface LineStyle {
  stroke: string;
  strokeWidth: number;
  fill?: string;
  fillOpacity?: number;
  /** Dash and gap by turns, in points. */
  dashes?: number[];
}

/** Every line of the base, as both the map and its legend draw it. */
export const baseStyles = (palette: MapPalette) =>
  ({
    boundary: { stroke: palette.boundary, strokeWidth: 1.5 },
    area: { fill: palette.area, fillOpacity: 0.35, stroke: palette.area, strokeWidth: 1.5 },
    stream: { stroke: palette.river, strokeWidth: 1.25 },
    roughRiver: { stroke: palette.river, strokeWidth: 1.5, dashes: [5, 2] },
    lake: { fill: palette.water, stroke: palette.river, strokeWidth: 0.75 },
    road: { stroke: palette.road, strokeWidth: 1.25 },
    border: { stroke: palette.border, strokeWidth: 0.75 },
    place: { stroke: palette.label, strokeWidth: 1 },
  }) satisfies Record<string, LineStyle>;
