// A drawing is a list of SVG paths on a 64 by 64 grid, from back to front.

export interface Shape {
  d: string;
  fill: string;
  stroke?: string;
  strokeWidth?: number;
  transform?: string;
}
export type Drawing = Shape[];

// These are the same in both themes, since a drawing always lies on paper.
export const COLOURS = {
  brown: '#7A4A26',
  tan: '#D2A86E',
  rust: '#B5501F',
  grey: '#80858C',
  black: '#1E1C1A',
  white: '#FFFFFF',
  silver: '#BCC6CE',
  green: '#37843B',
  blue: '#2569CC',
  yellow: '#F7CB15',
  orange: '#F5821F',
  red: '#D8232A',
  pink: '#F27FA5',
  /** A body that is only there to carry a mark: both black and white show on it. */
  dull: '#A0978A',
  slate: '#46525C',
  olive: '#6F7D3A',
  water: '#7FBFE0',
  skin: '#C98C5E',
};
const { black, white, slate, blue, water } = COLOURS;

export const area = (fill: string, d: string): Shape => ({ d, fill });

export const line = (stroke: string, strokeWidth: number, d: string): Shape => ({
  d,
  fill: 'none',
  stroke,
  strokeWidth,
});

export const oval = (fill: string, x: number, y: number, rx: number, ry = rx) =>
  area(fill, `M${x - rx} ${y}a${rx} ${ry} 0 1 0 ${2 * rx} 0a${rx} ${ry} 0 1 0 ${-2 * rx} 0z`);

/** `centres` is a list such as `10 20,14 22`. */
export const dots = (colour: string, width: number, centres: string) =>
  line(colour, width, `M${centres.replace(/,/g, 'h.1M')}h.1`);

export const outlined = (shape: Shape, stroke = slate): Shape => ({
  ...shape,
  stroke,
  strokeWidth: 1.2,
});

export const eye = (centres: string, width = 4) => [
  dots(white, width, centres),
  dots(black, width * 0.6, centres),
];

export const waves = (top: number) => area(water, `M0 ${top}q8-5 16 0t16 0 16 0 16 0V64H0z`);

/** Circles a mark that is easy to miss. */
export const ring = (x: number, y: number, radius: number) =>
  line(blue, 2, oval('none', x, y, radius).d);

const transformed = (drawing: Drawing, transform: string) =>
  drawing.map((shape) => ({ ...shape, transform: `${transform} ${shape.transform ?? ''}`.trim() }));

export const placed = (drawing: Drawing, x: number, y: number, scale = 1, degrees = 0) =>
  transformed(drawing, `translate(${x} ${y}) scale(${scale}) rotate(${degrees} 32 32)`);

/** The left half of something, with its mirror image. */
export const mirrored = (half: Drawing) => [...half, ...transformed(half, 'matrix(-1 0 0 1 64 0)')];
